import { getSiteName } from '@drone-pilot/domain/jobs/job';
import { createPinnedPlace, type Pin } from '@drone-pilot/domain/search/pin';
import { describeAreaPlace, type Place } from '@drone-pilot/domain/search/place';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Button, IconButton } from '../../../ui/controls/button';
import { PinnedTextScope, Text } from '../../../ui/text';
import { createThemedStyles, layoutStyles, SPACING } from '../../../ui/theme';
import { SaveJobButton } from '../../job-actions/save-job-button';
import { useRecentSiteSaver } from '../../search/use-recent-sites';

interface PinPanelProps {
  pin: Pin;
  onConfirm: (site: Place) => void;
  onClose?: () => void;
  canSaveJob?: boolean;
}

function getInstruction({ position, searchResult }: Pin): string {
  if (!position) {
    return searchResult
      ? `${describeAreaPlace(searchResult)} Tap your exact takeoff point.`
      : 'Search for the site, or tap your takeoff point on the map.';
  }
  return searchResult?.kind === 'address' && searchResult.position === position
    ? 'The pin is an estimate. Tap your takeoff point to move it.'
    : 'Is the pin on your takeoff point? Tap the map to move it.';
}

/** Below the map, asks the pilot to place, move or confirm `pin`. */
export function PinPanel({ pin, onConfirm, onClose, canSaveJob }: PinPanelProps): ReactNode {
  const styles = useStyles();
  const saveRecentSite = useRecentSiteSaver();
  const site = pin.position && createPinnedPlace(pin.position, pin.searchResult);

  function confirmSite(confirmedSite: Place): void {
    saveRecentSite(confirmedSite);
    onConfirm(confirmedSite);
  }

  return (
    <View style={styles.panel}>
      <View style={[layoutStyles.column, styles.content]}>
        <PinnedTextScope>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={layoutStyles.row}>
            <View aria-live="polite" style={layoutStyles.fill}>
              {site && <Text variant="strong">{site.name}</Text>}
              <Text variant={site ? 'caption' : 'label'}>{getInstruction(pin)}</Text>
            </View>
            {onClose && <IconButton icon={X} label="Close" onPress={onClose} />}
          </ScrollView>
          {site && (
            <View style={layoutStyles.row}>
              {canSaveJob && (
                <SaveJobButton fields={{ position: site.position, address: getSiteName(site) }} />
              )}
              <Button
                icon={MapPinCheck}
                label="Use this point"
                onPress={() => confirmSite(site)}
                style={layoutStyles.fill}
              />
            </View>
          )}
        </PinnedTextScope>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    maxHeight: '45%',
    borderTopWidth: 1,
    borderTopColor: colors.rule,
    backgroundColor: colors.surface,
  },
  content: { flexShrink: 1, gap: SPACING.sm, padding: SPACING.md },
}));
