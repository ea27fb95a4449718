import { checklistTemplateSchema } from '@drone-pilot/domain/checklists/checklist-template';
import { z } from 'zod';
import { templates } from '../../database/schema/checklists';
import type { ApiServer } from '../../http/api-server';
import type { ServerDependencies } from '../../server-dependencies';

export function registerTemplateRoutes(
  server: ApiServer,
  { database }: Pick<ServerDependencies, 'database'>,
): void {
  server.get(
    '/templates',
    { schema: { response: { 200: z.array(checklistTemplateSchema) } } },
    async () => database.select().from(templates).orderBy(templates.id),
  );
}
