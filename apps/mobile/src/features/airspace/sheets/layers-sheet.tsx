import { AIRSPACE_LAYERS, LAYER_LABELS } from '@drone-pilot/domain/airspace/airspace-layer';
import type { ReactNode } from 'react';
import { SwitchField } from '../../../forms/switch-field';
import { ListRow } from '../../../ui/layout/list-row';
import { QueryContent } from '../../../ui/status/query-content';
import { Section } from '../../../ui/layout/section';
import { useLayerStatuses, useTextOnlyTfrs } from '../airspace-queries';
import { describeDataDate } from '../layer-status-text';
import { LAYER_GROUP_LABELS, LAYER_GROUPS } from '../layer-groups';
import { AreaLegend } from '../legend/area-legend';
import { CeilingScale } from '../legend/ceiling-scale';
import { TfrListLink } from '../tfr-list/tfr-list-link';
import type { LayerVisibility } from '../controls/use-layer-visibility';
import { MapSheet } from './map-sheet';
import { SheetRow } from '../sheet-row';

interface LayersSheetProps {
  visibility: LayerVisibility;
  onClose: () => void;
}

export function LayersSheet({ visibility, onClose }: LayersSheetProps): ReactNode {
  const statusesQuery = useLayerStatuses();
  const textOnlyTfrs = useTextOnlyTfrs().data;
  return (
    <MapSheet title="Layers and legend" onClose={onClose}>
      {LAYER_GROUPS.map((group) => (
        <SheetRow key={group}>
          <SwitchField
            label={LAYER_GROUP_LABELS[group]}
            hint={group === 'grid' ? 'Ceiling in feet above the ground' : undefined}
            value={!visibility.hiddenGroups.includes(group)}
            onChange={(isVisible) => visibility.setGroupVisible(group, isVisible)}
          />
          {group === 'grid' && <CeilingScale />}
          <AreaLegend group={group} />
        </SheetRow>
      ))}
      <TfrListLink textOnlyTfrs={textOnlyTfrs} />
      <SheetRow>
        <Section title="Saved on this device">
          <QueryContent query={statusesQuery}>
            {(statuses) =>
              AIRSPACE_LAYERS.map((layer) => (
                <ListRow
                  key={layer}
                  title={LAYER_LABELS[layer]}
                  subtitle={describeDataDate(statuses, layer)}
                />
              ))
            }
          </QueryContent>
        </Section>
      </SheetRow>
    </MapSheet>
  );
}
