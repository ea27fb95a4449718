import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { EmptyState } from '../../../ui/status/empty-state';
import { QueryContent } from '../../../ui/status/query-content';
import { Screen } from '../../../ui/layout/screen';
import { getOwnedCompanyId, useCompanyStatus } from '../company-status';

export function NoAccessState({ message }: { message: string }): ReactNode {
  return (
    <EmptyState
      icon={Lock}
      title="You no longer have access"
      message={message}
      action={{ label: 'Go to Company', onPress: () => router.dismissTo('/company') }}
    />
  );
}

/** Renders an owner's screen, and unmounts it as soon as the pilot no longer owns a company. */
export function OwnerGuard({
  children,
}: {
  children: (companyId: string) => ReactNode;
}): ReactNode {
  const statusQuery = useCompanyStatus();
  const companyId = getOwnedCompanyId(statusQuery.data);
  if (companyId) return children(companyId);
  return (
    <Screen title="Company">
      <QueryContent query={statusQuery}>
        {() => <NoAccessState message="Only the company's owner can see this." />}
      </QueryContent>
    </Screen>
  );
}
