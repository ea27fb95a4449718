import type { ChecklistRun } from '@drone-pilot/domain/checklists/checklist-run';
import type { Position } from '@drone-pilot/domain/values/position';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactNode } from 'react';
import { Notice } from '../../../ui/status/notice';
import { SectionBlock } from '../../../ui/layout/section-block';
import { CurrentConditions } from '../../weather/current-conditions';
import { SiteChooser } from '../../weather/site-chooser';
import type { WeatherState } from '../../weather/use-weather';

interface AttachmentNoticeProps {
  run: ChecklistRun;
  /** The snapshot of the METAR on screen. */
  snapshot: string | null;
  isStale: boolean;
}

function AttachmentNotice({ run, snapshot, isStale }: AttachmentNoticeProps): ReactNode {
  if (snapshot === null && run.metarSnapshot === null) {
    return <Notice tone="warning" message="No METAR is attached to this checklist." />;
  }
  if (snapshot === null) {
    const message = `Attached earlier and may be stale:\n${run.metarSnapshot}`;
    return <Notice tone="warning" icon={Paperclip} message={message} />;
  }
  return isStale ? (
    <Notice
      tone="warning"
      icon={Paperclip}
      message="The attached METAR is stale. Check the conditions yourself."
    />
  ) : (
    <Notice tone="neutral" icon={Paperclip} message="This METAR is attached to the checklist." />
  );
}

interface RunWeatherProps {
  run: ChecklistRun;
  position: Position | null;
  weather: WeatherState;
  /** The snapshot of the METAR in `weather`. */
  snapshot: string | null;
}

export function RunWeather({ run, position, weather, snapshot }: RunWeatherProps): ReactNode {
  return (
    <>
      <SiteChooser />
      <SectionBlock>
        {position && <CurrentConditions weather={weather} position={position} />}
        <AttachmentNotice run={run} snapshot={snapshot} isStale={weather.isStale} />
      </SectionBlock>
    </>
  );
}
