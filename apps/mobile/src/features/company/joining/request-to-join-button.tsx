import type { Company } from '@drone-pilot/domain/company/company';
import { describeRevealedFlights } from '@drone-pilot/domain/company/company-tag';
import { listTaggedFlights } from '@drone-pilot/local-store/company/tagged-flights';
import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { confirmAction } from '../../../platform/dialogs';
import { attemptSync } from '../../../session/attempt-sync';
import { useUserSession } from '../../../session/user-session';
import { OnlineButton } from '../company-action-button';
import { useCompanyStatus } from '../company-status';
import { useCompanyAction } from '../use-company-action';

const UNSYNCED_MESSAGE =
  "Once you're approved, the company sees every flight that has its tag. Your logbook couldn't sync, so they can't be listed now.";

interface RequestToJoinButtonProps extends Omit<ComponentProps<typeof OnlineButton>, 'onPress'> {
  company: Company;
  /** The API path of the company or of its invite. */
  resourcePath: string;
  sharesTrainingDate: boolean;
}

/** Sends the request and returns to the Company screen, which lists it. */
export function RequestToJoinButton({
  company,
  resourcePath,
  sharesTrainingDate,
  ...buttonProps
}: RequestToJoinButtonProps): ReactNode {
  const { store, syncScheduler } = useUserSession();
  const formerCompany = useCompanyStatus().data?.formerCompanies.find(
    ({ id }) => id === company.id,
  );

  async function confirmRevealedFlights(): Promise<boolean> {
    // This downloads the tags from other devices, and uploads a new pilot's name for the owner.
    const isSynced = await attemptSync(syncScheduler);
    const flights = await listTaggedFlights(store, company.id, formerCompany?.leaveDate);
    if (isSynced && flights.length === 0) return true;
    return confirmAction({
      title: `Share tagged flights with ${company.name}?`,
      message: isSynced ? describeRevealedFlights(flights) : UNSYNCED_MESSAGE,
      confirmLabel: 'Send request',
      isDestructive: false,
    });
  }

  const action = useCompanyAction("Couldn't send the request", async (sendCommand) => {
    const isConfirmed = await confirmRevealedFlights();
    if (isConfirmed)
      await sendCommand('PUT', `${resourcePath}/join-request`, { sharesTrainingDate });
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
