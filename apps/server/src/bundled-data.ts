// This module stays directly in src, so that ../data also resolves from the bundle in dist.
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import type { Airfield } from '@drone-pilot/domain/airspace/airfield';
import type { Position } from '@drone-pilot/domain/values/position';
import type { Station } from '@drone-pilot/domain/weather/weather-report';

export interface Airport {
  faaId: string;
  icaoId: string | null;
  name: string;
  city: string;
  state: string;
  type: Airfield['type'];
  isPublic: boolean;
  totalRunwayLengthFt: number;
  position: Position;
}

export interface City {
  name: string;
  state: string;
  population: number;
  position: Position;
}

export interface ZipCode {
  code: string;
  position: Position;
}

/** The files that `npm run data:gazetteer` generates. */
export interface BundledLists {
  airports: Airport[];
  cities: City[];
  stations: Station[];
  'zip-codes': ZipCode[];
}

export function getBundledListUrl(name: keyof BundledLists): URL {
  return new URL(`../data/${name}.json.gz`, import.meta.url);
}

export function readBundledList<Name extends keyof BundledLists>(name: Name): BundledLists[Name] {
  const json = gunzipSync(readFileSync(getBundledListUrl(name))).toString();
  return JSON.parse(json) as BundledLists[Name];
}
