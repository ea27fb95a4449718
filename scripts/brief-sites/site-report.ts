import { airspaceChunkSchema } from '@drone-pilot/domain/airspace/airspace-protocol';
import type { Finding, SiteStatus } from '@drone-pilot/domain/briefing/briefing';
import type { SiteInput } from '@drone-pilot/domain/briefing/briefing-input';
import { checkDaylight } from '@drone-pilot/domain/briefing/daylight-rule';
import { assessSite } from '@drone-pilot/domain/briefing/site/assess-site';
import type { Position } from '@drone-pilot/domain/values/position';
import type { AirspaceTransport } from '@drone-pilot/local-store/airspace/airspace-download';
import { lookUpSite } from '@drone-pilot/local-store/airspace/airspace-queries';
import type { AirspaceStore } from '@drone-pilot/local-store/airspace/airspace-store';
import type { Database } from '@drone-pilot/server/database/database';
import { findChunk, listDataSets } from '@drone-pilot/server/features/airspace/airspace-repository';
import {
  AIRFIELD_DATA_DATE,
  listBundledAirfields,
} from '@drone-pilot/server/features/airspace/bundled-airfields';
import { indexBy } from 'remeda';
import type { Site } from './sites-csv';

/** Serves what a production server would: the live layers in `database` and the bundled airports. */
export function createDatabaseTransport(database: Database, currentTime: Date): AirspaceTransport {
  const airports = {
    version: AIRFIELD_DATA_DATE,
    chunkCount: 1,
    dataDate: AIRFIELD_DATA_DATE,
    checkedAt: currentTime.toISOString(),
    source: 'live',
  } as const;
  return {
    async fetchManifest() {
      const dataSets = (await listDataSets(database)).filter(({ source }) => source === 'live');
      return { layers: { ...indexBy(dataSets, ({ layer }) => layer), airports } };
    },
    async fetchChunk(address) {
      if (address.layer === 'airports') return { records: listBundledAirfields() };
      const chunk = await findChunk(database, address);
      if (!chunk) throw new Error(`layer ${address.layer} was replaced while it was being read`);
      return airspaceChunkSchema.parse(JSON.parse(chunk.body));
    },
  };
}

interface SiteReport extends Position, SiteStatus {
  altitudeLimitFt: number;
  findings: Finding[];
}

/**
 * Reports what the phone of a Part 107 pilot would show at `site`, without weather and NOTAMs. A
 * future time is briefed in advance, at `currentTime`. For a past time, the phone's clock is set back.
 */
export async function buildSiteReport(
  store: AirspaceStore,
  { position, time }: Site,
  currentTime: Date,
): Promise<SiteReport> {
  const isFuture = time > currentTime;
  const briefingTime = isFuture ? currentTime : time;
  const input: SiteInput = {
    position,
    currentTime: briefingTime,
    window: isFuture ? { startTime: time, endTime: time } : undefined,
    pilot: { pilotCategory: 'part107' },
    airspace: await lookUpSite(store, position, briefingTime),
  };
  const { siteStatus, altitudeLimit, findings } = assessSite(input);
  return {
    ...position,
    ...siteStatus,
    altitudeLimitFt: altitudeLimit.limitFt,
    findings: [...findings, ...checkDaylight(input)],
  };
}
