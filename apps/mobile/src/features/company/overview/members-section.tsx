import {
  CURRENCY_DAY_COUNT,
  describeMinimum,
  describeUsage,
  formatLastFlight,
  getTrainingStatus,
  isBelowMinimum,
  type CompanyCurrency,
  type PilotCurrency,
  type TrainingStatus,
} from '@drone-pilot/domain/company/company-currency';
import type { CompanyDetails } from '@drone-pilot/domain/company/company-protocol';
import { formatHours } from '@drone-pilot/domain/values/duration';
import { joinDetails } from '@drone-pilot/domain/values/text';
import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { ListRow } from '../../../ui/layout/list-row';
import { PagedRows } from '../../../ui/layout/paged-rows';
import { Section } from '../../../ui/layout/section';
import { TableHeader, TableRow, type TableColumn } from '../../../ui/layout/table';
import { useIsWideLayout } from '../../../ui/wide-layout';
import { Badge } from '../../../ui/status/badge';
import { Text } from '../../../ui/text';
import type { ColorName } from '../../../ui/theme';
import { openMember } from '../company-routes';

interface RosterRow extends PilotCurrency {
  email: string | undefined;
  isOwner: boolean;
  training: TrainingStatus;
  meetsMinimum: boolean;
}

const INITIAL_ROW_COUNT = 25;

const TRAINING_COLORS: Record<TrainingStatus['level'], ColorName> = {
  lapsed: 'danger',
  lapsing: 'warning',
  current: 'text',
  unknown: 'textMuted',
};

const COLUMNS: TableColumn<RosterRow>[] = [
  { header: 'Pilot', flex: 4, getText: (row) => joinDetails([row.name, row.isOwner && 'You']) },
  { header: 'Email', flex: 5, getText: (row) => row.email ?? '' },
  {
    header: 'Training',
    flex: 4.5,
    getText: (row) => row.training.text,
    getColor: (row) => TRAINING_COLORS[row.training.level],
  },
  { header: 'Last flight', flex: 2.5, getText: formatLastFlight },
  {
    header: `Flights, ${CURRENCY_DAY_COUNT}\u00A0days`,
    flex: 1.7,
    isNumeric: true,
    getText: (row) => String(row.recentUsage.flightCount),
  },
  {
    header: `Hours, ${CURRENCY_DAY_COUNT}\u00A0days`,
    flex: 1.7,
    isNumeric: true,
    getText: (row) => formatHours(row.recentUsage.totalMinutes),
  },
];

const MINIMUM_COLUMN: TableColumn<RosterRow> = {
  header: 'Minimum',
  flex: 1.8,
  getText: (row) => (row.meetsMinimum ? 'Met' : 'Below'),
  getColor: (row) => (row.meetsMinimum ? 'text' : 'warning'),
};

function MemberRow({ row }: { row: RosterRow }): ReactNode {
  const { id, name, email, isOwner, training, recentUsage, meetsMinimum } = row;
  return (
    <ListRow
      title={name}
      subtitle={email}
      trailing={isOwner && <Badge label="You" tone="accent" />}
      onPress={() => openMember(id)}
    >
      <Text variant="caption" color={TRAINING_COLORS[training.level]}>
        Training: {training.text}
      </Text>
      <Text variant="caption">Last company flight: {formatLastFlight(row)}</Text>
      <Text variant="caption" color={meetsMinimum ? 'text' : 'warning'}>
        {CURRENCY_DAY_COUNT} days:{' '}
        {joinDetails([describeUsage(recentUsage), !meetsMinimum && 'Below minimum'])}
      </Text>
    </ListRow>
  );
}

interface MembersSectionProps {
  company: CompanyDetails;
  currency: CompanyCurrency;
}

/** The roster with each member's currency. It is a table in a wide window. */
export function MembersSection({ company, currency }: MembersSectionProps): ReactNode {
  const isWide = useIsWideLayout();
  const minimumText = describeMinimum(currency.minimum);
  const columns = minimumText ? [...COLUMNS, MINIMUM_COLUMN] : COLUMNS;
  const rows = currency.pilots.map((pilot) => ({
    ...pilot,
    email: company.members.find(({ id }) => id === pilot.id)?.email,
    isOwner: pilot.id === company.ownerId,
    training: getTrainingStatus(pilot, currency.currentDate),
    meetsMinimum: !isBelowMinimum(pilot.recentUsage, currency.minimum),
  }));
  return (
    <Section title="Members" detail={String(rows.length)}>
      {isWide && <TableHeader columns={columns} />}
      <PagedRows
        items={rows}
        initialRowCount={INITIAL_ROW_COUNT}
        renderItem={(row) =>
          isWide ? (
            <TableRow key={row.id} columns={columns} row={row} onPress={() => openMember(row.id)} />
          ) : (
            <MemberRow key={row.id} row={row} />
          )
        }
      />
      <ListRow
        icon={Hourglass}
        title="Minimum flying"
        subtitle={minimumText ?? 'None set'}
        onPress={
          company.planStatus === 'active' ? () => router.push('/company-minimum') : undefined
        }
      />
    </Section>
  );
}
