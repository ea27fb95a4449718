import { MAX_SHORT_TEXT_LENGTH } from '@drone-pilot/domain/values/text';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RunRow } from '../../components/checklist/run-row';
import { useDebouncedText } from '../../forms/use-debounced-text';
import { useUserSession } from '../../session/user-session';
import { PagedList } from '../../ui/layout/paged-list';
import { ScreenFrame } from '../../ui/layout/screen-frame';
import { EmptyState } from '../../ui/status/empty-state';
import { layoutStyles, SPACING } from '../../ui/theme';
import { SearchInput } from '../search/search-input';
import { FirstDownloadGate } from '../sync/first-download-gate';
import { useCompletedRuns } from './run-queries';

const SEARCH_DELAY_MS = 200;

export function PastRunsScreen(): ReactNode {
  const { syncScheduler } = useUserSession();
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedText(typedText.trim(), SEARCH_DELAY_MS);
  return (
    <ScreenFrame
      title="Past checklists"
      topBar={
        <View style={[layoutStyles.column, styles.searchBar]}>
          <SearchInput
            aria-label="Search checklists"
            placeholder="Site, drone or reference"
            value={typedText}
            onChangeText={setTypedText}
            maxLength={MAX_SHORT_TEXT_LENGTH}
          />
        </View>
      }
    >
      <PagedList
        query={useCompletedRuns(searchText)}
        renderRow={(run) => <RunRow run={run} />}
        emptyState={
          searchText === '' ? (
            <FirstDownloadGate>
              <EmptyState
                icon={ClipboardList}
                title="No completed checklists yet"
                message="Each checklist you complete is kept here as a record."
              />
            </FirstDownloadGate>
          ) : (
            <EmptyState
              icon={SearchX}
              title="No checklists match"
              message="Try a site, a drone, a registration or an authorization reference."
            />
          )
        }
        onRefresh={syncScheduler.requestSync}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ searchBar: { padding: SPACING.md } });
