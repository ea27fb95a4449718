import { isAuthorizationApplied } from '@drone-pilot/domain/briefing/authorization';
import { parseWindow } from '@drone-pilot/domain/briefing/flight-window';
import { formatSiteTime } from '@drone-pilot/domain/values/site-time';
import type { ReactNode } from 'react';
import { useRecord } from '../../session/local-queries';
import { Notice } from '../../ui/status/notice';
import { useCurrentTime } from '../../ui/use-current-time';

/** The run's stored status is that of its completion, so this checks the window against the clock. */
export function TimerAuthorization({ runId }: { runId: string | null }): ReactNode {
  const run = useRecord('run', runId).data;
  const currentTime = useCurrentTime();
  if (!run?.authorization || !isAuthorizationApplied(run.briefing)) return null;

  const { heightFt, window, position } = run.authorization;
  const { startTime, endTime } = parseWindow(window);
  const startText = formatSiteTime(startTime, position, currentTime);
  const endText = formatSiteTime(endTime, position, currentTime);
  if (currentTime < startTime) {
    return <Notice tone="warning" message={`Wait: your authorization starts at ${startText}.`} />;
  }
  if (currentTime > endTime) {
    return <Notice tone="danger" message={`Your authorization ended at ${endText}.`} />;
  }
  return <Notice tone="accent" message={`Your ${heightFt} ft authorization ends at ${endText}.`} />;
}
