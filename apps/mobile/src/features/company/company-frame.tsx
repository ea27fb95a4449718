import type { ComponentProps, ReactNode } from 'react';
import { useUserSession } from '../../session/user-session';
import { Screen } from '../../ui/layout/screen';
import type { ScreenFrameProps } from '../../ui/layout/screen-frame';
import { CompanyNotices } from './company-notices';
import { useCompanyStatus } from './company-status';
import { ConnectionNotice } from './connection-notice';
import { refreshCompanyQueries } from './use-company-action';

type CompanyFrameProps = Pick<ScreenFrameProps, 'topBar' | 'footer' | 'children'> &
  ComponentProps<typeof ConnectionNotice>;

/** What all states of the Company screen share. `queries` are those in addition to the status. */
export function CompanyFrame({
  queries = [],
  children,
  ...frameProps
}: CompanyFrameProps): ReactNode {
  const { queryClient } = useUserSession();
  const statusQuery = useCompanyStatus({ isPolling: true });
  return (
    <Screen title="Company" {...frameProps} onRefresh={() => refreshCompanyQueries(queryClient)}>
      <ConnectionNotice queries={[statusQuery, ...queries]} />
      <CompanyNotices />
      {children}
    </Screen>
  );
}
