import type { AirspaceArea, AreaKind } from '@drone-pilot/domain/airspace/airspace-area';
import { SURFACE } from '@drone-pilot/domain/airspace/altitude';
import { joinDetails } from '@drone-pilot/domain/values/text';
import { unique } from 'remeda';
import { z } from 'zod';
import {
  numericSchema,
  optionalTextSchema,
  optionalTimestampSchema,
  parseAltitudeText,
  parseChartedAltitude,
} from './source-values';

// Each schema converts the FAA's properties of one layer. It requires only a field that identifies
// the layer, so that a blank name or altitude cannot remove a restriction from the map.

/** Null for a feature that does not concern drones, such as a Mode C veil or an MOA. */
export type AreaProperties = (Pick<AirspaceArea, 'kind' | 'name'> & Partial<AirspaceArea>) | null;

const KIND_BY_LOCAL_TYPE = new Map<string | null, AreaKind>([
  ['CLASS_B', 'classB'],
  ['CLASS_C', 'classC'],
  ['CLASS_D', 'classD'],
  ['CLASS_E2', 'classE2'],
]);
const KIND_BY_TYPE_CODE = new Map<string | null, AreaKind>([
  ['P', 'prohibited'],
  ['R', 'restricted'],
]);
/** The Park Service lists these unit types, but does not administer their land. */
const UNADMINISTERED_TYPE_PATTERN = /Heritage (Area|Corridor)|State Owned/i;

const chartedFieldsSchema = z.object({
  NAME: optionalTextSchema,
  LOWER_VAL: numericSchema.nullish().catch(null),
  LOWER_UOM: optionalTextSchema,
  LOWER_CODE: optionalTextSchema,
  UPPER_VAL: numericSchema.nullish().catch(null),
  UPPER_UOM: optionalTextSchema,
  UPPER_CODE: optionalTextSchema,
});

function convertChartedFields(
  fields: z.infer<typeof chartedFieldsSchema>,
): Pick<AirspaceArea, 'name' | 'floor' | 'ceiling'> {
  return {
    name: fields.NAME ?? '',
    floor: parseChartedAltitude(fields.LOWER_VAL, fields.LOWER_UOM, fields.LOWER_CODE) ?? SURFACE,
    ceiling: parseChartedAltitude(fields.UPPER_VAL, fields.UPPER_UOM, fields.UPPER_CODE),
  };
}

export const classPropertiesSchema = chartedFieldsSchema
  .extend({ LOCAL_TYPE: z.string().nullable(), WKHR_CODE: optionalTextSchema })
  .transform((fields): AreaProperties => {
    const kind = KIND_BY_LOCAL_TYPE.get(fields.LOCAL_TYPE);
    const area = convertChartedFields(fields);
    if (!kind || area.floor.valueFt > 0) return null;
    const isContinuous = fields.WKHR_CODE === 'H24';
    return {
      ...area,
      kind,
      timesOfUse: isContinuous ? null : 'see NOTAMs and the Chart Supplement',
    };
  });

export const specialUsePropertiesSchema = chartedFieldsSchema
  .extend({
    TYPE_CODE: z.string().nullable(),
    TIMESOFUSE: optionalTextSchema,
    CONT_AGENT: optionalTextSchema,
  })
  .transform((fields): AreaProperties => {
    const kind = KIND_BY_TYPE_CODE.get(fields.TYPE_CODE);
    if (!kind) return null;
    return {
      ...convertChartedFields(fields),
      kind,
      timesOfUse: fields.TIMESOFUSE,
      agency: fields.CONT_AGENT,
    };
  });

export function createSecurityPropertiesSchema(kind: AreaKind): z.ZodType<AreaProperties> {
  return z
    .object({
      Floor: z.string().nullable(),
      Ceiling: optionalTextSchema,
      Base: optionalTextSchema,
      Facility: optionalTextSchema,
      Proponent: optionalTextSchema,
      ACTIVETIME: optionalTimestampSchema,
      ENDTIME: optionalTimestampSchema,
    })
    .transform((fields) => ({
      kind,
      name: joinDetails(unique([fields.Base, fields.Facility])),
      floor: parseAltitudeText(fields.Floor) ?? SURFACE,
      ceiling: parseAltitudeText(fields.Ceiling),
      agency: fields.Proponent,
      startsAt: fields.ACTIVETIME,
      endsAt: fields.ENDTIME,
    }));
}

export const parkPropertiesSchema = z
  .object({ UNIT_NAME: z.string().nullable(), UNIT_TYPE: optionalTextSchema })
  .transform(({ UNIT_NAME, UNIT_TYPE }): AreaProperties => {
    if (UNADMINISTERED_TYPE_PATTERN.test(UNIT_TYPE ?? '')) return null;
    return { kind: 'park', name: UNIT_NAME?.trim() || 'National park land' };
  });

export const friaPropertiesSchema = z
  .object({
    refNumber: z.string().nullable(),
    title: optionalTextSchema,
    startDate: optionalTimestampSchema,
    endDate: optionalTimestampSchema,
  })
  .transform((fields): AreaProperties => ({
    kind: 'fria',
    name: fields.title ?? fields.refNumber ?? '',
    startsAt: fields.startDate,
    endsAt: fields.endDate,
  }));
