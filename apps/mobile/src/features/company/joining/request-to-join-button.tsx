import type { Company } from '@drone-pilot/domain/company/company';
import { describeRevealedFlights } from '@drone-pilot/domain/company/company-tag';
import { listTaggedFlights } from '@drone-pilot/local-store/repositories/tagged-flights';
import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { confirmAction } from '../../../platform/dialogs';
import { useUserSession } from '../../../session/user-session';
import { OnlineButton } from '../company-action-button';
import { useCompanyStatus } from '../company-status';
import { useCompanyAction } from '../use-company-action';

interface RequestToJoinButtonProps extends Omit<ComponentProps<typeof OnlineButton>, 'onPress'> {
  company: Company;
  /** The API path of the company or of its invite. */
  resourcePath: string;
}

/** Sends the request and returns to the Company screen, which lists it. */
export function RequestToJoinButton({
  company,
  resourcePath,
  ...buttonProps
}: RequestToJoinButtonProps): ReactNode {
  const { store, syncScheduler } = useUserSession();
  const formerCompany = useCompanyStatus().data?.formerCompanies.find(
    ({ id }) => id === company.id,
  );

  async function confirmRevealedFlights(): Promise<boolean> {
    const flights = await listTaggedFlights(store, company.id, formerCompany?.leaveDate);
    if (flights.length === 0) return true;
    return confirmAction({
      title: `Share tagged flights with ${company.name}?`,
      message: describeRevealedFlights(flights),
      confirmLabel: 'Send request',
      isDestructive: false,
    });
  }

  const action = useCompanyAction("Couldn't send the request", async (sendCommand) => {
    // This uploads a new pilot's name for the owner, and downloads the tags from other devices.
    await syncScheduler.requestSync();
    const isConfirmed = await confirmRevealedFlights();
    if (isConfirmed) await sendCommand('PUT', `${resourcePath}/join-request`);
    return isConfirmed;
  });

  function sendRequest(): void {
    action.mutate(undefined, {
      onSuccess(isSent) {
        if (isSent) router.dismissTo('/company');
      },
    });
  }

  return <OnlineButton {...buttonProps} isBusy={action.isPending} onPress={sendRequest} />;
}
