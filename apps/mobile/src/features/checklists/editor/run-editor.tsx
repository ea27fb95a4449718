import type { ChecklistRun } from '@drone-pilot/domain/checklists/checklist-run';
import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { getRunTitle } from '../../../components/checklist/run-row';
import { confirmAction } from '../../../platform/dialogs';
import { useLocalMutation } from '../../../session/local-queries';
import { IconButton } from '../../../ui/controls/button';
import { DoubleTapGuard } from '../../../ui/controls/double-tap-guard';
import { ScreenFrame } from '../../../ui/layout/screen-frame';
import { RunDetailsForm } from './run-details-form';
import { RunFooter } from './run-footer';
import { RunSummaryBar } from './run-summary-bar';
import { RunProvider, useRunController, useRunState } from './state/run-context';
import { StepList } from './steps/step-list';

const DISCARD_CONFIRMATION = {
  title: 'Discard this checklist?',
  message: 'Its answers and notes will be removed.',
  confirmLabel: 'Discard',
};

/** On a small phone, the keyboard leaves no room for both the summary and a note. */
function RunTopBar(): ReactNode {
  return useRunState(({ mode }) => mode !== 'editingNote') && <RunSummaryBar />;
}

function RunEditorContent({ title }: { title: string }): ReactNode {
  const { discardRun } = useRunController();
  const isEditingDetails = useRunState(({ mode }) => mode === 'editingDetails');
  const discard = useLocalMutation("Couldn't discard the checklist", async () => {
    if (!(await confirmAction(DISCARD_CONFIRMATION))) return;
    await discardRun();
    router.back();
  });

  if (isEditingDetails) return <RunDetailsForm title={title} />;
  return (
    <ScreenFrame
      title={title}
      headerActions={
        <IconButton
          icon={Trash}
          label="Discard checklist"
          color="onBand"
          onPress={discard.mutate}
        />
      }
      topBar={<RunTopBar />}
      footer={<RunFooter />}
    >
      <StepList />
    </ScreenFrame>
  );
}

/** The controls of the next step appear under the thumb that answered the last one. */
function StepChangeGuard(): ReactNode {
  return (
    <DoubleTapGuard key={useRunState(({ mode, currentStepKey }) => `${mode}:${currentStepKey}`)} />
  );
}

export function RunEditor({ initialRun }: { initialRun: ChecklistRun }): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <RunProvider initialRun={initialRun}>
      <RunEditorContent title={getRunTitle(initialRun)} />
      <StepChangeGuard />
    </RunProvider>
  );
}
