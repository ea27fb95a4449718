import type { DownloadProgress } from '@drone-pilot/local-store/airspace/airspace-download';
import type { ReactNode } from 'react';
import { Section } from '../../ui/layout/section';
import { ProgressBar } from '../../ui/status/progress-bar';
import { Text } from '../../ui/text';
import { useAirspaceDownload } from './airspace-provider';
import { useLayerStatuses } from './airspace-queries';
import { listMissingLayers } from './layer-status-text';

export function AirspaceProgress({ progress }: { progress: DownloadProgress }): ReactNode {
  const fraction = progress.storedChunkCount / progress.totalChunkCount;
  return (
    <Section isPadded>
      <Text variant="label">{`Saving airspace for offline use: ${Math.round(fraction * 100)}%`}</Text>
      <ProgressBar label="Airspace download" fraction={fraction} />
    </Section>
  );
}

/** Shows the download only while a layer is missing, so that an update moves nothing on screen. */
export function MissingAirspaceProgress(): ReactNode {
  const { progress } = useAirspaceDownload();
  const statuses = useLayerStatuses().data;
  if (!progress || !statuses || listMissingLayers(statuses).length === 0) return null;
  return <AirspaceProgress progress={progress} />;
}
