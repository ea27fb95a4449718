import { convertFlightLogToForm } from '@drone-pilot/domain/logbook/flight-log-form';
import { describeLogDifferences } from '@drone-pilot/domain/logbook/log-differences';
import { formatLocalTimestamp } from '@drone-pilot/domain/values/time';
import {
  listEarlierVersions,
  type LocalEarlierVersion,
} from '@drone-pilot/local-store/records/earlier-version-repository';
import { useState, type ReactNode } from 'react';
import { confirmAction } from '../../platform/dialogs';
import { useLocalQuery, useRecord } from '../../session/local-queries';
import { Button } from '../../ui/controls/button';
import { ListRow } from '../../ui/layout/list-row';
import { Notice } from '../../ui/status/notice';
import { Section } from '../../ui/layout/section';
import { Text } from '../../ui/text';
import type { LogSectionProps } from './log-section-props';

const PAGE_SIZE = 3;

const RESTORE_CONFIRMATION = {
  title: 'Restore this version?',
  message:
    "The entry as it's saved now stays in Earlier versions. Anything you typed and didn't save is replaced.",
  confirmLabel: 'Restore',
};

/** Lists the versions that differ from the saved entry. Restoring one saves it through `form`. */
export function EarlierVersionsSection({
  entryId,
  form,
}: LogSectionProps & { entryId: string }): ReactNode {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const entry = useRecord('log', entryId).data;
  const versionsQuery = useLocalQuery(['log'], ['earlier-versions', entryId], (store) =>
    listEarlierVersions(store, 'log', entryId),
  );

  async function restoreVersion({ fields }: LocalEarlierVersion<'log'>): Promise<void> {
    if (!(await confirmAction(RESTORE_CONFIRMATION))) return;
    const values = convertFlightLogToForm(fields);
    form.updateValues(values);
    // As overrides, the values also replace what sync has changed since the form opened.
    form.submitWithOverrides(values);
  }

  if (versionsQuery.isError) {
    const action = { label: 'Try again', onPress: (): void => void versionsQuery.refetch() };
    return <Notice tone="warning" message="Couldn't load earlier versions." action={action} />;
  }
  if (!entry || !versionsQuery.data) return null;
  const versions = versionsQuery.data
    .map((version) => ({ ...version, differences: describeLogDifferences(version.fields, entry) }))
    .filter((version) => version.differences.length > 0);
  if (versions.length === 0) return null;

  return (
    <Section title="Earlier versions" detail={String(versions.length)}>
      {versions.slice(0, visibleCount).map((version) => (
        <ListRow
          key={version.changeId}
          title={formatLocalTimestamp(version.updatedAt)}
          trailing={
            <Button
              variant="secondary"
              label="Restore"
              accessibilityLabel={`Restore the version of ${formatLocalTimestamp(version.updatedAt)}`}
              onPress={() => void restoreVersion(version)}
            />
          }
        >
          {version.differences.map((difference) => (
            <Text key={difference} selectable variant="caption" color="textMuted">
              {difference}
            </Text>
          ))}
        </ListRow>
      ))}
      {versions.length > visibleCount && (
        <Button
          variant="plain"
          label="Show older versions"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
