import type { IncidentFormValues } from '@drone-pilot/domain/incidents/incident-form';
import { formatDuration } from '@drone-pilot/domain/values/duration';
import { joinDetails } from '@drone-pilot/domain/values/text';
import { listLogPage } from '@drone-pilot/local-store/repositories/log-repository';
import type { ReactNode } from 'react';
import { pick, uniqueBy } from 'remeda';
import { ChoiceField } from '../../forms/choice-field';
import type { ValidatedForm } from '../../forms/use-validated-form';
import { PAGE_SIZE, useLocalQuery, useRecord } from '../../session/local-queries';

/** Links a flight of the incident's date, which the pilot may have logged only afterward. */
export function EntryField({ form }: { form: ValidatedForm<IncidentFormValues> }): ReactNode {
  const { date, logId } = form.values;
  const linkedEntry = useRecord('log', logId).data;
  const { data: dayEntries = [] } = useLocalQuery(['log'], ['day-entries', date], (store) =>
    listLogPage(store, {
      filter: { startDate: date, endDate: date },
      isSimulator: false,
      limit: PAGE_SIZE,
    }),
  );
  const entries = uniqueBy(dayEntries.concat(linkedEntry ?? []), ({ id }) => id);
  if (entries.length === 0) return null;

  function selectEntry(selectedId: string | null): void {
    const entry = entries.find(({ id }) => id === selectedId);
    form.updateValues({
      logId: selectedId,
      ...(entry?.droneModel && pick(entry, ['droneId', 'droneModel', 'registration'])),
    });
  }

  const options = entries.map(({ id, locationName, droneModel, totalMinutes }) => ({
    value: id,
    label: joinDetails([locationName, droneModel, formatDuration(totalMinutes)]),
  }));
  return (
    <ChoiceField
      label="Log entry"
      options={[...options, { value: null, label: 'No entry' }]}
      value={logId}
      onChange={selectEntry}
    />
  );
}
