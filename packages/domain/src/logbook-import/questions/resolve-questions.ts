import { keys } from 'remeda';
import { quoteCell, type ImportProblem } from '../import-problem';
import { findDateOrderQuestion } from './date-order-question';
import { findClockUnitQuestion, findNumberUnitQuestion } from './duration-questions';
import {
  findFlightKindQuestion,
  findSimulatorTimeQuestion,
  findWholeHoursQuestion,
} from './hours-questions';
import type { ImportAnswers, ImportQuestions } from './import-question';
import type { QuestionSource } from './sample-column';

const AMBIGUITY_MESSAGES: Record<keyof ImportAnswers, string> = {
  dateOrder: 'could be month first or day first in this file. Choose the date order.',
  numberUnit: 'has no unit. Choose hours, minutes or seconds.',
  clockUnit: 'could be hours and minutes, or minutes and seconds. Choose the unit.',
  wholeHours: 'may be part of the flight time. Choose whether to add it.',
  simulatorTime: 'may be part of the flight time in its row. Choose whether it is.',
  unknownFlightKind: 'could mean a real flight or a simulator session. Choose which.',
};

interface QuestionResolution {
  questions: ImportQuestions;
  answers: ImportAnswers;
  /** One for each question that has neither the pilot's answer nor a suggested one. */
  errors: ImportProblem[];
}

export async function resolveQuestions(
  source: QuestionSource,
  pilotAnswers: Partial<ImportAnswers> = {},
): Promise<QuestionResolution> {
  const numberUnit = await findNumberUnitQuestion(source);
  const clockUnit = await findClockUnitQuestion(source);
  const units = {
    numberUnit: pilotAnswers.numberUnit ?? numberUnit?.suggestedAnswer ?? 'minutes',
    clockUnit: pilotAnswers.clockUnit ?? clockUnit?.suggestedAnswer ?? 'hours',
  };
  const questions = {
    dateOrder: await findDateOrderQuestion(source),
    numberUnit,
    clockUnit,
    wholeHours: await findWholeHoursQuestion(source),
    simulatorTime: await findSimulatorTimeQuestion(source, units),
    unknownFlightKind: await findFlightKindQuestion(source),
  };
  const errors = keys(questions).flatMap((name) => {
    const question = questions[name];
    if (!question || question.suggestedAnswer || pilotAnswers[name]) return [];
    const { rowNumber, columnName, cell } = question.sample;
    return { rowNumber, columnName, message: `${quoteCell(cell)} ${AMBIGUITY_MESSAGES[name]}` };
  });
  const answers: ImportAnswers = {
    dateOrder: questions.dateOrder?.suggestedAnswer ?? 'monthFirst',
    ...units,
    wholeHours: questions.wholeHours?.suggestedAnswer ?? 'added',
    simulatorTime: questions.simulatorTime?.suggestedAnswer ?? 'included',
    unknownFlightKind: questions.unknownFlightKind?.suggestedAnswer ?? 'real',
    ...pilotAnswers,
  };
  return { questions, answers, errors };
}
