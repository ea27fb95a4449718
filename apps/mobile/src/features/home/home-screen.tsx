import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactNode } from 'react';
import { useUserSession } from '../../session/user-session';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { FlightTimerCard } from '../flight-timer/flight-timer-card';
import { useLogbookTotals } from '../logbook/logbook-queries';
import { TotalsBar } from '../logbook/totals-bar';
import { useProfile } from '../profile/profile-context';
import { SyncBanner } from '../sync/sync-banner';
import { WeatherCard } from '../weather/weather-card';
import { RecentFlightsSection } from './recent-flights-section';
import { UnfinishedWorkSection } from './unfinished-work-section';

export function HomeScreen(): ReactNode {
  const { syncScheduler, queryClient } = useUserSession();
  const profile = useProfile();
  const totals = useLogbookTotals({}).data;
  return (
    <Screen
      title={profile.displayName}
      topBar={<TotalsBar totals={totals} />}
      onRefresh={() =>
        Promise.all([syncScheduler.requestSync(), queryClient.refetchQueries({ type: 'active' })])
      }
      footer={
        <Button
          label="Start checklist"
          icon={ClipboardCheck}
          onPress={() => router.navigate('/checklist')}
        />
      }
    >
      <SyncBanner />
      <UnfinishedWorkSection />
      <WeatherCard />
      <FlightTimerCard />
      <RecentFlightsSection />
    </Screen>
  );
}
