import { isDeepEqual, unique } from 'remeda';
import { z } from 'zod';
import { FINDING_LEVELS, type Finding, type FindingLevel } from '../briefing/briefing';
import { jobFieldsSchema, type JobFields } from './job';

/** What stood against a job when the pilot last viewed it. */
export const jobBaselineSchema = jobFieldsSchema.pick({ position: true, window: true }).extend({
  concerns: z.array(z.object({ key: z.string(), level: z.enum(FINDING_LEVELS) })),
});
export type JobBaseline = z.infer<typeof jobBaselineSchema>;

/** Data that only ages is shown as unknown, and makes nothing worse. */
const CONCERN_LEVELS: FindingLevel[] = ['restricted', 'actionNeeded', 'caution'];
const CONCERN_TOPICS: Finding['topic'][] = ['airspace', 'weather', 'visibility'];

function isConcern({ topic, level }: Finding): boolean {
  return CONCERN_TOPICS.includes(topic) && CONCERN_LEVELS.includes(level);
}

/** Weather is keyed by topic, since its titles change when the METAR replaces the forecast. */
function getConcernKey({ topic, tfrId, notam, title }: Finding): string {
  return topic === 'airspace' ? (tfrId ?? notam?.id ?? title) : topic;
}

export function createJobBaseline(job: JobFields, findings: Finding[]): JobBaseline {
  const concerns = findings
    .filter(isConcern)
    .map((finding) => ({ key: getConcernKey(finding), level: finding.level }));
  return { position: job.position, window: job.window, concerns };
}

/** A baseline says nothing about another site or time. */
export function isBaselineOfJob(baseline: JobBaseline, job: JobFields): boolean {
  return isDeepEqual([baseline.position, baseline.window], [job.position, job.window]);
}

/** Returns the `findings` that are new or more severe than in `baseline`. */
function listWorsenedFindings(baseline: JobBaseline, findings: Finding[]): Finding[] {
  function isInBaseline(finding: Finding): boolean {
    return baseline.concerns.some(
      ({ key, level }) =>
        key === getConcernKey(finding) &&
        FINDING_LEVELS.indexOf(level) <= FINDING_LEVELS.indexOf(finding.level),
    );
  }
  return findings.filter((finding) => isConcern(finding) && !isInBaseline(finding));
}

/** Returns null if nothing is worse than in `baseline`. */
export function describeWorsening(baseline: JobBaseline, findings: Finding[]): string | null {
  const titles = listWorsenedFindings(baseline, findings).map(({ title }) => title);
  return titles.length > 0 ? `Worse since you last looked: ${unique(titles).join(', ')}` : null;
}
