import type { LayerStatuses } from '@drone-pilot/domain/airspace/airspace-layer';
import type { ReactNode } from 'react';
import { Notice } from '../../ui/status/notice';
import { SampleDataNotice } from '../../ui/status/sample-data-notice';
import { UnknownNotice } from '../../ui/status/unknown-notice';
import { useCurrentTime } from '../../ui/use-current-time';
import { describeMissingLayers, hasSampleLayer, listStaleWarnings } from './layer-status-text';

/** Warns of missing, stale and sample layers. It renders nothing for complete, current, live data. */
export function AirspaceDataNotices({ statuses }: { statuses: LayerStatuses }): ReactNode {
  const currentTime = useCurrentTime();
  const missingLayersMessage = describeMissingLayers(statuses);
  return (
    <>
      {missingLayersMessage !== null && <UnknownNotice message={missingLayersMessage} />}
      {listStaleWarnings(statuses, currentTime).map((message) => (
        <Notice key={message} tone="warning" message={message} />
      ))}
      {hasSampleLayer(statuses) && <SampleDataNotice />}
    </>
  );
}
