import type { Briefing } from '@drone-pilot/domain/briefing/briefing';
import type { ReactNode } from 'react';
import { Notice } from '../../ui/status/notice';

/** Names what stops a flight in the briefed window, apart from the airspace of the site status. */
export function WindowWarnings({ briefing }: { briefing: Briefing }): ReactNode {
  if (!briefing.window) return null;
  return briefing.findings
    .filter(({ topic, level }) => topic !== 'airspace' && level === 'actionNeeded')
    .map(({ title, detail }) => (
      <Notice key={title} tone="warning" message={`${title}: ${detail}`} />
    ));
}
