import type { ImportedEntry } from '@drone-pilot/domain/logbook-import/parse-options';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LogRow } from '../../../components/logbook/log-row';
import { Button } from '../../../ui/controls/button';
import { Chip } from '../../../ui/controls/chip';
import { ListRow } from '../../../ui/layout/list-row';
import { SPACING } from '../../../ui/theme';
import { PagedSection } from './paged-section';

interface LikelyDuplicatesSectionProps {
  entries: ImportedEntry[];
  /** The IDs of the `entries` that the pilot imports anyway. */
  includedIds: Set<string>;
  onChange: (includedIds: Set<string>) => void;
}

export function LikelyDuplicatesSection({
  entries,
  includedIds,
  onChange,
}: LikelyDuplicatesSectionProps): ReactNode {
  const includesAll = entries.every(({ id }) => includedIds.has(id));

  function toggleEntry(id: string): void {
    const nextIds = new Set(includedIds);
    if (!nextIds.delete(id)) nextIds.add(id);
    onChange(nextIds);
  }

  return (
    <PagedSection
      title="Likely duplicates"
      items={entries}
      renderItem={(entry) => (
        <LogRow key={entry.id} entry={entry}>
          <View style={styles.action}>
            <Chip
              role="checkbox"
              label="Add anyway"
              isSelected={includedIds.has(entry.id)}
              onPress={() => toggleEntry(entry.id)}
            />
          </View>
        </LogRow>
      )}
    >
      <ListRow
        title="Already logged?"
        subtitle="Your logbook has an entry with the same date, drone, location and flight time."
      >
        {entries.length > 1 && (
          <View style={styles.action}>
            <Button
              label={includesAll ? 'Add none' : 'Add all'}
              variant="secondary"
              onPress={() => onChange(new Set(includesAll ? [] : entries.map(({ id }) => id)))}
            />
          </View>
        )}
      </ListRow>
    </PagedSection>
  );
}

const styles = StyleSheet.create({
  action: { flexDirection: 'row', marginTop: SPACING.xs },
});
