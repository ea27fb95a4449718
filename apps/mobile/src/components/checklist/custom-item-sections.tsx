import { SECTION_TITLES } from '@drone-pilot/domain/checklists/checklist-template';
import type { CustomItem } from '@drone-pilot/domain/checklists/custom-item';
import { DRONE_TYPE_LABELS } from '@drone-pilot/domain/fleet/drone';
import type { ReactNode } from 'react';
import { entries, groupBy } from 'remeda';
import { ListRow } from '../../ui/layout/list-row';
import { Section } from '../../ui/layout/section';

interface CustomItemSectionsProps {
  items: CustomItem[];
  /** Without it the rows are read-only. */
  onOpenItem?: (itemId: string) => void;
}

/** One section for each aircraft type that has an item. */
export function CustomItemSections({ items, onOpenItem }: CustomItemSectionsProps): ReactNode {
  return entries(groupBy(items, (item) => item.aircraftType)).map(([aircraftType, typeItems]) => (
    <Section key={aircraftType} title={DRONE_TYPE_LABELS[aircraftType]}>
      {typeItems.map(({ id, text, sectionKey }) => (
        <ListRow
          key={id}
          title={text}
          subtitle={SECTION_TITLES[sectionKey]}
          onPress={onOpenItem && (() => onOpenItem(id))}
        />
      ))}
    </Section>
  ));
}
