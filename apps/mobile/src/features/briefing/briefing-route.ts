import type { Briefing } from '@drone-pilot/domain/briefing/briefing';
import { router } from 'expo-router';

/** Opens the full briefing for the site of `briefing`. With `runId`, it uses that run's drone. */
export function openBriefing({ position, manualSiteName }: Briefing, runId?: string): void {
  router.push({ pathname: '/briefing', params: { ...position, manualSiteName, runId } });
}
