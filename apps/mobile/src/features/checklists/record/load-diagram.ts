import type { Briefing } from '@drone-pilot/domain/briefing/briefing';
import {
  getDiagramViewport,
  type DiagramData,
} from '@drone-pilot/domain/client-report/airspace-diagram';
import { getLayerStatuses } from '@drone-pilot/local-store/airspace/airspace-queries';
import { getViewportFeatures } from '@drone-pilot/local-store/airspace/viewport-query';
import type { AppServices } from '../../../app-services';
import { getAirspaceStore } from '../../airspace/get-airspace-store';

/** Reads the airspace that the device now holds for the position and time of `briefing`. */
export async function loadDiagram(
  { sqlite, clock }: AppServices,
  { position, createdAt }: Briefing,
): Promise<DiagramData> {
  const store = await getAirspaceStore(sqlite);
  const features = await getViewportFeatures(
    store,
    getDiagramViewport(position),
    new Date(createdAt),
  );
  return {
    position,
    features: [...features],
    layers: await getLayerStatuses(store),
    drawnAt: clock.getCurrentTime().toISOString(),
  };
}
