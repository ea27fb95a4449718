import type { Clock } from '@drone-pilot/domain/values/time';
import type { Providers } from '@drone-pilot/server/server-dependencies';
import { createFakeForecastSource } from './fake-forecast-source';
import { createFakeGeocoder } from './fake-geocoder';
import { createFakeGoogleTokenVerifier } from './fake-google';
import { createFakeMailer } from './fake-mailer';
import { createFakeWeatherSource } from './fake-weather-source';
import { createFakeNotamSource } from './fake-notam-source';
import { createFakeAirspaceSource } from './fake-airspace-source';
import { createFakeTfrSource } from './fake-tfr-source';

/** A fake for every external service. The dev server and the tests share them. */
export function createFakeProviders(clock: Clock): Providers {
  return {
    googleTokenVerifier: createFakeGoogleTokenVerifier(),
    mailer: createFakeMailer(),
    geocoder: createFakeGeocoder(),
    weatherSource: createFakeWeatherSource(clock),
    forecastSource: createFakeForecastSource(clock),
    notamSource: createFakeNotamSource(clock),
    airspaceSource: createFakeAirspaceSource(clock),
    tfrSource: createFakeTfrSource(clock),
  };
}
