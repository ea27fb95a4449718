import { expect, it } from 'vitest';
import { getDataCoverage } from './data-coverage';

it.each([
  ['Kansas', 38.5, -98],
  ['San Diego', 32.7157, -117.1611],
  ['San Ysidro', 32.552, -117.043],
  ['El Paso', 31.7587, -106.4869],
  ['Brownsville', 25.9017, -97.4975],
  ['Detroit', 42.3314, -83.0458],
  ['Buffalo', 42.8864, -78.8784],
  ['Niagara Falls, New York', 43.0945, -79.0567],
  ['Point Roberts', 48.985, -123.06],
  ['Lake Michigan', 43.5, -87],
  ['Imperial Beach', 32.5795, -117.135],
  ['South Padre Island', 26.1, -97.16],
  ['the sea off Miami Beach', 25.79, -80.05],
  ['Key West', 24.5465, -81.7975],
  ['the Dry Tortugas', 24.6285, -82.8732],
  ['Ketchikan', 55.342, -131.646],
  ['Attu', 52.9, 173.2],
  ['Waikiki', 21.276, -157.827],
  ['San Juan', 18.466, -66.106],
  ['St. John', 18.331, -64.794],
  ['Guam', 13.48, 144.8],
  ['Saipan', 15.19, 145.74],
  ['Pago Pago', -14.276, -170.702],
])('covers %s', (_siteName, lat, lon) => {
  expect(getDataCoverage({ lat, lon })).toBe('inside');
});

it.each([
  ['Tijuana', 32.533, -117.037],
  ['Ciudad Juarez', 31.7386, -106.487],
  ['Matamoros', 25.88, -97.504],
  ['Windsor', 42.3149, -83.0364],
  ['Niagara Falls, Ontario', 43.0896, -79.0849],
  ['Toronto', 43.68, -79.63],
  ['Victoria', 48.428, -123.366],
  ['Tortola', 18.427, -64.62],
  ['Jost Van Dyke', 18.445, -64.75],
  ['Bimini', 25.73, -79.29],
  ['Big Diomede', 65.78, -169.06],
  ['the sea 30 NM off San Francisco', 37.3, -123.2],
  ['Weihai', 37.62, 122.38],
  ['the North Pole', 90, 0],
])('does not cover %s', (_siteName, lat, lon) => {
  expect(getDataCoverage({ lat, lon })).toBe('outside');
});

it.each([
  [48.995, 'inside'],
  [48.9985, 'indeterminate'],
  [49.0005, 'indeterminate'],
  [49.004, 'outside'],
])('classifies latitude %f at the border of Montana as %s', (lat, expectedCoverage) => {
  expect(getDataCoverage({ lat, lon: -105.4 })).toBe(expectedCoverage);
});
