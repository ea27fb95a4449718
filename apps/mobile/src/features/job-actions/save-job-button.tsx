import { JOB_DEFAULTS, type JobFields } from '@drone-pilot/domain/jobs/job';
import { saveRecord } from '@drone-pilot/local-store/records/record-repository';
import { useIsFocused } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ComponentProps, ReactNode } from 'react';
import { useLocalMutation } from '../../session/local-queries';
import { Button } from '../../ui/controls/button';
import { openJob } from './job-routes';
import { useJobNoun } from './use-job-noun';

interface SaveJobButtonProps extends Pick<ComponentProps<typeof Button>, 'style'> {
  fields: Pick<JobFields, 'position'> & Partial<JobFields>;
}

/** Saves `fields` as a new job and opens it. */
export function SaveJobButton({ fields, style }: SaveJobButtonProps): ReactNode {
  const noun = useJobNoun();
  // The button stays on screen while the job opens, where a double tap would save a second one.
  const isFocused = useIsFocused();
  const saving = useLocalMutation(`Couldn't save the ${noun}`, async (store) => {
    const id = store.generateId();
    await saveRecord(store, 'job', id, { ...JOB_DEFAULTS, ...fields });
    openJob(id);
  });
  return (
    <Button
      variant="secondary"
      icon={CalendarPlus}
      label="Save"
      accessibilityLabel={`Save as ${noun}`}
      isDisabled={!isFocused}
      isBusy={saving.isPending}
      onPress={saving.mutate}
      style={style}
    />
  );
}
