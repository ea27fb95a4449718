import type { FieldsByRecordType, RecordType } from '@drone-pilot/domain/sync/record-types';
import { formatLocalTimestamp } from '@drone-pilot/domain/values/time';
import {
  listEarlierVersions,
  type LocalEarlierVersion,
} from '@drone-pilot/local-store/records/earlier-version-repository';
import type { ReactNode } from 'react';
import { confirmAction } from '../platform/dialogs';
import { useLocalQuery, useRecord } from '../session/local-queries';
import { Button } from '../ui/controls/button';
import { ListRow } from '../ui/layout/list-row';
import { PagedRows } from '../ui/layout/paged-rows';
import { Notice } from '../ui/status/notice';
import { Section } from '../ui/layout/section';
import { Text } from '../ui/text';
import type { ValidatedForm } from './use-validated-form';

const INITIAL_ROW_COUNT = 3;

const RESTORE_CONFIRMATION = {
  title: 'Restore this version?',
  message:
    "The entry as it's saved now stays in Earlier versions. Anything you typed and didn't save is replaced.",
  confirmLabel: 'Restore',
};

interface EarlierVersionsSectionProps<Type extends RecordType, Values> {
  /** A type that is declared with `keepsEarlierVersions`. */
  recordType: Type;
  entryId: string;
  form: ValidatedForm<Values>;
  convertFields: (fields: FieldsByRecordType[Type]) => Values;
  /** Returns one line for each field of `version` that differs from `entry`. */
  describeDifferences: (
    version: FieldsByRecordType[Type],
    entry: FieldsByRecordType[Type],
  ) => string[];
}

/** Lists the versions that differ from the saved entry. Restoring one saves it through `form`. */
export function EarlierVersionsSection<Type extends RecordType, Values>({
  recordType,
  entryId,
  form,
  convertFields,
  describeDifferences,
}: EarlierVersionsSectionProps<Type, Values>): ReactNode {
  const entry = useRecord(recordType, entryId).data;
  const versionsQuery = useLocalQuery(
    [recordType],
    ['earlier-versions', recordType, entryId],
    (store) => listEarlierVersions(store, recordType, entryId),
  );

  async function restoreVersion({ fields }: LocalEarlierVersion<Type>): Promise<void> {
    if (!(await confirmAction(RESTORE_CONFIRMATION))) return;
    const values = convertFields(fields);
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
    .map((version) => ({ ...version, differences: describeDifferences(version.fields, entry) }))
    .filter((version) => version.differences.length > 0);
  if (versions.length === 0) return null;

  return (
    <Section title="Earlier versions" detail={String(versions.length)}>
      <PagedRows
        items={versions}
        initialRowCount={INITIAL_ROW_COUNT}
        renderItem={(version) => (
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
        )}
      />
    </Section>
  );
}
