import type { DroneFormValues } from '@drone-pilot/domain/fleet/drone-form';
import {
  convertModelToForm,
  listModelSuggestions,
} from '@drone-pilot/domain/fleet/model-suggestions';
import type { WindUnit } from '@drone-pilot/domain/values/wind-speed';
import type { ReactNode } from 'react';
import { isDeepEqual } from 'remeda';
import { ChoiceField } from '../../forms/choice-field';

const MAX_SUGGESTION_COUNT = 4;

interface ModelSuggestionsProps {
  values: DroneFormValues;
  windUnit: WindUnit;
  onSelect: (update: Partial<DroneFormValues>) => void;
}

/** The models that match the typed one. A model is selected for as long as its figures are unedited. */
export function ModelSuggestions({ values, windUnit, onSelect }: ModelSuggestionsProps): ReactNode {
  const models = listModelSuggestions(values.model).slice(0, MAX_SUGGESTION_COUNT);
  if (models.length === 0) return null;
  const selectedModel = models.find((model) =>
    isDeepEqual(values, { ...values, ...convertModelToForm(model, windUnit) }),
  );

  function selectModel(selectedName: string | undefined): void {
    const model = models.find(({ name }) => name === selectedName);
    if (model) onSelect(convertModelToForm(model, windUnit));
  }

  return (
    <ChoiceField
      label="Common models"
      hint={
        selectedModel
          ? "These are the maker's figures. Change them to match your battery and payload."
          : 'Type to find yours. It fills in the type, weight and wind limit.'
      }
      options={models.map(({ name }) => ({ value: name, label: name }))}
      value={selectedModel?.name}
      onChange={selectModel}
    />
  );
}
