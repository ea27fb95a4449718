import { addBundledAirfields } from '../features/airspace/bundled-airfields';
import type { ServerDependencies } from '../server-dependencies';
import { createArcGisSource } from './arcgis';
import { AWC_URL, createAwcWeatherSource } from './awc';
import { CENSUS_GEOCODER_URL, createCensusGeocoder } from './census';
import { createNwsForecastSource, NWS_URL } from './nws';
import { createFaaTfrSource, TFR_BASE_URL } from './tfr';

/** The real services that need no credentials. */
export function createKeylessProviders(): Pick<
  ServerDependencies,
  'geocoder' | 'weatherSource' | 'forecastSource' | 'airspaceSource' | 'tfrSource'
> {
  return {
    geocoder: createCensusGeocoder(CENSUS_GEOCODER_URL),
    weatherSource: createAwcWeatherSource(AWC_URL),
    forecastSource: createNwsForecastSource(NWS_URL),
    airspaceSource: addBundledAirfields(createArcGisSource()),
    tfrSource: createFaaTfrSource({ baseUrl: TFR_BASE_URL }),
  };
}
