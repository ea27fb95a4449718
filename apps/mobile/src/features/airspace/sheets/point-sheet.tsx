import { formatPosition, type Position } from '@drone-pilot/domain/values/position';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../ui/controls/button';
import { QueryContent } from '../../../ui/status/query-content';
import { SaveJobButton } from '../../job-actions/save-job-button';
import { useSiteName } from '../../search/use-site-name';
import { useSiteAirspace } from '../airspace-queries';
import { TfrListLink } from '../tfr-list/tfr-list-link';
import { LookupResults } from './lookup-results';
import { MapSheet } from './map-sheet';

export interface SelectedPoint {
  position: Position;
  /** Without it, the sheet names the nearest town. */
  name?: string;
}

const SHEET_LABEL = 'Selected point';

interface PointSheetProps {
  point: SelectedPoint;
  /** The map's banners, which the sheet shows below the site status. */
  banners: ReactNode;
  onClose: () => void;
}

export function PointSheet({ point, banners, onClose }: PointSheetProps): ReactNode {
  const { position } = point;
  const siteName = useSiteName(position, point.name);
  const lookupQuery = useSiteAirspace(position);
  const params = { lat: position.lat.toFixed(6), lon: position.lon.toFixed(6) };
  return (
    <MapSheet
      label={SHEET_LABEL}
      title={siteName ?? SHEET_LABEL}
      subtitle={formatPosition(position)}
      onClose={onClose}
      footer={
        <>
          <SaveJobButton fields={{ position, name: siteName ?? '' }} style={styles.action} />
          <Button
            variant="secondary"
            label="NOTAMs"
            accessibilityLabel="NOTAMs here"
            onPress={() => router.push({ pathname: '/notams', params })}
            style={styles.action}
          />
          <Button
            label="Briefing"
            accessibilityLabel="Site briefing"
            onPress={() => router.push({ pathname: '/briefing', params })}
            style={styles.action}
          />
        </>
      }
    >
      <QueryContent query={lookupQuery}>
        {(airspace) => <LookupResults position={position} airspace={airspace} banners={banners} />}
      </QueryContent>
      <TfrListLink textOnlyTfrs={lookupQuery.data?.textOnlyTfrs} position={position} />
    </MapSheet>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
