import { z } from 'zod';
import type { RecordType } from '../sync/record-types';

/** The record types that a company can own. They have the schemas and rules of the personal ones. */
export const companyRecordTypeSchema = z.enum([
  'drone',
  'maintenanceTask',
  'defect',
  'serviceEntry',
  'customItem',
] satisfies RecordType[]);
export type CompanyRecordType = z.infer<typeof companyRecordTypeSchema>;

export const MAX_COMPANY_RECORD_COUNTS: Record<CompanyRecordType, number> = {
  drone: 1000,
  maintenanceTask: 10_000,
  defect: 50_000,
  serviceEntry: 50_000,
  customItem: 200,
};
