import { SECTION_TITLES } from '@drone-pilot/domain/checklists/checklist-template';
import { DRONE_TYPE_LABELS } from '@drone-pilot/domain/fleet/drone';
import { router } from 'expo-router';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { entries, groupBy } from 'remeda';
import { Button } from '../../ui/controls/button';
import { EmptyState } from '../../ui/status/empty-state';
import { ListRow } from '../../ui/layout/list-row';
import { QueryContent } from '../../ui/status/query-content';
import { Screen } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';
import { useCustomItems } from './use-custom-items';

export function CustomItemsScreen(): ReactNode {
  const query = useCustomItems();
  return (
    <Screen
      title="Your own items"
      footer={<Button label="Add item" icon={Plus} onPress={() => router.push('/custom-item')} />}
    >
      {query.data?.length === 0 && (
        <EmptyState
          icon={ListPlus}
          title="No items of your own yet"
          message="Add checks for your gear or your clients. The built-in items stay."
        />
      )}
      <QueryContent query={query}>
        {(items) =>
          entries(groupBy(items, (item) => item.aircraftType)).map(([aircraftType, typeItems]) => (
            <Section key={aircraftType} title={DRONE_TYPE_LABELS[aircraftType]}>
              {typeItems.map(({ id, text, sectionKey }) => (
                <ListRow
                  key={id}
                  title={text}
                  subtitle={SECTION_TITLES[sectionKey]}
                  onPress={() => router.push({ pathname: '/custom-item', params: { id } })}
                />
              ))}
            </Section>
          ))
        }
      </QueryContent>
    </Screen>
  );
}
