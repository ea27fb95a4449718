import { EARLIER_METAR_LABEL } from '@drone-pilot/domain/checklists/run-transitions';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactNode } from 'react';
import { SectionBlock } from '../../../../ui/layout/section-block';
import { Notice } from '../../../../ui/status/notice';
import { SampleDataNotice } from '../../../../ui/status/sample-data-notice';
import { CurrentConditions } from '../../../weather/current-conditions';
import { SiteChooser } from '../../../weather/site-chooser';
import { useWeather } from '../../../weather/use-weather';
import { useRunState } from '../state/run-context';

function AttachmentNotice({ isStale }: { isStale: boolean }): ReactNode {
  const attachedMetar = useRunState(({ run }) => run.metarSnapshot);
  const hasSiteMetar = useRunState(({ site }) => site.metarSnapshot !== null);
  if (attachedMetar === null) {
    return <Notice tone="warning" message="No METAR is attached to this checklist." />;
  }
  if (!hasSiteMetar) {
    return (
      <Notice
        tone="warning"
        icon={Paperclip}
        message={`${EARLIER_METAR_LABEL}:\n${attachedMetar}`}
      />
    );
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

export function RunWeather(): ReactNode {
  const position = useRunState(({ site }) => site.weatherPosition);
  const weather = useWeather(position);
  return (
    <>
      <SiteChooser isInSection />
      <SectionBlock>
        <AttachmentNotice isStale={weather.isStale} />
        {weather.report?.source === 'sample' && <SampleDataNotice />}
        {position && <CurrentConditions weather={weather} position={position} />}
      </SectionBlock>
    </>
  );
}
