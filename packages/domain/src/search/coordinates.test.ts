import { expect, it } from 'vitest';
import { parseCoordinates } from './coordinates';

it.each([
  '37.7749, -122.4194',
  ' 37.7749 -122.4194 ',
  '37.7749,−122.4194',
  '37.7749° N, 122.4194° W',
  '37.7749n 122.4194w',
  '37.7749, 122.4194 West',
  '122.4194 W 37.7749 N',
  '37,7749; -122,4194',
  'Lat: 37.7749\nLong: -122.4194',
  '(37.7749, -122.4194)',
  '-122.4194, 37.7749',
  `37°46'29.6"N 122°25'09.8"W`,
  '37°46’29.6”N 122°25’09.8”W',
  '37° 46′ 30″ N, 122° 25′ 10″ W',
  'N 37º 46.494 / W 122º 25.164',
  '37 46 30, -122 25 10',
  '374630N1222510W',
  '37-46-29.6000N / 122-25-09.8000W',
  '\u202A37.7749° N, 122.4194° W\u202C',
  'The roof is at 37.7749, -122.4194. See you at 9',
  'https://www.google.com/maps/dir/37.5,-122.2/37.7749,-122.4194/@37.6,-122.3,11z',
  '3746.494N 12225.164W',
  'geo:37.7749,-122.4194',
  'geo:37.7749,-122.4194,15;u=35',
  'geo:0,0?q=37.7749,-122.4194(Roof)',
  'https://maps.google.com/?q=37.7749,-122.4194',
  'Meet here: maps.google.com/?q=loc:37.7749,+-122.4194',
  'https://www.google.com/maps/search/?api=1&query=37.7749%2C-122.4194',
  'https://www.google.com/maps/@37.7749,-122.4194,15z',
  'https://www.google.com/maps/place/Roof/@37.7,-122.3,12z/data=!4m6!8m2!3d37.7749!4d-122.4194!16s%2',
  'https://www.google.com/maps/place/Roof/data=!8m2!3d37.1!4d-122.1!3m5!8m2!3d37.7749!4d-122.4194',
  "https://www.google.com/maps/place/37%C2%B046'29.6%22N+122%C2%B025'09.8%22W/@37.7,-122.3,12z",
  'https://maps.apple.com/?ll=37.7749,-122.4194',
  'https://maps.apple.com/?q=Pier%2039&sll=37.1,-122.1&ll=37.7749,-122.4194',
  'https://maps.apple.com/place?coordinate=37.7749,-122.4194&name=Roof',
  'https://www.openstreetmap.org/?mlat=37.7749&mlon=-122.4194#map=12/37.7/-122.3',
])('parses %j', (text) => {
  expect(parseCoordinates(text)).toEqual({
    lat: expect.closeTo(37.7749, 3),
    lon: expect.closeTo(-122.4194, 3),
  });
});

it.each([
  ['-80.19, 25.76', { lat: 25.76, lon: -80.19 }],
  ['80.19 S, 25.76 E', { lat: -80.19, lon: 25.76 }],
  ['-33.87, 18.42', { lat: -33.87, lon: 18.42 }],
  ['144.79, 13.48', { lat: 13.48, lon: 144.79 }],
  ['37.46, -122.25', { lat: 37.46, lon: -122.25 }],
  ['3430N09045W', { lat: 34.5, lon: -90.75 }],
])('reads "%s" as %j', (text, expectedPosition) => {
  expect(parseCoordinates(text)).toEqual(expectedPosition);
});

it.each([
  '94103',
  '00601-1234',
  '37.62,',
  '37.62, -190',
  '37.62 N 22.38 N',
  '37°60′N 122°25′W',
  'SFO',
  '100 W 34th St',
  'https://maps.app.goo.gl/AbC123',
  'https://maps.google.com/?q=Pier+39',
  'geo:0,0?q=1+Main+St',
])('rejects "%s"', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});
