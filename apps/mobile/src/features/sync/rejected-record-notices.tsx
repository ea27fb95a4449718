import { getJobTitle } from '@drone-pilot/domain/jobs/job';
import { formatCount, joinDetails } from '@drone-pilot/domain/values/text';
import { formatCalendarDate } from '@drone-pilot/domain/values/time';
import { RECORD_TYPES } from '@drone-pilot/domain/sync/record-types';
import {
  listRejectedRecords,
  retryRejectedRecords,
  type RejectedRecord,
} from '@drone-pilot/local-store/sync/rejected-records';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocalMutation, useLocalQuery } from '../../session/local-queries';
import { Button } from '../../ui/controls/button';
import { Notice } from '../../ui/status/notice';
import { Text } from '../../ui/text';
import { layoutStyles } from '../../ui/theme';
import { getRunTitle } from '../../components/checklist/run-row';

/** Correcting a record makes room for the next one. */
const MAX_NOTICE_COUNT = 3;

function getRecordLink(record: RejectedRecord): { title: string; href: Href } {
  const params = { id: record.id };
  switch (record.recordType) {
    case 'log':
      return {
        title: joinDetails([record.locationName || 'Log entry', formatCalendarDate(record.date)]),
        href: { pathname: '/log-entry', params },
      };
    case 'drone':
      return { title: record.nickname, href: { pathname: '/drone', params } };
    case 'maintenanceTask':
      return { title: record.name, href: { pathname: '/maintenance-task', params } };
    case 'defect':
      return { title: record.description, href: { pathname: '/defect', params } };
    case 'serviceEntry':
      return {
        title: `Service of ${record.droneNickname}`,
        href: { pathname: '/service-entry', params },
      };
    case 'battery':
      return { title: record.name, href: { pathname: '/battery', params } };
    case 'incident':
      return {
        title: `Incident of ${formatCalendarDate(record.date)}`,
        href: { pathname: '/edit-incident', params },
      };
    case 'job':
      return { title: getJobTitle(record), href: { pathname: '/job', params } };
    case 'run':
      return { title: getRunTitle(record), href: { pathname: '/runs/[id]', params } };
    case 'customItem':
      return { title: record.text, href: { pathname: '/custom-item', params } };
    case 'profile':
      return { title: 'Your profile', href: '/edit-profile' };
  }
}

export function RejectedRecordNotices({ rejectedCount }: { rejectedCount: number }): ReactNode {
  const records = useLocalQuery([...RECORD_TYPES], ['rejected-records'], (store) =>
    listRejectedRecords(store, MAX_NOTICE_COUNT),
  ).data;
  const retry = useLocalMutation("Couldn't start the sync", retryRejectedRecords);
  return (
    <>
      {records?.map((record) => {
        const { title, href } = getRecordLink(record);
        return (
          <Notice
            key={record.id}
            tone="danger"
            message={`${title} didn't sync. ${record.rejectionReason}`}
            action={{ label: 'Open', onPress: () => router.push(href) }}
          />
        );
      })}
      <View style={layoutStyles.row}>
        <Text variant="caption" color="textMuted" style={layoutStyles.fill}>
          {formatCount(rejectedCount, 'change is', 'changes are')} only on this device
        </Text>
        <Button variant="plain" label="Sync again" onPress={retry.mutate} />
      </View>
    </>
  );
}
