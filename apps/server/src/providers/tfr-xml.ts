import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import {
  numericSchema,
  optionalTextSchema,
} from '../features/airspace/normalization/source-values';

export const DAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;

const REPEATED_ELEMENTS = [
  'AffLocGroup',
  'TFRAreaGroup',
  'ScheduleGroup',
  'dayCode',
  'abdMergedArea',
  'Avx',
];

const xmlParser = new XMLParser({
  parseTagValue: false,
  isArray: (elementName) => REPEATED_ELEMENTS.includes(elementName),
  // An HTML copy of the notice, which makes up most of the file.
  stopNodes: ['*.txtDescrModern'],
});

/** A time has no offset in the XML, and is UTC whatever `codeTimeZone` says. */
const utcTimeSchema = optionalTextSchema
  .pipe(z.iso.datetime({ local: true }).nullable())
  .transform((text) => text && new Date(text.replace(/Z?$/, 'Z')).toISOString());

/** Decimal degrees followed by the hemisphere, such as "077.03638889W". */
function createDegreesSchema(pattern: RegExp, maxDegrees: number): z.ZodType<number> {
  return z
    .string()
    .regex(pattern)
    .transform((text) => parseFloat(text) * (/[SW]$/.test(text) ? -1 : 1))
    .pipe(z.number().min(-maxDegrees).max(maxDegrees));
}

const vertexSchema = z.object({
  geoLat: createDegreesSchema(/^[\d.]+[NS]$/, 90),
  geoLong: createDegreesSchema(/^[\d.]+[EW]$/, 180),
});

/** The parser returns an element without children as an empty string. */
function createListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(z.unknown())
    .default([])
    .transform((elements) => elements.filter((element) => element !== ''))
    .pipe(z.array(itemSchema));
}

const scheduleGroupSchema = z.object({
  isTimeSeparate: optionalTextSchema,
  dateEffective: utcTimeSchema,
  dateExpire: utcTimeSchema,
  startTime: utcTimeSchema,
  endTime: utcTimeSchema,
});
export type XmlScheduleGroup = z.infer<typeof scheduleGroupSchema>;

const areaGroupSchema = z.object({
  aseTFRArea: z.object({
    codeDistVerLower: optionalTextSchema,
    valDistVerLower: numericSchema.optional(),
    uomDistVerLower: z.enum(['FT', 'FL']).optional(),
    codeDistVerUpper: optionalTextSchema,
    valDistVerUpper: numericSchema.optional(),
    uomDistVerUpper: z.enum(['FT', 'FL']).optional(),
    dayCode: createListSchema(z.enum(['Daily', ...DAY_NAMES])),
    ScheduleGroup: createListSchema(scheduleGroupSchema),
  }),
  abdMergedArea: createListSchema(z.object({ Avx: createListSchema(vertexSchema) })),
});
export type XmlAreaGroup = z.infer<typeof areaGroupSchema>;

const noticeSchema = z.object({
  NotUid: z.object({ dateIndexYear: z.string(), noSeqNo: z.string() }),
  dateEffective: utcTimeSchema,
  dateExpire: utcTimeSchema,
  AffLocGroup: createListSchema(
    z.object({ txtNameCity: optionalTextSchema, txtNameUSState: optionalTextSchema }),
  ),
  txtDescrUSNS: optionalTextSchema,
  txtDescrTraditional: optionalTextSchema,
  TfrNot: z.object({
    codeType: optionalTextSchema,
    TFRAreaGroup: createListSchema(areaGroupSchema),
  }),
});
export type XmlNotice = z.infer<typeof noticeSchema>;

const documentSchema = z.object({
  'XNOTAM-Update': z.object({ Group: z.object({ Add: z.object({ Not: noticeSchema }) }) }),
});

/** Returns the notice of an XNOTAM document. Throws if the XML is truncated or has another shape. */
export function parseXmlNotice(xml: string): XmlNotice {
  const validationOptions = {};
  return documentSchema.parse(xmlParser.parse(xml, validationOptions))['XNOTAM-Update'].Group.Add
    .Not;
}
