import type { ImportChoices } from '@drone-pilot/domain/logbook-import/parse-options';
import type { ImportPreview } from '../use-import-preview';

export interface PreviewSectionProps {
  preview: ImportPreview;
  choices: ImportChoices;
  /** Replaces the properties that `changedChoices` has. */
  onChange: (changedChoices: ImportChoices) => void;
}
