import { router } from 'expo-router';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { CustomItemSections } from '../../components/checklist/custom-item-sections';
import { Button } from '../../ui/controls/button';
import { EmptyState } from '../../ui/status/empty-state';
import { QueryContent } from '../../ui/status/query-content';
import { Screen } from '../../ui/layout/screen';
import { FirstDownloadGate } from '../sync/first-download-gate';
import { useCustomItems } from './use-custom-items';

export function CustomItemsScreen(): ReactNode {
  const query = useCustomItems();
  return (
    <Screen
      title="Your own items"
      footer={<Button label="Add item" icon={Plus} onPress={() => router.push('/custom-item')} />}
    >
      {query.data?.length === 0 && (
        <FirstDownloadGate>
          <EmptyState
            icon={ListPlus}
            title="No items of your own yet"
            message="Add checks for your gear or your clients. The built-in items stay."
          />
        </FirstDownloadGate>
      )}
      <QueryContent query={query}>
        {(items) => (
          <CustomItemSections
            items={items}
            onOpenItem={(id) => router.push({ pathname: '/custom-item', params: { id } })}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
