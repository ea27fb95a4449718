import { idSchema } from '@drone-pilot/domain/values/id';
import { z } from 'zod';

export const companyParamsSchema = z.object({ companyId: idSchema });
export const pilotParamsSchema = companyParamsSchema.extend({ pilotId: idSchema });
export const entryParamsSchema = pilotParamsSchema.extend({ entryId: idSchema });
