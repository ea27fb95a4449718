import type { LocalLogbookFilter } from '@drone-pilot/domain/logbook/logbook-filter';
import { listTaggedCompanyIds } from '@drone-pilot/local-store/repositories/log-repository';
import type { ReactNode } from 'react';
import { ChipGroup } from '../../components/logbook/filter-chips';
import { useLocalQuery } from '../../session/local-queries';
import { useCompanyNames } from '../log-entry/use-company-names';

/** The chip value of a null `companyId`. */
const UNTAGGED = 'untagged';

interface CompanyTagChipsProps {
  value: LocalLogbookFilter['companyTag'];
  onChange: (value: LocalLogbookFilter['companyTag']) => void;
}

/** Filters by company tag. It renders nothing for a logbook without a tagged entry. */
export function CompanyTagChips({ value, onChange }: CompanyTagChipsProps): ReactNode {
  const getCompanyName = useCompanyNames();
  const companyIds =
    useLocalQuery(['log'], ['tagged-companies'], listTaggedCompanyIds, { keepsPreviousData: true })
      .data ?? [];
  if (companyIds.length === 0 && !value) return null;

  function getLabel(chipValue: string): string {
    return chipValue === UNTAGGED ? 'Personal' : getCompanyName(chipValue);
  }

  function selectChip(chipValue: string | undefined): void {
    if (chipValue === undefined) return onChange(undefined);
    onChange({ companyId: chipValue === UNTAGGED ? null : chipValue, label: getLabel(chipValue) });
  }

  return (
    <ChipGroup
      title="Tag"
      values={[UNTAGGED, ...companyIds]}
      getLabel={getLabel}
      selectedValue={value && (value.companyId ?? UNTAGGED)}
      onChange={selectChip}
    />
  );
}
