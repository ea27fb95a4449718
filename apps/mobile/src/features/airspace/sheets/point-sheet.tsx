import { formatPosition, type Position } from '@drone-pilot/domain/values/position';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../ui/controls/button';
import { QueryContent } from '../../../ui/status/query-content';
import { useSiteAirspace } from '../airspace-queries';
import { TfrListLink } from '../tfr-list/tfr-list-link';
import { LookupResults } from './lookup-results';
import { MapSheet } from './map-sheet';

export interface SelectedPoint {
  position: Position;
  name: string;
}

export function PointSheet({
  point,
  onClose,
}: {
  point: SelectedPoint;
  onClose: () => void;
}): ReactNode {
  const { position, name } = point;
  const lookupQuery = useSiteAirspace(position);
  const coordinates = formatPosition(position);
  const params = { lat: position.lat.toFixed(6), lon: position.lon.toFixed(6) };
  return (
    <MapSheet
      title={name}
      subtitle={coordinates === name ? undefined : coordinates}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="secondary"
            label="NOTAMs here"
            onPress={() => router.push({ pathname: '/notams', params })}
            style={styles.action}
          />
          <Button
            label="Site briefing"
            onPress={() => router.push({ pathname: '/briefing', params })}
            style={styles.action}
          />
        </>
      }
    >
      <QueryContent query={lookupQuery}>
        {(airspace) => <LookupResults position={position} airspace={airspace} />}
      </QueryContent>
      <TfrListLink position={position} />
    </MapSheet>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
