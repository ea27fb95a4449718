import { quoteCell } from '@drone-pilot/domain/logbook-import/import-problem';
import type { ImportAnswers } from '@drone-pilot/domain/logbook-import/questions/import-question';
import type { ReactNode } from 'react';
import { keys } from 'remeda';
import { ChoiceField } from '../../../forms/choice-field';
import type { Option } from '../../../ui/controls/options';
import { Section } from '../../../ui/layout/section';
import type { PreviewSectionProps } from './preview-section-props';

const ANSWER_OPTIONS: { [Name in keyof ImportAnswers]: Option<ImportAnswers[Name]>[] } = {
  dateOrder: [
    { value: 'monthFirst', label: 'Month first' },
    { value: 'dayFirst', label: 'Day first' },
  ],
  numberUnit: [
    { value: 'minutes', label: 'Minutes' },
    { value: 'hours', label: 'Hours' },
    { value: 'seconds', label: 'Seconds' },
  ],
  clockUnit: [
    { value: 'hours', label: 'Hours:minutes' },
    { value: 'minutes', label: 'Minutes:seconds' },
  ],
  wholeHours: [
    { value: 'added', label: 'Part of the flight time' },
    { value: 'ignored', label: 'Something else' },
  ],
  simulatorTime: [
    { value: 'separate', label: 'A separate session' },
    { value: 'included', label: 'Part of the flight time' },
  ],
  unknownFlightKind: [
    { value: 'real', label: 'A real flight' },
    { value: 'simulator', label: 'A simulator session' },
  ],
};

export function QuestionsSection({ preview, choices, onChange }: PreviewSectionProps): ReactNode {
  const fields = keys(ANSWER_OPTIONS).flatMap((name) => {
    const question = preview.questions?.[name];
    if (!question) return [];
    return (
      <ChoiceField<string | null>
        key={name}
        label={`Read ${quoteCell(question.sample.cell)} under ${question.sample.columnName} as`}
        options={ANSWER_OPTIONS[name]}
        value={choices.answers?.[name] ?? question.suggestedAnswer}
        onChange={(answer) => onChange({ answers: { ...choices.answers, [name]: answer } })}
      />
    );
  });
  if (fields.length === 0) return null;
  return (
    <Section title="Dates and times" isPadded>
      {fields}
    </Section>
  );
}
