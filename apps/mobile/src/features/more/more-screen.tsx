import { router } from 'expo-router';
import Drone from 'lucide-react-native/icons/drone';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui/layout/list-row';
import { Screen } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';

const DESTINATIONS = [
  { path: '/fleet', icon: Drone, title: 'Fleet', subtitle: 'The drones you own or operate' },
  { path: '/notams', icon: Megaphone, title: 'NOTAMs', subtitle: 'Notices by airport or location' },
  { path: '/company', icon: Users, title: 'Company', subtitle: 'Create or join a team' },
  {
    path: '/settings',
    icon: Settings,
    title: 'Settings',
    subtitle: 'Profile, support and account',
  },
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
