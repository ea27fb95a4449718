import type { StadiumEvent, Venue } from '@drone-pilot/domain/airspace/venue';
import { formatPosition, type Position } from '@drone-pilot/domain/values/position';
import { formatInSiteZone } from '@drone-pilot/domain/values/site-time';
import { DAY_MS, HOUR_MS } from '@drone-pilot/domain/values/time';
import { sortBy, sumBy } from 'remeda';
import { z } from 'zod';
import type { RecordCollector } from './record-collector';
import { sourcePointSchema } from './source-geometry';
import { optionalTextSchema, optionalTimestampSchema } from './source-values';
import { buildStadiumRing } from './stadium-ring';

const requiredTimestampSchema = optionalTimestampSchema.pipe(z.string());
const eventPropertiesSchema = z.object({
  EVENT_NAME: optionalTextSchema,
  VENUE: optionalTextSchema,
  /** One hour before the kickoff. */
  GAME_DATE: requiredTimestampSchema,
  END_DATE: requiredTimestampSchema,
});
const eventFeatureSchema = z.object({
  geometry: sourcePointSchema,
  properties: eventPropertiesSchema,
});

/**
 * The feed lists an unannounced kickoff at about the local midnight that starts the day of the game.
 * No real game starts from 11 PM to 9 AM.
 */
const KICKOFF_HOURS = { first: 9, last: 22 };

function convertEvent(
  { EVENT_NAME, GAME_DATE, END_DATE }: z.infer<typeof eventPropertiesSchema>,
  position: Position,
): StadiumEvent {
  const name = EVENT_NAME ?? 'an event';
  const kickoffMs = Date.parse(GAME_DATE) + HOUR_MS;
  const localHour = Number(formatInSiteZone(new Date(kickoffMs), position, 'H'));
  if (localHour >= KICKOFF_HOURS.first && localHour <= KICKOFF_HOURS.last) {
    return { name, startsAt: GAME_DATE, endsAt: END_DATE, isTimeAnnounced: true };
  }
  const hourOffset = localHour > KICKOFF_HOURS.last ? localHour - 24 : localHour;
  const midnightMs = kickoffMs - hourOffset * HOUR_MS;
  return {
    name,
    startsAt: new Date(midnightMs).toISOString(),
    endsAt: new Date(midnightMs + DAY_MS).toISOString(),
    isTimeAnnounced: false,
  };
}

/** Groups the events of the feed by venue. */
export function createVenueCollector(): RecordCollector {
  const venuesByPosition = new Map<string, Venue>();
  return {
    addFeature(feature) {
      const { geometry: position, properties } = eventFeatureSchema.parse(feature);
      const key = formatPosition(position);
      const venue = venuesByPosition.get(key) ?? {
        ...buildStadiumRing(properties.VENUE, position),
        kind: 'venue',
        events: [],
      };
      const events = [...venue.events, convertEvent(properties, position)];
      venuesByPosition.set(key, { ...venue, events: sortBy(events, (event) => event.startsAt) });
    },
    buildRecords() {
      const records = [...venuesByPosition.values()];
      return { records, featureCount: sumBy(records, (venue) => venue.events.length) };
    },
  };
}
