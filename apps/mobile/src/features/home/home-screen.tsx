import type { ReactNode } from 'react';
import { useAppServices } from '../../app-services';
import { useUserSession } from '../../session/user-session';
import { DeferredContent } from '../../ui/deferred-content';
import { Screen } from '../../ui/layout/screen';
import { BriefingCard } from '../briefing/briefing-card';
import { useBriefingRefresh } from '../briefing/use-briefing-refresh';
import { FlightTimerCard } from '../flight-timer/flight-timer-card';
import { NextJobsSection } from '../jobs/next-jobs-section';
import { useCurrentSite } from '../location/use-current-site';
import { useSiteName } from '../search/use-site-name';
import { FirstDownloadProgress } from '../sync/sync-banner';
import { SiteChooser } from '../weather/site-chooser';
import { WeatherCard } from '../weather/weather-card';
import { AttentionSection } from './attention-section';
import { NextStepsSection } from './next-steps-section';
import { RecentFlightsSection } from './recent-flights-section';
import { StartChecklistButton } from './start-checklist-button';
import { TotalsCard } from './totals-card';

export function HomeScreen(): ReactNode {
  const { HomeHeader } = useAppServices();
  const { syncScheduler } = useUserSession();
  const refreshBriefing = useBriefingRefresh();
  const { site, weatherSite } = useCurrentSite();
  const siteName = useSiteName(weatherSite?.position ?? null, weatherSite?.name);
  return (
    <Screen
      title={siteName ?? (site?.origin === 'device' ? 'Your position' : 'Home')}
      onRefresh={() => Promise.all([syncScheduler.requestSync(), refreshBriefing()])}
      footer={<StartChecklistButton position={site?.position ?? null} />}
    >
      {HomeHeader && <HomeHeader />}
      <SiteChooser />
      {site && <BriefingCard site={site} />}
      <DeferredContent>
        <AttentionSection />
        <NextJobsSection />
        <NextStepsSection />
        <FlightTimerCard />
        <WeatherCard />
        <FirstDownloadProgress />
        <TotalsCard />
        <RecentFlightsSection />
      </DeferredContent>
    </Screen>
  );
}
