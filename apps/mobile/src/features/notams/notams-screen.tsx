import { getCoverageWarning } from '@drone-pilot/domain/airspace/coverage/data-coverage';
import { MAX_NOTAM_RADIUS_NM, MIN_NOTAM_RADIUS_NM } from '@drone-pilot/domain/notams/notam-report';
import { groupNotams, type NotamGroups } from '@drone-pilot/domain/notams/notam-selection';
import { formatCount } from '@drone-pilot/domain/values/text';
import { formatAge } from '@drone-pilot/domain/values/time';
import { FlashList } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { sortBy } from 'remeda';
import { EmptyState } from '../../ui/status/empty-state';
import { LoadingIndicator } from '../../ui/status/query-content';
import { ScreenFrame } from '../../ui/layout/screen-frame';
import { SegmentedTabs } from '../../ui/controls/segmented-tabs';
import { Text } from '../../ui/text';
import { layoutStyles } from '../../ui/theme';
import { UnknownNotice } from '../../ui/status/unknown-notice';
import { useCurrentTime } from '../../ui/use-current-time';
import { useRefreshControl } from '../../ui/layout/use-refresh-control';
import { PlaceSearch } from '../search/place-search';
import { NotamReportStatus } from './notam-report-status';
import { NotamRow } from './notam-row';
import { UnlocatedHeading } from './unlocated-heading';
import { useNotams } from './use-notams';
import { useSearchCenter } from './use-search-center';

const RADIUS_OPTIONS = [MIN_NOTAM_RADIUS_NM, 10, 20, MAX_NOTAM_RADIUS_NM].map((value) => ({
  value,
  label: `${value} NM`,
}));

const NO_NOTAMS: NotamGroups = { nearbyNotams: [], unlocatedNotams: [] };

/** The notice that the link's `notamId` names comes first, with its full text. */
export function NotamsScreen(): ReactNode {
  const { notamId } = useLocalSearchParams();
  const { center, isLoading, selectPlace } = useSearchCenter();
  const [radiusNm, setRadiusNm] = useState(MIN_NOTAM_RADIUS_NM);
  const state = useNotams(center?.position ?? null, radiusNm);
  const refreshControl = useRefreshControl(state.refetch);
  const currentTime = useCurrentTime();
  const { report, isStale } = state;
  const { nearbyNotams, unlocatedNotams } =
    report && center
      ? groupNotams(report.notams, { center: center.position, radiusNm }, currentTime)
      : NO_NOTAMS;
  const coverageWarning = center ? getCoverageWarning(center.position) : null;

  const header = (
    <View style={layoutStyles.listHeader}>
      <PlaceSearch label="Airport or place" onSelect={selectPlace} />
      {isLoading && <LoadingIndicator />}
      {!center && !isLoading && (
        <EmptyState
          icon={Search}
          title="Where are you flying?"
          message="Search for an airport or a place, or open NOTAMs from a point on the map."
        />
      )}
      {center && (
        <Text role="heading" aria-level={2} variant="strong">
          {radiusNm} NM around {center.name}
        </Text>
      )}
      {coverageWarning !== null && <UnknownNotice message={coverageWarning} />}
      {center && <NotamReportStatus state={state} currentTime={currentTime} />}
      {report && (
        // The provider's terms forbid describing the redistributed notices as FAA data.
        <Text variant="caption" color="textMuted">
          {formatCount(nearbyNotams.length, 'NOTAM')}{' '}
          {isStale
            ? 'in the saved result'
            : `found, checked ${formatAge(report.fetchedAt, currentTime)}`}
          . This is not an official briefing.
          {unlocatedNotams.length > 0 &&
            ` Listed last: ${unlocatedNotams.length} without a location.`}
        </Text>
      )}
    </View>
  );
  return (
    <ScreenFrame
      title="NOTAMs"
      topBar={<SegmentedTabs options={RADIUS_OPTIONS} value={radiusNm} onChange={setRadiusNm} />}
    >
      <View style={[layoutStyles.fill, layoutStyles.column]}>
        <FlashList
          data={[...sortBy(nearbyNotams, ({ id }) => id !== notamId), ...unlocatedNotams]}
          keyExtractor={(notam) => notam.id}
          renderItem={({ item }) =>
            center && (
              <>
                {item === unlocatedNotams[0] && (
                  <UnlocatedHeading notamCount={unlocatedNotams.length} />
                )}
                <NotamRow
                  notam={item}
                  position={center.position}
                  currentTime={currentTime}
                  isInitiallyExpanded={item.id === notamId}
                />
              </>
            )
          }
          ListHeaderComponent={header}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          automaticallyAdjustKeyboardInsets
          maintainVisibleContentPosition={{ disabled: true }}
        />
      </View>
    </ScreenFrame>
  );
}
