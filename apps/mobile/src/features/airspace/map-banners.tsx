import type { LayerStatuses } from '@drone-pilot/domain/airspace/airspace-layer';
import { getCoverageWarning } from '@drone-pilot/domain/airspace/coverage/data-coverage';
import { describeUnreadableTfrs } from '@drone-pilot/domain/airspace/tfr';
import type { Position } from '@drone-pilot/domain/values/position';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../api/connectivity';
import { Notice } from '../../ui/status/notice';
import { ProgressBar } from '../../ui/status/progress-bar';
import { Section } from '../../ui/layout/section';
import { Text } from '../../ui/text';
import { UnknownNotice } from '../../ui/status/unknown-notice';
import { AirspaceDataNotices } from './airspace-data-notices';
import { useAirspaceDownload } from './airspace-provider';
import { useLayerStatuses, useTextOnlyTfrs } from './airspace-queries';
import { describeSavedData } from './layer-status-text';

const READ_FAILURE_MESSAGE =
  "Couldn't read the airspace saved on this device. Restrictions may apply that aren't shown.";

function DownloadBanner({ statuses }: { statuses: LayerStatuses }): ReactNode {
  const isOnline = useIsOnline();
  const { progress, hasFailed, refreshAirspace } = useAirspaceDownload();

  if (!isOnline) {
    return (
      <Notice tone="neutral" icon={WifiOff} message={`Offline. ${describeSavedData(statuses)}`} />
    );
  }
  if (progress) {
    const fraction = progress.storedChunkCount / progress.totalChunkCount;
    return (
      <Section isPadded>
        <Text variant="label">{`Saving airspace for offline use: ${Math.round(fraction * 100)}%`}</Text>
        <ProgressBar label="Airspace download" fraction={fraction} />
      </Section>
    );
  }
  if (!hasFailed) return null;
  return (
    <Notice
      tone="warning"
      message={`Couldn't update. ${describeSavedData(statuses)}`}
      action={{ label: 'Try again', onPress: () => void refreshAirspace() }}
    />
  );
}

function CoverageBanner({ mapCenter }: { mapCenter: Position }): ReactNode {
  const coverageWarning = getCoverageWarning(mapCenter);
  return coverageWarning !== null && <UnknownNotice message={`Map center: ${coverageWarning}`} />;
}

function UnreadableTfrBanner(): ReactNode {
  const message = describeUnreadableTfrs(useTextOnlyTfrs().data ?? []);
  return message !== null && <UnknownNotice message={message} />;
}

export interface MapBannersProps {
  /** Undefined until the map reports its first viewport. */
  mapCenter: Position | undefined;
  hasViewportError: boolean;
  /** The point sheet has the same data notices, and here they would cover the selected point. */
  isPointSheetOpen: boolean;
}

/** States each reason why the map may show less than the airspace in force. */
export function MapBanners({
  mapCenter,
  hasViewportError,
  isPointSheetOpen,
}: MapBannersProps): ReactNode {
  const { data: statuses, isError } = useLayerStatuses();
  return (
    <>
      {(isError || hasViewportError) && <UnknownNotice message={READ_FAILURE_MESSAGE} />}
      {statuses && <DownloadBanner statuses={statuses} />}
      {mapCenter && !isPointSheetOpen && <CoverageBanner mapCenter={mapCenter} />}
      {!isPointSheetOpen && <UnreadableTfrBanner />}
      {statuses && !isPointSheetOpen && <AirspaceDataNotices statuses={statuses} />}
    </>
  );
}
