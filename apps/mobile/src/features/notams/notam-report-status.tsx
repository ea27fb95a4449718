import { NOTAMS_UNAVAILABLE_MESSAGE } from '@drone-pilot/domain/notams/notam-report';
import { formatSiteTimestamp } from '@drone-pilot/domain/values/site-time';
import { formatAge } from '@drone-pilot/domain/values/time';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { Notice } from '../../ui/status/notice';
import { LoadingIndicator } from '../../ui/status/query-content';
import { SampleDataNotice } from '../../ui/status/sample-data-notice';
import type { NotamState } from './use-notams';

interface NotamReportStatusProps {
  state: NotamState;
  currentTime: Date;
}

export function NotamReportStatus({ state, currentTime }: NotamReportStatusProps): ReactNode {
  const { report, isLoading, isStale, refetch } = state;
  if (isLoading) return <LoadingIndicator />;
  return (
    <>
      {isStale && (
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
          message={`This is a saved result from ${formatSiteTimestamp(report.fetchedAt, report.center)} (${formatAge(report.fetchedAt, currentTime)}). Newer NOTAMs may be missing.`}
        />
      )}
      {report?.source === 'sample' && <SampleDataNotice />}
    </>
  );
}
