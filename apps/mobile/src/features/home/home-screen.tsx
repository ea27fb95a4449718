import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactNode } from 'react';
import { useUserSession } from '../../session/user-session';
import { Button } from '../../ui/controls/button';
import { Screen } from '../../ui/layout/screen';
import { BriefingCard } from '../briefing/briefing-card';
import { useBriefingRefresh } from '../briefing/use-briefing-refresh';
import { FlightTimerCard } from '../flight-timer/flight-timer-card';
import { NextJobsSection } from '../jobs/next-jobs-section';
import { useLogbookTotals } from '../logbook/logbook-queries';
import { TotalsBar } from '../../components/logbook/totals-bar';
import { useProfile } from '../profile/profile-context';
import { FirstDownloadProgress } from '../sync/sync-banner';
import { WeatherCard } from '../weather/weather-card';
import { AttentionSection } from './attention-section';
import { RecentFlightsSection } from './recent-flights-section';

export function HomeScreen(): ReactNode {
  const { syncScheduler } = useUserSession();
  const refreshBriefing = useBriefingRefresh();
  const profile = useProfile();
  const totals = useLogbookTotals({}).data;
  return (
    <Screen
      title={profile.displayName}
      topBar={<TotalsBar totals={totals} />}
      onRefresh={() => Promise.all([syncScheduler.requestSync(), refreshBriefing()])}
      footer={
        <Button
          label="Start checklist"
          icon={ClipboardCheck}
          onPress={() => router.navigate('/checklist')}
        />
      }
    >
      <BriefingCard />
      <NextJobsSection />
      <AttentionSection />
      <FirstDownloadProgress />
      <FlightTimerCard />
      <WeatherCard />
      <RecentFlightsSection />
    </Screen>
  );
}
