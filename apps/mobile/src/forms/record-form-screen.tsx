import type { PropsWithChildren, ReactNode } from 'react';
import { useIsKeyboardVisible } from '../ui/keyboard';
import { confirmAction } from '../platform/dialogs';
import { Button } from '../ui/controls/button';
import { DoubleTapGuard } from '../ui/controls/double-tap-guard';
import { Notice } from '../ui/status/notice';
import { Screen } from '../ui/layout/screen';
import { Text } from '../ui/text';
import type { RecordForm } from './use-record-form';

interface RecordFormScreenProps<Values> extends PropsWithChildren {
  title: string;
  form: RecordForm<Values>;
  /** Pinned above Save. */
  summary?: ReactNode;
}

/** The screen around the fields of a record: the draft notice above them and Save below. */
export function RecordFormScreen<Values>({
  title,
  form,
  summary,
  children,
}: RecordFormScreenProps<Values>): ReactNode {
  const isKeyboardVisible = useIsKeyboardVisible();

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Discard unsaved changes?',
      message: "What you typed and didn't save will be removed.",
      confirmLabel: 'Discard',
    });
    if (isConfirmed) form.discardDraft();
  }

  const footer = (
    <>
      {summary}
      {form.firstError !== undefined && (
        <Text variant="label" color="danger" numberOfLines={isKeyboardVisible ? 1 : undefined}>
          Not saved. {form.firstError}
        </Text>
      )}
      <Button label="Save" isBusy={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
  return (
    <>
      <Screen title={title} footer={footer}>
        {form.draftStatus === 'restored' && (
          <Notice
            tone="accent"
            message="Your unsaved changes were restored."
            action={{ label: 'Discard', onPress: () => void confirmDiscard() }}
          />
        )}
        {form.draftStatus === 'writeFailed' && (
          <Notice
            tone="danger"
            message="Couldn't keep a draft. Save before you leave this screen."
          />
        )}
        {children}
      </Screen>
      <DoubleTapGuard />
    </>
  );
}
