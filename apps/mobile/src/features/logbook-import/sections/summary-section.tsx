import { formatCount } from '@drone-pilot/domain/values/text';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../../ui/layout/list-row';
import { Notice } from '../../../ui/status/notice';
import { Section } from '../../../ui/layout/section';
import { Text } from '../../../ui/text';
import type { ImportPreview } from '../use-import-preview';

interface CountRowProps {
  title: string;
  count: number;
  /** Shown only if `count` is above 0. */
  hint?: string;
}

function CountRow({ title, count, hint }: CountRowProps): ReactNode {
  const countText = count.toLocaleString('en-US');
  const subtitle = count > 0 ? hint : undefined;
  return (
    <View
      accessible
      role="group"
      aria-label={`${title}: ${countText}`}
      accessibilityHint={subtitle}
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        trailing={<Text variant="figure">{countText}</Text>}
      />
    </View>
  );
}

/** The row counts, or the reason why the rows are not converted yet. */
export function SummarySection({ preview }: { preview: ImportPreview }): ReactNode {
  const { isComplete, table, errors, entries, newEntries, likelyDuplicates } = preview;
  if (!isComplete) {
    return errors.map(({ rowNumber, message }) => (
      <Notice
        key={message}
        tone={table ? 'warning' : 'danger'}
        message={rowNumber === null ? message : `Row ${rowNumber}: ${message}`}
      />
    ));
  }
  const linkedCountText = formatCount(preview.linkedEntryCount, 'entry is', 'entries are');
  return (
    <Section title="Summary">
      <CountRow
        title="New entries"
        count={newEntries.length}
        hint={preview.linkedEntryCount > 0 ? `${linkedCountText} linked to your fleet.` : undefined}
      />
      <CountRow
        title="Duplicates"
        count={entries.length - newEntries.length - likelyDuplicates.length}
        hint="Already in your logbook, so not added again."
      />
      {likelyDuplicates.length > 0 && (
        <CountRow
          title="Likely duplicates"
          count={likelyDuplicates.length}
          hint="Left out unless you add them below."
        />
      )}
      {preview.filledRowCount > 0 && (
        <CountRow
          title="Rows filled down"
          count={preview.filledRowCount}
          hint="A missing date or a ditto mark takes the value of the row above."
        />
      )}
      {preview.unreadableCells.length > 0 && (
        <CountRow
          title="Cells kept as notes"
          count={preview.unreadableCells.length}
          hint="Their flights are imported. The cells are listed below."
        />
      )}
      <CountRow
        title="Rows with problems"
        count={preview.invalidRowCount}
        hint="Left out. Fix them in the file and import it again, or change a column under Match columns."
      />
    </Section>
  );
}
