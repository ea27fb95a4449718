import type {
  AnswerResult,
  ChecklistRun,
  ChecklistRunFields,
} from '@drone-pilot/domain/checklists/checklist-run';
import type { RiskRating } from '@drone-pilot/domain/checklists/risk';
import { resumeRun } from '@drone-pilot/domain/checklists/run-resumption';
import {
  findOpenStepKey,
  isStepOpen,
  markSoloFlight,
} from '@drone-pilot/domain/checklists/run-steps';
import { setRiskRating, updateAnswer } from '@drone-pilot/domain/checklists/run-transitions';
import {
  parseAuthorizationForm,
  type AuthorizationFormValues,
} from '@drone-pilot/domain/jobs/authorization-form';
import { createEventChannel } from '@drone-pilot/local-store/event-channel';
import type { LocalStore } from '@drone-pilot/local-store/local-store';
import { deleteRecord } from '@drone-pilot/local-store/records/record-repository';
import {
  saveRunCompletion,
  type RunTexts,
} from '@drone-pilot/local-store/repositories/run-lifecycle';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createRunAutosave, type RunAutosave, type UpdateKind } from './run-autosave';
import type { RunSite } from './use-run-site';

const LOADING_SITE: RunSite = {
  weatherPosition: null,
  areaPosition: null,
  briefing: null,
  metarSnapshot: null,
  defaultSiteName: '',
  isLoading: true,
};

/** A part keeps its identity until its content changes. */
export interface RunState {
  /** The run as it continues here and now, with the edits that are not written yet. */
  run: ChecklistRunFields;
  site: RunSite;
  /** Null once no step is open, until the pilot selects one. */
  currentStepKey: string | null;
  mode: 'answering' | 'editingNote' | 'editingDetails';
  /** What the pilot has typed of an authorization that is not valid yet. */
  incompleteAuthorization: AuthorizationFormValues | null;
}

export interface RunController extends Pick<RunAutosave, 'flushUpdates' | 'reloadRun'> {
  runId: string;
  getState: () => RunState;
  subscribe: (listener: () => void) => () => void;
  setSite: (site: RunSite) => void;
  setMode: (mode: RunState['mode']) => void;
  selectStep: (stepKey: string, mode?: RunState['mode']) => void;
  /** Stays on the current step if that is open. */
  selectOpenStep: () => void;
  answerItem: (itemKey: string, result: AnswerResult) => void;
  rateRisk: (rating: RiskRating) => void;
  markSoloFlight: () => void;
  setNote: (itemKey: string, note: string) => void;
  setTexts: (texts: Partial<RunTexts>) => void;
  setAuthorization: (values: AuthorizationFormValues | null) => void;
  completeRun: () => Promise<void>;
  discardRun: () => Promise<void>;
}

type RunEdit = (run: ChecklistRunFields, timestamp: string) => ChecklistRunFields;

/** Holds the state of an open run outside React, so that an edit renders only what it changes. */
export function createRunController(
  store: LocalStore,
  initialRun: ChecklistRun,
  onSaveError: (error: unknown) => void,
): RunController {
  const stateEvents = createEventChannel<void>();
  const autosave = createRunAutosave(store, initialRun, {
    onChange: publishState,
    onError(error) {
      selectedStepKey = mode === 'editingNote' ? selectedStepKey : null;
      onSaveError(error);
    },
  });
  let site = LOADING_SITE;
  let mode: RunState['mode'] = 'answering';
  /** Null selects the first open step. */
  let selectedStepKey: string | null = null;
  let incompleteAuthorization: AuthorizationFormValues | null = null;
  let state = computeState();

  function computeRun(): ChecklistRunFields {
    return resumeRun(autosave.getRun(), site, store.clock.getCurrentTime());
  }

  function computeState(): RunState {
    const run = computeRun();
    const currentStepKey = selectedStepKey ?? findOpenStepKey(run);
    return { run, site, mode, currentStepKey, incompleteAuthorization };
  }

  function publishState(): void {
    state = replaceEqualDeep(state, computeState());
    stateEvents.emit();
  }

  /**
   * The effects of `resumeRun` are stored only with an edit. The last write wins, so a write of
   * their own would replace the answers that another device has not synced yet.
   */
  function addEdit(kind: UpdateKind, editRun: RunEdit): void {
    const editSite = site;
    const editTime = store.clock.getCurrentTime();
    autosave.addUpdate(kind, (run) =>
      editRun(resumeRun(run, editSite, editTime), editTime.toISOString()),
    );
  }

  function editText(editRun: RunEdit): void {
    addEdit('text', editRun);
    publishState();
  }

  function selectStep(stepKey: string | null, nextMode: RunState['mode'] = 'answering'): void {
    selectedStepKey = stepKey;
    mode = nextMode;
    publishState();
  }

  function answerStep(editRun: RunEdit): void {
    addEdit('answer', editRun);
    selectStep(findOpenStepKey(computeRun(), state.currentStepKey));
  }

  return {
    runId: initialRun.id,
    getState: () => state,
    subscribe: stateEvents.subscribe,
    flushUpdates: autosave.flushUpdates,
    reloadRun: autosave.reloadRun,
    setSite(nextSite) {
      site = nextSite;
      publishState();
    },
    setMode: (nextMode) => selectStep(selectedStepKey, nextMode),
    selectStep,
    selectOpenStep: () => selectStep(findOpenStepKey(state.run, state.currentStepKey)),
    answerItem(itemKey, result) {
      answerStep((run, answeredAt) => updateAnswer(run, itemKey, { result, answeredAt }));
      const lacksMitigation = result === 'pass' && isStepOpen(state.run, itemKey);
      if (lacksMitigation) selectStep(itemKey, 'editingNote');
    },
    rateRisk: (rating) => answerStep((run) => setRiskRating(run, rating)),
    markSoloFlight: () => answerStep(markSoloFlight),
    setNote: (itemKey, note) => editText((run) => updateAnswer(run, itemKey, { note })),
    setTexts: (texts) => editText((run) => ({ ...run, ...texts })),
    setAuthorization(values) {
      const result = values && parseAuthorizationForm(values);
      const authorization = result?.isValid ? result.fields : null;
      incompleteAuthorization = authorization ? null : values;
      editText((run) => ({ ...run, authorization }));
    },
    async completeRun() {
      if (await autosave.flushUpdates()) await saveRunCompletion(store, initialRun.id, site);
    },
    async discardRun() {
      await autosave.flushUpdates();
      await deleteRecord(store, 'run', initialRun.id);
    },
  };
}
