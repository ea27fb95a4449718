import type { Position } from '@drone-pilot/domain/values/position';
import type { ReactNode } from 'react';
import { firstBy } from 'remeda';
import { useIsOnline } from '../../api/connectivity';
import { useUserSession } from '../../session/user-session';
import { Section } from '../../ui/layout/section';
import { SectionBlock } from '../../ui/layout/section-block';
import { SampleDataNotice } from '../../ui/status/sample-data-notice';
import { Text } from '../../ui/text';
import { getCachedReports } from '../location/use-area-report';
import { useCurrentSite } from '../location/use-current-site';
import { CurrentConditions } from './current-conditions';
import { ForecastStrip } from './forecast-strip';
import { useWeather, WEATHER_PATH } from './use-weather';

function useLastReportPosition(): Position | null {
  const reports = getCachedReports(useUserSession().queryClient, WEATHER_PATH);
  return firstBy(reports, [({ fetchedAt }) => fetchedAt, 'desc'])?.center ?? null;
}

export function WeatherCard(): ReactNode {
  const { site, weatherSite, manualSite, isLoading } = useCurrentSite();
  const isOnline = useIsOnline();
  const lastReportPosition = useLastReportPosition();
  // Offline, a pilot without a position cannot search either, so the last report is the best left.
  const position = weatherSite?.position ?? (isOnline || isLoading ? null : lastReportPosition);
  const weather = useWeather(position);
  const { report } = weather;
  if (!position) return null;
  return (
    <Section title="Weather" detail={report?.observation?.station.id}>
      <SectionBlock>
        {/* With a site, the briefing above has the label. */}
        {!site && report?.source === 'sample' && <SampleDataNotice />}
        {!weatherSite && <Text variant="label">For the last place you checked</Text>}
        <CurrentConditions weather={weather} position={position} chosenPlace={manualSite} />
      </SectionBlock>
      {report && (
        <SectionBlock>
          <ForecastStrip forecast={report.forecast} position={position} />
        </SectionBlock>
      )}
    </Section>
  );
}
