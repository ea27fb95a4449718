import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { describeError } from '../../api/describe-error';
import { getRecoveryAction } from '../../api/error-recovery';
import { EmptyState } from './empty-state';
import { SPACING, useColors } from '../theme';

interface QueryContentProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => Promise<unknown> };
  children: (data: Data) => ReactNode;
}

export function LoadingIndicator(): ReactNode {
  return (
    <ActivityIndicator
      aria-label="Loading"
      color={useColors().accent}
      style={{ padding: SPACING.xl }}
    />
  );
}

/** Renders the data of `query`, or its loading or error state while it has none. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <LoadingIndicator />;
  return (
    <EmptyState
      icon={CircleAlert}
      title="Couldn't load this"
      message={describeError(query.error)}
      action={getRecoveryAction(query.error, query.refetch)}
    />
  );
}
