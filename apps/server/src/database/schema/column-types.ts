import { DRONE_TYPES } from '@drone-pilot/domain/fleet/drone';
import { customType, pgEnum } from 'drizzle-orm/pg-core';

/** A timestamptz column that is read and written as the ISO string that `domain` uses. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

export const droneTypeEnum = pgEnum('drone_type', DRONE_TYPES);
