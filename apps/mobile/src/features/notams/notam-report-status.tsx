import { NOTAMS_UNAVAILABLE_MESSAGE } from '@drone-pilot/domain/notams/notam-report';
import { formatLocalTimestamp } from '@drone-pilot/domain/values/time';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { Notice } from '../../ui/status/notice';
import { LoadingIndicator } from '../../ui/status/query-content';
import { SampleDataNotice } from '../../ui/status/sample-data-notice';
import type { NotamState } from './use-notams';

export function NotamReportStatus({ state }: { state: NotamState }): ReactNode {
  const { report, isLoading, isStale, hasRefreshFailed, refetch } = state;
  if (isLoading) return <LoadingIndicator />;
  return (
    <>
      {hasRefreshFailed && (
        <Notice
          tone="danger"
          message={NOTAMS_UNAVAILABLE_MESSAGE}
          action={{ label: 'Try again', onPress: () => void refetch() }}
        />
      )}
      {report && isStale && (
        <Notice
          tone="warning"
          icon={Clock}
          message={`This is a saved result from ${formatLocalTimestamp(report.fetchedAt)}. Newer NOTAMs may be missing.`}
        />
      )}
      {report?.source === 'sample' && <SampleDataNotice />}
    </>
  );
}
