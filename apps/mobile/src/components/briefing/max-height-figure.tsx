import type { Briefing } from '@drone-pilot/domain/briefing/briefing';
import { getSiteStatus, type SiteFindings } from '@drone-pilot/domain/briefing/site-status';
import type { ReactNode } from 'react';
import { FigureNote, FigureStatus, FigureValue, SiteFigure } from './site-figure';

export function MaxHeightFigure({
  briefing,
}: {
  briefing: SiteFindings & Pick<Briefing, 'altitudeLimit'>;
}): ReactNode {
  const { limitFt, reason, isUncertain } = briefing.altitudeLimit;
  const { airspaceStatus } = getSiteStatus(briefing);
  const needsAuthorization =
    airspaceStatus === 'authorizationRequired' || airspaceStatus === 'restricted';
  return (
    <SiteFigure label="Max height">
      <FigureValue quantities={[[limitFt, 'ft AGL']]} color={limitFt === 0 ? 'danger' : 'text'} />
      {isUncertain && <FigureStatus tone="neutral" text="May be lower" />}
      {needsAuthorization && limitFt > 0 && <FigureStatus tone="warning" text="If authorized" />}
      <FigureNote text={`Set by: ${reason}`} />
    </SiteFigure>
  );
}
