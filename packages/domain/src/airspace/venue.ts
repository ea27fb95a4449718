import { firstBy } from 'remeda';
import { z } from 'zod';
import { computeCenter } from '../geometry/geometry';
import { computeDistanceNm } from '../values/position';
import { timestampSchema } from '../values/time';
import { airspaceAreaSchema, type AirspaceArea } from './airspace-area';

const stadiumEventSchema = z.object({
  name: z.string(),
  /** The period includes the hour before and after. Without an announced time, it is the local day. */
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  isTimeAnnounced: z.boolean(),
});
export type StadiumEvent = z.infer<typeof stadiumEventSchema>;

/** The ring of a stadium that the event feed lists, with its events in chronological order. */
export const venueSchema = airspaceAreaSchema.extend({
  kind: z.literal('venue'),
  events: z.array(stadiumEventSchema),
});
export type Venue = z.infer<typeof venueSchema>;

/** The two sources differ in names, and by up to 0.23 NM in the position of a rebuilt stadium. */
const MAX_VENUE_OFFSET_NM = 0.3;

/** Returns the one of `stadiums` that is the same building as `venue`. */
export function findVenueStadium(venue: Venue, stadiums: AirspaceArea[]): AirspaceArea | undefined {
  const computeOffsetNm = ({ geometry }: AirspaceArea): number =>
    computeDistanceNm(computeCenter(geometry), computeCenter(venue.geometry));
  return firstBy(
    stadiums.filter((stadium) => computeOffsetNm(stadium) <= MAX_VENUE_OFFSET_NM),
    computeOffsetNm,
  );
}
