import { acknowledgementSchema } from '@drone-pilot/domain/api/acknowledgement';
import { ApiError } from '@drone-pilot/domain/api/api-error';
import type { CompanyStatus } from '@drone-pilot/domain/company/company-protocol';
import { useMutation, type QueryClient, type UseMutationResult } from '@tanstack/react-query';
import { NetworkError } from '../../api/api-client';
import { describeError } from '../../api/describe-error';
import { showErrorAlert } from '../../platform/error-alert';
import { useUserSession } from '../../session/user-session';
import { COMPANY_FLEET_QUERY_KEY } from './company-copy-sync';
import { COMPANY_STATUS_QUERY_KEY } from './company-status';
import { getOwnerQueryKey } from './owner/owner-queries';

/** Sends a write that has no result. */
export type SendCommand = (
  method: 'POST' | 'PUT' | 'DELETE',
  path: string,
  body?: object,
) => Promise<unknown>;

const MESSAGES_BY_CODE: Record<string, string> = {
  aircraft_has_history: 'This drone has a maintenance history. Retire it instead.',
  aircraft_not_found: 'This drone is no longer in the company fleet.',
  already_member: 'You already belong to a company. Leave it first.',
  checkout_open: "You're setting up your own company. Finish or discard that checkout first.",
  company_not_found: 'This company or invite no longer exists.',
  invalid_leave_date: "This device's date is wrong. Correct it and try again.",
  not_a_member: 'This pilot is no longer a member.',
  owns_company: 'Transfer ownership or delete the company first.',
  plan_inactive: "The company's plan isn't active. Renew it and try again.",
  record_limit_reached: 'The company has too many of these. Delete one first.',
  request_not_pending: 'This pilot withdrew the request or joined another company.',
};

function describeCompanyError(error: Error): string {
  return (
    (error instanceof ApiError ? MESSAGES_BY_CODE[error.code] : undefined) ?? describeError(error)
  );
}

/** Refetches the status, and then the company data that the pilot can still read. */
export async function refreshCompanyQueries(queryClient: QueryClient): Promise<void> {
  await queryClient.invalidateQueries({ queryKey: COMPANY_STATUS_QUERY_KEY });
  const status = queryClient.getQueryData<CompanyStatus>(COMPANY_STATUS_QUERY_KEY);
  const company = status?.activeCompany;
  if (!company) return;
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: COMPANY_FLEET_QUERY_KEY }),
    company.isOwner && queryClient.invalidateQueries({ queryKey: getOwnerQueryKey(company.id) }),
  ]);
}

/** Runs a change on the server. A failure shows an alert titled `errorTitle`. */
export function useCompanyAction<Variables = void>(
  errorTitle: string,
  runAction: (sendCommand: SendCommand, variables: Variables) => Promise<unknown>,
): UseMutationResult<unknown, Error, Variables> {
  const { apiClient, queryClient } = useUserSession();
  const sendCommand: SendCommand = (method, path, body) =>
    apiClient.sendRequest(path, { method, body, responseSchema: acknowledgementSchema });

  return useMutation({
    mutationFn: (variables) => runAction(sendCommand, variables),
    onError: (error) => showErrorAlert(errorTitle, error, describeCompanyError(error)),
    async onSettled(_result, error) {
      // A refusal also refreshes, since it usually means that the screen was out of date.
      if (!(error instanceof NetworkError)) await refreshCompanyQueries(queryClient);
    },
  });
}
