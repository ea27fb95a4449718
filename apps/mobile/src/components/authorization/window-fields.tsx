import { formatSiteWindow } from '@drone-pilot/domain/briefing/flight-window';
import { parseWindowForm, type WindowFormValues } from '@drone-pilot/domain/jobs/window-form';
import type { Position } from '@drone-pilot/domain/values/position';
import type { ReactNode } from 'react';
import { OptionalDateTimeField } from '../../forms/date-field';
import type { FieldBinding } from '../../forms/field-frame';
import { Text } from '../../ui/text';

type FieldName = keyof WindowFormValues;

const FIELD_MODES = [
  ['date', 'date'],
  ['startTime', 'time'],
  ['endTime', 'time'],
  ['endDate', 'date'],
] as const;

interface WindowFieldsProps extends FieldBinding<WindowFormValues> {
  /** A field without a label is not shown. */
  labels: Partial<Record<FieldName, string>>;
  /** Selects the time zone. */
  position: Position | null;
}

/** The fields are stacked, because the iOS picker opens inline and needs the full width. */
export function WindowFields({
  labels,
  position,
  value,
  error,
  onChange,
}: WindowFieldsProps): ReactNode {
  const result = position && parseWindowForm(value, position);
  const window = result?.isValid ? result.fields : null;
  const hint =
    position && window ? formatSiteWindow(window, position) : 'In local time at the site';
  return (
    <>
      {FIELD_MODES.map(([name, mode]) => {
        const label = labels[name];
        return (
          label !== undefined && (
            <OptionalDateTimeField
              key={name}
              mode={mode}
              label={label}
              value={value[name]}
              onChange={(text) => onChange({ ...value, [name]: text })}
            />
          )
        );
      })}
      <Text
        role={error ? 'alert' : undefined}
        variant={error ? 'label' : 'caption'}
        color={error ? 'danger' : 'textMuted'}
      >
        {error ?? hint}
      </Text>
    </>
  );
}
