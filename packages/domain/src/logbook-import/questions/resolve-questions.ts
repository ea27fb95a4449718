import { keys } from 'remeda';
import type { YieldControl } from '../../scheduling/batches';
import { quoteCell, type ImportProblem } from '../import-problem';
import type { SourceRow, SourceTable } from '../source-table';
import { findDateOrderQuestion } from './date-order-question';
import { findClockUnitQuestion, findNumberUnitQuestion } from './duration-questions';
import type { ImportAnswers, ImportQuestions } from './import-question';

const AMBIGUITY_MESSAGES: Record<keyof ImportAnswers, string> = {
  dateOrder: 'could be month first or day first in this file. Choose the date order.',
  numberUnit: 'has no unit. Choose hours, minutes or seconds.',
  clockUnit: 'could be hours and minutes, or minutes and seconds. Choose the unit.',
};

interface QuestionResolution {
  questions: ImportQuestions;
  answers: ImportAnswers;
  /** One for each question that has neither the pilot's answer nor a suggested one. */
  errors: ImportProblem[];
}

export async function resolveQuestions(
  table: SourceTable,
  rows: SourceRow[],
  pilotAnswers: Partial<ImportAnswers> = {},
  yieldControl?: YieldControl,
): Promise<QuestionResolution> {
  const questions = {
    dateOrder: await findDateOrderQuestion(table, rows, yieldControl),
    numberUnit: await findNumberUnitQuestion(table, rows, yieldControl),
    clockUnit: await findClockUnitQuestion(table, rows, yieldControl),
  };
  const errors = keys(questions).flatMap((name) => {
    const question = questions[name];
    if (!question || question.suggestedAnswer || pilotAnswers[name]) return [];
    const { rowNumber, columnName, cell } = question.sample;
    return { rowNumber, columnName, message: `${quoteCell(cell)} ${AMBIGUITY_MESSAGES[name]}` };
  });
  const answers: ImportAnswers = {
    dateOrder: questions.dateOrder?.suggestedAnswer ?? 'monthFirst',
    numberUnit: questions.numberUnit?.suggestedAnswer ?? 'minutes',
    clockUnit: questions.clockUnit?.suggestedAnswer ?? 'hours',
    ...pilotAnswers,
  };
  return { questions, answers, errors };
}
