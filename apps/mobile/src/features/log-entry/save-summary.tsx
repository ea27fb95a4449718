import { removeSwapCheckNotes } from '@drone-pilot/domain/checklists/swap-check';
import { findImplausibleTime } from '@drone-pilot/domain/logbook/implausible-time';
import { formatHours } from '@drone-pilot/domain/values/duration';
import { joinDetails } from '@drone-pilot/domain/values/text';
import { useState, type ReactNode } from 'react';
import { SwitchField } from '../../forms/switch-field';
import { Notice } from '../../ui/status/notice';
import { Text } from '../../ui/text';
import { useActiveCompany } from '../company/use-active-company';
import type { LogSectionProps } from './log-section-props';
import { useCompanyNames } from './use-company-names';

const PREFILLED_DETAILS = [
  { fieldName: 'jobReference', label: 'Job' },
  { fieldName: 'authorizationReference', label: 'Authorization' },
  { fieldName: 'notes', label: 'Notes' },
] as const;

function TimeCaution({ form }: LogSectionProps): ReactNode {
  const implausibleTime = findImplausibleTime(form.values);
  if (!implausibleTime) return null;
  const { totalMinutes, correction } = implausibleTime;
  const hoursText = `That's ${formatHours(totalMinutes)} hours.`;
  return correction ? (
    <Notice
      tone="warning"
      message={`${hoursText} Did you mean minutes and seconds?`}
      action={{
        label: `Use ${correction.totalMinutes} min`,
        onPress: () => form.updateValues(correction),
      }}
    />
  ) : (
    <Notice tone="warning" message={`${hoursText} Check the time and the number of flights.`} />
  );
}

/** Names the references and notes that the form opened with, until the pilot changes them. */
function PrefilledDetails({ form }: LogSectionProps): ReactNode {
  const [initialValues] = useState(form.values);
  const text = joinDetails(
    PREFILLED_DETAILS.map(({ fieldName, label }) => {
      const value = removeSwapCheckNotes(form.values[fieldName]);
      return form.values[fieldName] === initialValues[fieldName] && value && `${label}: ${value}`;
    }),
  );
  if (text === '') return null;
  return (
    <Text variant="caption" color="textMuted" numberOfLines={2}>
      {text}
    </Text>
  );
}

/** Switches the entry's own tag, or else that of the active company. */
function CompanyTagSwitch({ form }: LogSectionProps): ReactNode {
  const getCompanyName = useCompanyNames();
  const activeCompany = useActiveCompany();
  const [initialCompanyId] = useState(form.values.companyId);
  const companyId = form.values.companyId ?? initialCompanyId ?? activeCompany?.id;
  if (companyId === undefined) return null;
  return (
    <SwitchField
      label={`Tag to ${getCompanyName(companyId)}`}
      value={form.values.companyId !== null}
      onChange={(isTagged) => form.updateValues({ companyId: isTagged ? companyId : null })}
    />
  );
}

/** What the pilot must see before saving, wherever the form is scrolled. It is pinned above Save. */
export function SaveSummary({
  form,
  isNewEntry,
}: LogSectionProps & { isNewEntry: boolean }): ReactNode {
  return (
    <>
      <TimeCaution form={form} />
      {isNewEntry && <PrefilledDetails form={form} />}
      <CompanyTagSwitch form={form} />
    </>
  );
}
