import { describeFilter } from '@drone-pilot/domain/logbook/describe-filter';
import type { LocalLogbookFilter } from '@drone-pilot/domain/logbook/logbook-filter';
import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import Printer from 'lucide-react-native/icons/printer';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '../../ui/layout/list-row';
import { useColors } from '../../ui/theme';
import { HeaderMenu } from './header-menu';
import { useLogbookPrint } from './use-logbook-print';

interface LogbookMenuProps {
  filter: LocalLogbookFilter;
  onClose: () => void;
}

/** The less frequent actions, which unfold below the header. */
export function LogbookMenu({ filter, onClose }: LogbookMenuProps): ReactNode {
  const colors = useColors();
  const print = useLogbookPrint();

  function openScreen(pathname: '/import' | '/recently-deleted'): void {
    onClose();
    router.push(pathname);
  }

  return (
    <HeaderMenu>
      <ListRow
        icon={Printer}
        title="Print logbook (PDF)"
        subtitle={describeFilter(filter) || 'Whole logbook'}
        trailing={
          print.isPending && <ActivityIndicator aria-label="Creating PDF" color={colors.accent} />
        }
        onPress={print.isPending ? undefined : () => print.mutate(filter, { onSuccess: onClose })}
      />
      <ListRow
        icon={FileUp}
        title="Import from CSV or Excel"
        onPress={() => openScreen('/import')}
      />
      <ListRow
        icon={Trash}
        title="Recently deleted"
        onPress={() => openScreen('/recently-deleted')}
      />
    </HeaderMenu>
  );
}
