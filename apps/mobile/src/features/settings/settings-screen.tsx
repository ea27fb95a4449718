import { PILOT_CATEGORY_LABELS } from '@drone-pilot/domain/profile/profile';
import { formatCalendarDate } from '@drone-pilot/domain/values/time';
import { router } from 'expo-router';
import Database from 'lucide-react-native/icons/database';
import Download from 'lucide-react-native/icons/download';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserPen from 'lucide-react-native/icons/user-pen';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useAppServices } from '../../app-services';
import { openPrivacyPolicy } from '../../platform/links';
import { DetailRow } from '../../ui/layout/detail-row';
import { ListRow } from '../../ui/layout/list-row';
import { Screen } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';
import { SignOutRow } from '../auth/sign-out-row';
import { useProfile } from '../profile/profile-context';
import { useLastSyncTime } from '../sync/use-sync-state';
import { useDataExport } from './use-data-export';

export function SettingsScreen(): ReactNode {
  const { displayName, pilotCategory, certificateNumber, trainingDate } = useProfile();
  const lastSyncTime = useLastSyncTime();
  const { apiUrl } = useAppServices();
  const dataExport = useDataExport();
  return (
    <Screen title="Settings">
      <Section title="Profile">
        <DetailRow label="Name" value={displayName} />
        <DetailRow label="Category" value={PILOT_CATEGORY_LABELS[pilotCategory]} />
        <DetailRow label="Certificate" value={certificateNumber} />
        <DetailRow label="Last training" value={trainingDate && formatCalendarDate(trainingDate)} />
        <ListRow icon={UserPen} title="Edit profile" onPress={() => router.push('/edit-profile')} />
      </Section>
      <Section title="Help">
        <ListRow
          icon={LifeBuoy}
          title="Contact support"
          subtitle="Ask a question or report a problem"
          onPress={() => router.push('/contact-support')}
        />
        <ListRow
          icon={Database}
          title="Data credits"
          subtitle="Sources of weather, airspace and maps"
          onPress={() => router.push('/data-credits')}
        />
        <ListRow
          icon={ShieldCheck}
          title="Privacy policy"
          subtitle="What is stored, and who can see it"
          onPress={() => openPrivacyPolicy(apiUrl)}
        />
      </Section>
      <Section title="Account">
        <DetailRow label="Last synced" value={lastSyncTime} />
        <ListRow
          icon={Download}
          title="Export all my data"
          subtitle={dataExport.isPending ? 'Preparing the file…' : 'Every record in one JSON file'}
          onPress={dataExport.isPending ? undefined : dataExport.mutate}
        />
        <SignOutRow />
        <ListRow
          icon={UserX}
          title="Delete account"
          subtitle="Remove your account and all its data"
          onPress={() => router.push('/delete-account')}
        />
      </Section>
    </Screen>
  );
}
