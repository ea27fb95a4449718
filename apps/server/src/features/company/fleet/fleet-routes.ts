import {
  aircraftDetailsSchema,
  companyFleetSchema,
} from '@drone-pilot/domain/company/company-fleet';
import { companyRecordTypeSchema } from '@drone-pilot/domain/company/company-record';
import { FIELD_SCHEMAS } from '@drone-pilot/domain/sync/record-types';
import { idSchema } from '@drone-pilot/domain/values/id';
import type { ApiServer } from '../../../http/api-server';
import type { CompanyDependencies } from '../company-access';
import { companyParamsSchema } from '../route-params';
import { getCompanyAircraft, getCompanyFleet } from './fleet-service';
import { deleteCompanyRecord, saveCompanyRecord } from './record-service';

const aircraftParamsSchema = companyParamsSchema.extend({ droneId: idSchema });
const recordParamsSchema = companyParamsSchema.extend({ recordId: idSchema });

export function registerCompanyFleetRoutes(
  server: ApiServer,
  dependencies: CompanyDependencies,
): void {
  const { database } = dependencies;

  server.get(
    '/companies/:companyId/fleet',
    { schema: { params: companyParamsSchema, response: { 200: companyFleetSchema } } },
    (request) => getCompanyFleet(database, request),
  );

  server.get(
    '/companies/:companyId/fleet/:droneId',
    { schema: { params: aircraftParamsSchema, response: { 200: aircraftDetailsSchema } } },
    (request) => getCompanyAircraft(database, request),
  );

  for (const recordType of companyRecordTypeSchema.options) {
    const path = `/companies/:companyId/records/${recordType}/:recordId`;
    server.put(
      path,
      { schema: { params: recordParamsSchema, body: FIELD_SCHEMAS[recordType] } },
      (request) => saveCompanyRecord(dependencies, request, recordType, request.body),
    );
    server.delete(path, { schema: { params: recordParamsSchema } }, (request) =>
      deleteCompanyRecord(database, request, recordType),
    );
  }
}
