import type { ComponentProps, ReactNode } from 'react';
import { useIsOnline } from '../../api/connectivity';
import { confirmAction, type Confirmation } from '../../platform/dialogs';
import { Button } from '../../ui/controls/button';
import { useCompanyAction, type SendCommand } from './use-company-action';

interface CompanyActionButtonProps extends Omit<
  ComponentProps<typeof Button>,
  'onPress' | 'isBusy'
> {
  errorTitle: string;
  confirmation?: Confirmation;
  runAction: (sendCommand: SendCommand) => Promise<unknown>;
}

/** A button that is disabled offline. Its screen gives the reason with a ConnectionNotice. */
export function OnlineButton({
  isDisabled,
  ...buttonProps
}: ComponentProps<typeof Button>): ReactNode {
  const isOnline = useIsOnline();
  return <Button {...buttonProps} isDisabled={isDisabled || !isOnline} />;
}

export function CompanyActionButton({
  errorTitle,
  confirmation,
  runAction,
  ...buttonProps
}: CompanyActionButtonProps): ReactNode {
  const action = useCompanyAction(errorTitle, runAction);

  async function confirmAndRunAction(): Promise<void> {
    if (!confirmation || (await confirmAction(confirmation))) action.mutate();
  }

  return (
    <OnlineButton
      {...buttonProps}
      isBusy={action.isPending}
      onPress={() => void confirmAndRunAction()}
    />
  );
}
