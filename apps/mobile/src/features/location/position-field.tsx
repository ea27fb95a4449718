import { formatPosition, type Position } from '@drone-pilot/domain/values/position';
import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { View } from 'react-native';
import { useUserSession } from '../../session/user-session';
import { Button, IconButton } from '../../ui/controls/button';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { layoutStyles } from '../../ui/theme';
import { fetchNearestPlaceName } from '../search/nearest-place';
import { usePositionRequest } from './use-position-request';

export interface NamedPosition {
  position: Position;
  /** The nearest town. Null offline. */
  placeName: string | null;
}

interface PositionFieldProps {
  value: Position | null;
  onLocate: (result: NamedPosition) => void;
  onRemove: () => void;
}

/** Shows stored coordinates with a button to remove them, or offers the current position. */
export function PositionField({ value, onLocate, onRemove }: PositionFieldProps): ReactNode {
  const { apiClient } = useUserSession();
  const { requestPosition } = usePositionRequest();
  const {
    data: result,
    isPending,
    mutate,
  } = useMutation({
    async mutationFn() {
      const position = await requestPosition();
      return position && { position, placeName: await fetchNearestPlaceName(apiClient, position) };
    },
  });

  // The effect calls the latest `onLocate`, and does not run if the form has closed in the meantime.
  const handleResult = useEffectEvent(onLocate);
  useEffect(() => {
    if (result) handleResult(result);
  }, [result]);

  if (!value) {
    return (
      <Button
        variant="secondary"
        icon={LocateFixed}
        label="Use current position"
        isBusy={isPending}
        onPress={mutate}
      />
    );
  }
  return (
    <View style={layoutStyles.row}>
      <Icon icon={MapPin} color="accent" />
      <Text selectable variant="figure" style={layoutStyles.fill}>
        {formatPosition(value)}
      </Text>
      <IconButton icon={X} label="Remove coordinates" onPress={onRemove} />
    </View>
  );
}
