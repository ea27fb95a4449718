import { removeSwapCheckNotes } from '@drone-pilot/domain/checklists/swap-check';
import { findImplausibleTime } from '@drone-pilot/domain/logbook/implausible-time';
import { formatHours } from '@drone-pilot/domain/values/duration';
import { joinDetails } from '@drone-pilot/domain/values/text';
import { useState, type ReactNode } from 'react';
import { useIsKeyboardVisible } from '../../ui/keyboard';
import { SwitchField } from '../../forms/switch-field';
import { useFlyableDrone } from '../../session/company-copy-queries';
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

interface SummaryLineProps extends LogSectionProps {
  /** Limits the content to one line of text. */
  isCompact: boolean;
}

function TimeCaution({ form, isCompact }: SummaryLineProps): ReactNode {
  const implausibleTime = findImplausibleTime(form.values);
  if (!implausibleTime) return null;
  const { totalMinutes, correction } = implausibleTime;
  const hoursText = `That's ${formatHours(totalMinutes)} hours.`;
  if (isCompact) {
    return (
      <Text variant="label" color="warning" numberOfLines={1}>
        {hoursText} Check the time.
      </Text>
    );
  }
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
function PrefilledDetails({ form, isCompact }: SummaryLineProps): ReactNode {
  const [initialValues] = useState(form.values);
  const text = joinDetails(
    PREFILLED_DETAILS.map(({ fieldName, label }) => {
      const value = removeSwapCheckNotes(form.values[fieldName]);
      return form.values[fieldName] === initialValues[fieldName] && value && `${label}: ${value}`;
    }),
  );
  if (text === '') return null;
  return (
    <Text variant="caption" color="textMuted" numberOfLines={isCompact ? 1 : 2}>
      {text}
    </Text>
  );
}

/** Switches the entry's own tag, or else that of the active company. */
function CompanyTagSwitch({ form, isCompact }: SummaryLineProps): ReactNode {
  const getCompanyName = useCompanyNames();
  const activeCompany = useActiveCompany();
  const [initialCompanyId] = useState(form.values.companyId);
  const companyId = form.values.companyId ?? initialCompanyId ?? activeCompany?.id;
  const drone = useFlyableDrone(form.values.droneId).data;
  const isUncounted = drone?.company && form.values.companyId === null;
  if (companyId === undefined) return null;
  return (
    <SwitchField
      label={`Tag to ${getCompanyName(companyId)}`}
      maxLabelLineCount={isCompact ? 1 : 2}
      hint={isUncounted ? `Without the tag, ${drone.nickname} doesn't get these hours.` : undefined}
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
  // On a small phone, the full summary and the keyboard together would cover the focused field.
  const isCompact = useIsKeyboardVisible();
  return (
    <>
      <TimeCaution form={form} isCompact={isCompact} />
      {isNewEntry && <PrefilledDetails form={form} isCompact={isCompact} />}
      <CompanyTagSwitch form={form} isCompact={isCompact} />
    </>
  );
}
