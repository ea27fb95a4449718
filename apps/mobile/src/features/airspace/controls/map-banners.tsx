import type { LayerStatuses } from '@drone-pilot/domain/airspace/airspace-layer';
import { getCoverageWarning } from '@drone-pilot/domain/airspace/coverage/data-coverage';
import { describeUnreadableTfrs } from '@drone-pilot/domain/airspace/tfr';
import type { Position } from '@drone-pilot/domain/values/position';
import EyeOff from 'lucide-react-native/icons/eye-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../../api/connectivity';
import { Notice } from '../../../ui/status/notice';
import { UnknownNotice } from '../../../ui/status/unknown-notice';
import { AirspaceDataNotices } from '../airspace-data-notices';
import { useAirspaceDownload } from '../airspace-provider';
import { useLayerStatuses, useTextOnlyTfrs } from '../airspace-queries';
import { AirspaceProgress } from '../download-progress';
import { LAYER_GROUP_LABELS } from '../layer-groups';
import { describeSavedData } from '../layer-status-text';
import type { LayerVisibility } from './use-layer-visibility';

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
  if (progress) return <AirspaceProgress progress={progress} />;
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

/** What is missing from the data. A point's findings say the same for that point. */
export function DataGapBanners({
  mapCenter,
}: {
  /** Undefined until the map reports its first viewport. */
  mapCenter: Position | undefined;
}): ReactNode {
  const statuses = useLayerStatuses().data;
  return (
    <>
      {mapCenter && <CoverageBanner mapCenter={mapCenter} />}
      <UnreadableTfrBanner />
      {statuses && <AirspaceDataNotices statuses={statuses} />}
    </>
  );
}

/** A failed read, the state of the download, and the hidden layers. */
export function MapStateBanners({
  visibility,
  hasViewportError,
}: {
  visibility: LayerVisibility;
  hasViewportError: boolean;
}): ReactNode {
  const { data: statuses, isError } = useLayerStatuses();
  const hiddenLabels = visibility.hiddenGroups.map((group) => LAYER_GROUP_LABELS[group]);
  return (
    <>
      {(isError || hasViewportError) && <UnknownNotice message={READ_FAILURE_MESSAGE} />}
      {statuses && <DownloadBanner statuses={statuses} />}
      {hiddenLabels.length > 0 && (
        <Notice
          tone="neutral"
          icon={EyeOff}
          message={`Hidden: ${hiddenLabels.join(', ')}`}
          action={{ label: 'Show all', onPress: visibility.showAllGroups }}
        />
      )}
    </>
  );
}
