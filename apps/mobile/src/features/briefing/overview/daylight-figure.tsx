import {
  findNextSunset,
  isCivilTwilight,
  isSunUp,
} from '@drone-pilot/domain/briefing/daylight-rule';
import type { Position } from '@drone-pilot/domain/values/position';
import { formatSiteTime } from '@drone-pilot/domain/values/site-time';
import { MINUTE_MS } from '@drone-pilot/domain/values/time';
import type { ReactNode } from 'react';
import {
  FigureNote,
  FigureStatus,
  FigureValue,
  SiteFigure,
} from '../../../components/briefing/site-figure';
import { Text } from '../../../ui/text';
import { useCurrentTime } from '../../../ui/use-current-time';
import { useProfile } from '../../profile/profile-context';

export function DaylightFigure({ position }: { position: Position }): ReactNode {
  const currentMs = useCurrentTime().getTime();
  const { pilotCategory } = useProfile();
  if (!isSunUp(currentMs, position)) {
    return (
      <SiteFigure label="Daylight">
        <Text variant="largeFigure">
          {isCivilTwilight(currentMs, position) ? 'Twilight' : 'Night'}
        </Text>
        <FigureStatus tone="warning" text="Lights needed" />
        {pilotCategory === 'part107' && <FigureNote text="Anti-collision, 3 SM" />}
      </SiteFigure>
    );
  }

  const sunset = findNextSunset(currentMs, position);
  if (!sunset) {
    return (
      <SiteFigure label="Daylight left">
        <Text variant="largeFigure">All day</Text>
      </SiteFigure>
    );
  }

  const remainingMinutes = Math.max(0, Math.floor((sunset.getTime() - currentMs) / MINUTE_MS));
  const hours = Math.floor(remainingMinutes / 60);
  const minutes = remainingMinutes % 60;
  return (
    <SiteFigure label="Daylight left">
      <FigureValue
        quantities={
          hours > 0
            ? [
                [hours, 'h'],
                [minutes, 'min'],
              ]
            : [[minutes, 'min']]
        }
      />
      <FigureNote text={`Sunset ${formatSiteTime(sunset, position)}`} />
    </SiteFigure>
  );
}
