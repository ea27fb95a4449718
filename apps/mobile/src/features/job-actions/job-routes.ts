import { router } from 'expo-router';

/** `id` edits a job and `repeatedId` copies one. Without either, the form is blank. */
export type JobFormParams = Partial<Record<'id' | 'repeatedId', string>>;

export function openJob(id: string): void {
  router.push({ pathname: '/jobs/[id]', params: { id } });
}

export function openJobForm(params: JobFormParams): void {
  router.navigate({ pathname: '/job', params });
}
