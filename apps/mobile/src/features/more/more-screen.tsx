import { router } from 'expo-router';
import Drone from 'lucide-react-native/icons/drone';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';

const DESTINATIONS = [
  { path: '/fleet', icon: Drone, title: 'Fleet', subtitle: 'The drones you own or operate' },
];

export function MoreScreen(): ReactNode {
  return (
    <Screen title="More">
      <Section>
        {DESTINATIONS.map(({ path, ...rowProps }) => (
          <ListRow key={path} {...rowProps} onPress={() => router.push(path)} />
        ))}
      </Section>
    </Screen>
  );
}
