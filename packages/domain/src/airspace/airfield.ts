import { z } from 'zod';
import { positionSchema } from '../values/position';

/** An airport, heliport or seaplane base. A glider, ultralight or balloon field is an airport. */
export const airfieldSchema = z.object({
  kind: z.literal('airfield'),
  name: z.string(),
  type: z.enum(['airport', 'heliport', 'seaplaneBase']),
  isPublic: z.boolean(),
  position: positionSchema,
});
export type Airfield = z.infer<typeof airfieldSchema>;

const CAUTION_RADII_NM = { public: 3, private: 1, heliport: 0.5 };

/** 14 CFR 107.43 sets no distance. These approximate where aircraft fly low. */
export function getCautionRadiusNm({ type, isPublic }: Airfield): number {
  if (type === 'heliport') return CAUTION_RADII_NM.heliport;
  return isPublic ? CAUTION_RADII_NM.public : CAUTION_RADII_NM.private;
}
