import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { confirmAction } from '../platform/dialogs';
import { showErrorAlert } from '../platform/error-alert';
import { useSessionController } from '../session/session-provider';
import { Button } from '../ui/controls/button';
import { FullScreenView } from '../ui/layout/full-screen-view';
import { EmptyState } from '../ui/status/empty-state';
import { layoutStyles, SPACING } from '../ui/theme';

const DOWNLOAD_CONFIRMATION = {
  title: 'Download your logbook again?',
  message:
    "Everything that has synced comes back. Drafts and entries that hadn't synced stay in the old file, which is set aside until you sign out.",
  confirmLabel: 'Download',
};

/** Replaces the app while the stored account's database cannot be read. */
export function DatabaseFailureScreen(): ReactNode {
  const { restoreSession, replaceDamagedDatabase, signOut } = useSessionController();
  const insets = useSafeAreaInsets();

  async function confirmDownload(): Promise<void> {
    if (await confirmAction(DOWNLOAD_CONFIRMATION)) await replaceDamagedDatabase();
  }

  function runAction(errorTitle: string, action: () => Promise<void>): void {
    action().catch((error: unknown) => showErrorAlert(errorTitle, error));
  }

  return (
    <FullScreenView>
      <ScrollView
        style={{ marginTop: insets.top, marginBottom: insets.bottom }}
        contentContainerStyle={[layoutStyles.column, styles.content]}
      >
        <EmptyState
          icon={CircleAlert}
          title="Couldn't open your logbook"
          message="Nothing was deleted. Check that this device has free storage. If it has, the file may be damaged, and you can download your logbook again."
        />
        <Button label="Try again" onPress={() => void restoreSession()} />
        <Button
          variant="secondary"
          label="Download again"
          onPress={() => runAction("Couldn't start the download", confirmDownload)}
        />
        <Button
          variant="plain"
          label="Sign out"
          onPress={() => runAction("Couldn't sign out", signOut)}
        />
      </ScrollView>
    </FullScreenView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, padding: SPACING.lg },
});
