import type { FlightCategory } from '@drone-pilot/domain/weather/conditions';

/** Aviation's colors. Each is a fill behind the theme's `onFill` text, with a contrast of 4.5 or more. */
export const FLIGHT_CATEGORY_COLORS: Record<'light' | 'dark', Record<FlightCategory, string>> = {
  light: { VFR: '#17753A', MVFR: '#1558C0', IFR: '#BE2119', LIFR: '#A81A93' },
  dark: { VFR: '#6FD68A', MVFR: '#7FB2FF', IFR: '#FF8A80', LIFR: '#F48BE4' },
};
