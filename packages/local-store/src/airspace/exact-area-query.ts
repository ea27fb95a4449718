import type { ExactArea } from '@drone-pilot/domain/airspace/viewport/tap-target';
import type { Viewport } from '@drone-pilot/domain/airspace/viewport/viewport';
import { generateRecordFeatures } from '@drone-pilot/domain/airspace/viewport/viewport-features';
import { and, ne } from 'drizzle-orm';
import { records } from './airspace-schema';
import type { AirspaceStore } from './airspace-store';
import { buildVisibilityCondition } from './viewport-query';

/** At this zoom, no area becomes a marker and no outline is simplified. */
const EXACT_ZOOM = 24;

/** Returns the areas that the map draws in `viewport`, including those that it reduces to a dot. */
export async function listExactAreas(
  { database }: AirspaceStore,
  viewport: Viewport,
  currentTime: Date,
): Promise<ExactArea[]> {
  const rows = await database.runQuery((executor) =>
    executor
      .select({ content: records.content })
      .from(records)
      .where(and(buildVisibilityCondition(viewport), ne(records.kind, 'grid'))),
  );
  const exactViewport = { ...viewport, zoom: EXACT_ZOOM };
  return rows
    .flatMap(({ content }) => [...generateRecordFeatures(content, exactViewport, currentTime)])
    .flatMap(({ role, geometry, properties }) =>
      role === 'area' && geometry.type === 'Polygon' ? { geometry, properties } : [],
    );
}
