import { companyTokenSchema } from '@drone-pilot/domain/company/company-protocol';
import { useLocalSearchParams } from 'expo-router';

/** Returns the route's `token` parameter, or undefined if it is malformed. */
export function useInviteToken(): string | undefined {
  return companyTokenSchema.safeParse(useLocalSearchParams().token).data;
}
