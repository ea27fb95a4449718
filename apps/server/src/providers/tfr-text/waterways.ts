import type { Position } from '@drone-pilot/domain/values/position';

/**
 * The waterways that the FAA's standing notices name, which the bundled lists lack. Each has points
 * along its center line, about 10 NM apart at most.
 */
export const WATERWAYS: { name: string; centerLine: Position[] }[] = [
  {
    name: 'Hood Canal',
    centerLine: [
      { lat: 47.39, lon: -123.11 },
      { lat: 47.53, lon: -123.03 },
      { lat: 47.65, lon: -122.87 },
      { lat: 47.77, lon: -122.73 },
      { lat: 47.91, lon: -122.62 },
      // Admiralty Inlet, which connects the canal to the strait.
      { lat: 48.06, lon: -122.65 },
    ],
  },
  {
    name: 'Strait of Juan de Fuca',
    centerLine: [
      { lat: 48.18, lon: -122.82 },
      { lat: 48.22, lon: -123.06 },
      { lat: 48.22, lon: -123.3 },
      { lat: 48.23, lon: -123.55 },
      { lat: 48.26, lon: -123.79 },
      { lat: 48.29, lon: -124.03 },
      { lat: 48.36, lon: -124.25 },
      { lat: 48.43, lon: -124.47 },
      { lat: 48.48, lon: -124.7 },
    ],
  },
  { name: 'Cumberland Sound', centerLine: [{ lat: 30.73, lon: -81.48 }] },
];
