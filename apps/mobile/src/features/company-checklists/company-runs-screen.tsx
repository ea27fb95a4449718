import {
  COMPANY_RUN_PAGE_SIZE,
  companyRunSummarySchema,
  describeRunSummary,
  type CompanyRunSummary,
} from '@drone-pilot/domain/company/company-run';
import { useInfiniteQuery } from '@tanstack/react-query';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { uniqueBy } from 'remeda';
import { OutcomeBadge } from '../../components/checklist/outcome-badge';
import { ListRow } from '../../ui/layout/list-row';
import { PagedList } from '../../ui/layout/paged-list';
import { ScreenFrame } from '../../ui/layout/screen-frame';
import { EmptyState } from '../../ui/status/empty-state';
import { Text } from '../../ui/text';
import { layoutStyles } from '../../ui/theme';
import { openCompanyRun } from '../company/company-routes';
import { ConnectionNotice } from '../company/connection-notice';
import { OwnerGuard } from '../company/owner/owner-guard';
import { getOwnerQueryKey, useCompanyRequest } from '../company/owner/owner-queries';

function CompanyRunRow({ run }: { run: CompanyRunSummary }): ReactNode {
  return (
    <ListRow
      title={run.pilotName}
      subtitle={describeRunSummary(run)}
      trailing={<OutcomeBadge outcome={run.outcome} />}
      onPress={() => openCompanyRun(run.pilotId, run.id)}
    />
  );
}

function CompanyRuns({ companyId }: { companyId: string }): ReactNode {
  const sendRequest = useCompanyRequest(companyId);
  const pagesQuery = useInfiniteQuery({
    queryKey: getOwnerQueryKey(companyId, 'run-pages'),
    queryFn: ({ pageParam: offset }) =>
      sendRequest('/runs', { query: { offset }, responseSchema: companyRunSummarySchema.array() }),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.length === COMPANY_RUN_PAGE_SIZE ? offset + page.length : undefined,
    // A run that syncs between two requests shifts the offsets, which repeats a row.
    select: ({ pages }) =>
      uniqueBy(
        pages.flat().map((run) => ({ run, id: `${run.pilotId}/${run.id}` })),
        (row) => row.id,
      ),
  });
  return (
    <ScreenFrame title="Checklist records">
      <PagedList
        query={pagesQuery}
        header={
          <View style={layoutStyles.listHeader}>
            <Text variant="caption" color="textMuted">
              Completed by members for the company, newest first.
            </Text>
            <ConnectionNotice queries={[pagesQuery]} />
          </View>
        }
        renderRow={({ run }) => <CompanyRunRow run={run} />}
        emptyState={
          <EmptyState
            icon={ClipboardList}
            title="No company checklists yet"
            message="A checklist appears here when a member completes one for the company."
          />
        }
        onRefresh={pagesQuery.refetch}
      />
    </ScreenFrame>
  );
}

export function CompanyRunsScreen(): ReactNode {
  return <OwnerGuard>{(companyId) => <CompanyRuns companyId={companyId} />}</OwnerGuard>;
}
