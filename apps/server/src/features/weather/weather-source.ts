export type WeatherSource = object;
