import { getJobTitle } from '@drone-pilot/domain/jobs/job';
import { createCoordinatesPlace } from '@drone-pilot/domain/search/coordinates';
import { MAX_SEARCH_RESULT_COUNT, type Place } from '@drone-pilot/domain/search/place';
import { joinDetails } from '@drone-pilot/domain/values/text';
import { searchJobs } from '@drone-pilot/local-store/jobs/job-repository';
import { useLocalQuery } from '../../session/local-queries';
import { useJobNoun } from '../job-actions/use-job-noun';

/** Returns the sites of the jobs that match `text`, from the device. Empty `text` matches none. */
export function useJobPlaces(text: string): Place[] {
  const noun = useJobNoun();
  const { data: jobs = [] } = useLocalQuery(
    ['job'],
    ['job-search', text],
    async (store) => (text ? searchJobs(store, text, MAX_SEARCH_RESULT_COUNT) : []),
    { keepsPreviousData: true },
  );
  return jobs.map((job) => ({
    ...createCoordinatesPlace(job.position),
    name: getJobTitle(job),
    detail: joinDetails([`Your ${noun}`, job.name && job.address]),
  }));
}
