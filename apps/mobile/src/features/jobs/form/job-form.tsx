import {
  convertJobToForm,
  parseJobForm,
  type JobFormValues,
} from '@drone-pilot/domain/jobs/job-form';
import { router } from 'expo-router';
import FileCheck from 'lucide-react-native/icons/file-check';
import { useState, type ReactNode } from 'react';
import { AuthorizationFields } from '../../../components/authorization/authorization-fields';
import { WindowFields } from '../../../components/authorization/window-fields';
import { ChoiceField } from '../../../forms/choice-field';
import { RecordFormScreen } from '../../../forms/record-form-screen';
import { TextField } from '../../../forms/text-field';
import { useRecordForm, type FormDraft } from '../../../forms/use-record-form';
import { useUserSession } from '../../../session/user-session';
import { Button } from '../../../ui/controls/button';
import { Section } from '../../../ui/layout/section';
import { useActiveDrones } from '../../fleet/use-drones';
import { openJob } from '../../job-actions/job-routes';
import { useJobNoun } from '../../job-actions/use-job-noun';
import { DroneAlertNotices } from '../../maintenance/drone-alert-notices';
import { useProfile } from '../../profile/profile-context';
import { JobSiteSection } from './job-site-section';

const WINDOW_LABELS = { date: 'Date', startTime: 'Start', endTime: 'End' };

interface JobFormProps {
  /** Undefined for a new job. */
  jobId: string | undefined;
  draft: FormDraft;
  initialValues: JobFormValues;
}

export function JobForm({ jobId, draft, initialValues }: JobFormProps): ReactNode {
  const noun = useJobNoun();
  const hasClients = useProfile().pilotCategory === 'part107';
  const drones = useActiveDrones().data ?? [];
  const { store } = useUserSession();
  const [recordId] = useState(() => jobId ?? store.generateId());
  const form = useRecordForm({
    recordType: 'job',
    recordId,
    isNewRecord: jobId === undefined,
    draft,
    initialValues,
    convertFields: convertJobToForm,
    parseValues: parseJobForm,
    onCommit() {
      router.back();
      if (!jobId) openJob(recordId);
    },
  });
  const { position, window, authorization } = form.values;
  const authorizationField = form.getFieldProps('authorization');

  return (
    <RecordFormScreen title={`${jobId ? 'Edit' : 'New'} ${noun}`} form={form}>
      <JobSiteSection form={form} />
      <Section title="Time" detail="Optional" isPadded>
        <WindowFields
          labels={WINDOW_LABELS}
          position={position}
          {...form.getFieldProps('window')}
        />
      </Section>
      {position && (
        <Section title="Authorization" detail="Optional" isPadded>
          {authorization ? (
            <AuthorizationFields
              values={authorization}
              sitePosition={position}
              showsErrors={authorizationField.error !== undefined}
              onChange={authorizationField.onChange}
            />
          ) : (
            <Button
              variant="secondary"
              icon={FileCheck}
              label="Add authorization"
              onPress={() =>
                authorizationField.onChange({ reference: '', heightFt: '', window, position })
              }
            />
          )}
        </Section>
      )}
      <Section title="Details" detail="Optional" isPadded>
        {drones.length > 0 && (
          <ChoiceField
            label="Drone"
            options={[
              ...drones.map(({ id, nickname }) => ({ value: id, label: nickname })),
              { value: null, label: 'Decide later' },
            ]}
            {...form.getFieldProps('droneId')}
          />
        )}
        <DroneAlertNotices droneId={form.values.droneId} />
        {(hasClients || initialValues.clientReference !== '') && (
          <TextField
            label="Client reference"
            hint="Goes on the report and the log entry"
            returnKeyType="next"
            {...form.getFieldProps('clientReference')}
          />
        )}
        <TextField
          label="Notes"
          hint="Only you see these"
          multiline
          {...form.getFieldProps('notes')}
        />
      </Section>
    </RecordFormScreen>
  );
}
