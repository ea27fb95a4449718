import type { Clock } from '@drone-pilot/domain/values/time';
import type { WeatherSource } from '@drone-pilot/server/features/weather/weather-source';

export function createFakeWeatherSource(_clock: Clock): WeatherSource {
  return {};
}
