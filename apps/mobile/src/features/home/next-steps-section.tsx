import { router } from 'expo-router';
import Drone from 'lucide-react-native/icons/drone';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { Button } from '../../ui/controls/button';
import { ListRow } from '../../ui/layout/list-row';
import { Section } from '../../ui/layout/section';
import { useDrones } from '../fleet/use-drones';
import { useLogbookTotals } from '../logbook/logbook-queries';
import { useNextStepsOffer } from '../profile/use-next-steps-offer';

function NextSteps({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const totals = useLogbookTotals({}).data;
  const needsDrone = useDrones().data?.length === 0;
  const needsLogbook = totals?.flightMinutes === 0 && totals.simulatorMinutes === 0;
  if (!needsDrone && !needsLogbook) return null;
  return (
    <Section title="Next steps">
      {needsDrone && (
        <ListRow
          icon={Drone}
          title="Add your drone"
          subtitle="To check the wind against its limit"
          onPress={() => router.push('/drone')}
        />
      )}
      {needsLogbook && (
        <ListRow
          icon={FileUp}
          title="Import your logbook"
          subtitle="From a spreadsheet or another app"
          onPress={() => router.push('/import')}
        />
      )}
      <Button variant="plain" label="Hide next steps" onPress={onDismiss} />
    </Section>
  );
}

/** A new account sees each step until it is done, or until the pilot hides them. */
export function NextStepsSection(): ReactNode {
  const [isOffered, setIsOffered] = useNextStepsOffer();
  return isOffered && <NextSteps onDismiss={() => setIsOffered(false)} />;
}
