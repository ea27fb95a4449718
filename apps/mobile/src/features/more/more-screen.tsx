import type { CompanyStatus } from '@drone-pilot/domain/company/company-protocol';
import { router } from 'expo-router';
import Battery from 'lucide-react-native/icons/battery';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Drone from 'lucide-react-native/icons/drone';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Settings from 'lucide-react-native/icons/settings';
import Siren from 'lucide-react-native/icons/siren';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { capitalize } from 'remeda';
import { ListRow } from '../../ui/layout/list-row';
import { Screen } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';
import { useCompanyStatus } from '../company/company-status';
import { useJobNoun } from '../job-actions/use-job-noun';

function describeCompanyStatus({
  activeCompany,
  checkout,
  requestedCompanies,
}: CompanyStatus): string {
  if (activeCompany)
    return `${activeCompany.isOwner ? 'Owner' : 'Member'} of ${activeCompany.name}`;
  if (checkout) return `Finish setting up ${checkout.companyName}`;
  return requestedCompanies.length > 0
    ? 'Your request to join is pending'
    : 'Create or join a team';
}

export function MoreScreen(): ReactNode {
  const companyStatus = useCompanyStatus().data;
  const jobNoun = useJobNoun();
  const destinations = [
    {
      path: '/jobs',
      icon: CalendarDays,
      title: `${capitalize(jobNoun)}s`,
      subtitle: 'Sites and times, ready for no signal',
    },
    { path: '/fleet', icon: Drone, title: 'Fleet', subtitle: 'The drones you own or operate' },
    {
      path: '/batteries',
      icon: Battery,
      title: 'Batteries',
      subtitle: 'Flights and time on each one',
    },
    {
      path: '/incidents',
      icon: Siren,
      title: 'Incidents',
      subtitle: 'Private records and FAA report dates',
    },
    {
      path: '/notams',
      icon: Megaphone,
      title: 'NOTAMs',
      subtitle: 'Notices by airport or location',
    },
    {
      path: '/company',
      icon: Users,
      title: 'Company',
      subtitle: companyStatus && describeCompanyStatus(companyStatus),
    },
    {
      path: '/settings',
      icon: Settings,
      title: 'Settings',
      subtitle: 'Profile, support and account',
    },
  ];
  return (
    <Screen title="More">
      <Section>
        {destinations.map(({ path, ...rowProps }) => (
          <ListRow key={path} {...rowProps} onPress={() => router.push(path)} />
        ))}
      </Section>
    </Screen>
  );
}
