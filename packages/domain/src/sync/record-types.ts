import { keys, mapValues } from 'remeda';
import { z } from 'zod';
import { batteryFieldsSchema } from '../batteries/battery';
import { checklistRunFieldsSchema } from '../checklists/checklist-run';
import { customItemFieldsSchema } from '../checklists/custom-item';
import { droneFieldsSchema } from '../fleet/drone';
import { incidentFieldsSchema } from '../incidents/incident';
import { jobFieldsSchema } from '../jobs/job';
import { flightLogFieldsSchema } from '../logbook/flight-log';
import { defectFieldsSchema } from '../maintenance/defect';
import { maintenanceTaskFieldsSchema } from '../maintenance/maintenance-task';
import { serviceEntryFieldsSchema } from '../maintenance/service-entry';
import { PROFILE_ID, profileFieldsSchema } from '../profile/profile';
import { DAY_MS, FUTURE_DATE_MESSAGE } from '../values/time';

const DEFAULT_BATCH_SIZE = 125;

export type RecordFields = Record<string, unknown>;

/** All that the sync engine knows about a record type, on the device and on the server. */
export interface RecordDeclaration<Fields = RecordFields> {
  /** A field that is added after the type's first release needs a default. */
  fieldsSchema: z.ZodType<Fields> & Pick<z.ZodObject, 'shape'>;
  /** Each replaced or deleted edit stays restorable. */
  keepsEarlierVersions?: boolean;
  /** The number of records that a device converts between two frames, if they are large. */
  batchSize?: number;
  /** The ID of the account's only record of this type. That record cannot be deleted. */
  singletonId?: string;
  /** An immutable record supersedes every mutable one, and cannot be edited or deleted. */
  isImmutable?(fields: Fields): boolean;
  /** A check against the server's clock. Returns the reason that the pilot sees, or null. */
  findRejectionReason?(fields: NoInfer<Fields>, serverTime: Date): string | null;
}

/** Infers `Fields` from the schema, and compiles it, since a sync validates thousands of records. */
function declareRecordType<Fields>(
  declaration: RecordDeclaration<Fields>,
): RecordDeclaration<Fields> {
  return { ...declaration, fieldsSchema: z.compile(declaration.fieldsSchema) };
}

/** East of Greenwich the local date can be one day ahead of the UTC date. */
function rejectFutureDate({ date }: { date: string }, serverTime: Date): string | null {
  return Date.parse(date) > serverTime.getTime() + DAY_MS ? FUTURE_DATE_MESSAGE : null;
}

/** In push order: the small tables come before the logbook. */
const DECLARATIONS = {
  profile: declareRecordType({ fieldsSchema: profileFieldsSchema, singletonId: PROFILE_ID }),
  drone: declareRecordType({ fieldsSchema: droneFieldsSchema }),
  customItem: declareRecordType({ fieldsSchema: customItemFieldsSchema }),
  maintenanceTask: declareRecordType({ fieldsSchema: maintenanceTaskFieldsSchema }),
  defect: declareRecordType({
    fieldsSchema: defectFieldsSchema,
    keepsEarlierVersions: true,
    findRejectionReason: rejectFutureDate,
  }),
  serviceEntry: declareRecordType({
    fieldsSchema: serviceEntryFieldsSchema,
    keepsEarlierVersions: true,
    findRejectionReason: rejectFutureDate,
  }),
  battery: declareRecordType({ fieldsSchema: batteryFieldsSchema }),
  incident: declareRecordType({
    fieldsSchema: incidentFieldsSchema,
    keepsEarlierVersions: true,
    findRejectionReason: rejectFutureDate,
  }),
  job: declareRecordType({ fieldsSchema: jobFieldsSchema }),
  run: declareRecordType({
    fieldsSchema: checklistRunFieldsSchema,
    batchSize: 8,
    isImmutable: (run) => Boolean(run.completedAt),
  }),
  log: declareRecordType({
    fieldsSchema: flightLogFieldsSchema,
    keepsEarlierVersions: true,
    findRejectionReason: rejectFutureDate,
  }),
};

export type RecordType = keyof typeof DECLARATIONS;
export const RECORD_TYPES = keys(DECLARATIONS) as [RecordType, ...RecordType[]];

export type FieldsByRecordType = {
  [Type in RecordType]: z.infer<(typeof DECLARATIONS)[Type]['fieldsSchema']>;
};

export const FIELD_SCHEMAS = mapValues(DECLARATIONS, ({ fieldsSchema }) => fieldsSchema) as {
  [Type in RecordType]: z.ZodType<FieldsByRecordType[Type]>;
};

/** A device pulls everything again when this changes. field-schemas-hash.test.ts computes it. */
export const FIELD_SCHEMAS_HASH = 'pdoP5Uxn22xouRuij1ZJ5qRMfVJkLlWeuy0aQfHR-R0';

const FIELD_NAMES = mapValues(DECLARATIONS, ({ fieldsSchema }) => Object.keys(fieldsSchema.shape));

export function getDeclaration(recordType: RecordType): RecordDeclaration {
  return DECLARATIONS[recordType];
}

export function getBatchSize(recordType: RecordType): number {
  return getDeclaration(recordType).batchSize ?? DEFAULT_BATCH_SIZE;
}

export function listFieldNames(recordType: RecordType): string[] {
  return FIELD_NAMES[recordType];
}
