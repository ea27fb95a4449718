import {
  convertJobToForm,
  createRepeatedJobForm,
  EMPTY_JOB_FORM,
} from '@drone-pilot/domain/jobs/job-form';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RecordFormLoader } from '../../../forms/record-form-loader';
import type { JobFormParams } from '../../job-actions/job-routes';
import { JobForm } from './job-form';

export function JobFormScreen(): ReactNode {
  const { id, repeatedId } = useLocalSearchParams<JobFormParams>();
  const convertJob = id ? convertJobToForm : createRepeatedJobForm;
  const draftKey = repeatedId ? `job-repeat:${repeatedId}` : `job:${id ?? 'new'}`;
  return (
    <RecordFormLoader recordType="job" recordId={id ?? repeatedId} draftKey={draftKey}>
      {(job, draft) => (
        <JobForm jobId={id} draft={draft} initialValues={job ? convertJob(job) : EMPTY_JOB_FORM} />
      )}
    </RecordFormLoader>
  );
}
