import BookOpen from 'lucide-react-native/icons/book-open';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { Image, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import logo from '../../../assets/logo.png';
import { useAppServices } from '../../app-services';
import { openPrivacyPolicy } from '../../platform/links';
import { useSessionState } from '../../session/session-provider';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icon';
import { Notice } from '../../ui/status/notice';
import { OfflineNotice } from '../../ui/status/offline-notice';
import { PinnedTextScope, Text } from '../../ui/text';
import { createThemedStyles, layoutStyles, SPACING } from '../../ui/theme';
import { SignInControl } from './sign-in-control';

const HIGHLIGHTS = [
  { icon: ClipboardCheck, text: 'Pre-flight checklists built on Part\u00A0107' },
  { icon: BookOpen, text: 'A free logbook that stays yours' },
  { icon: WifiOff, text: 'Works in the field with no signal' },
];

export function SignInScreen(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const state = useSessionState();
  const { apiUrl } = useAppServices();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollView contentContainerStyle={[layoutStyles.column, styles.cover]}>
        <Image source={logo} aria-hidden style={styles.logo} />
        <Text role="heading" variant="display" color="onBand" maxFontSizeMultiplier={1.5}>
          Drone Pilot Checklist
        </Text>
        <View>
          {HIGHLIGHTS.map(({ icon, text }) => (
            <View key={text} style={styles.highlight}>
              <Icon icon={icon} color="onBandMuted" />
              <Text color="onBand" style={layoutStyles.fill}>
                {text}
              </Text>
            </View>
          ))}
        </View>
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
        <PinnedTextScope>
          <View style={[layoutStyles.column, styles.footerContent]}>
            {state.status === 'signedOut' && state.isAccountDeleted && (
              <Notice tone="neutral" message="Your account and its data were deleted." />
            )}
            <OfflineNotice message="Signing in needs a signal. After that, the app works without one." />
            <SignInControl />
            <View style={styles.privacyNote}>
              <Text variant="caption" color="textMuted">
                No password, no ads, no tracking.
              </Text>
              <Touchable role="link" onPress={() => openPrivacyPolicy(apiUrl)}>
                <Text variant="caption" color="accent" style={styles.linkText}>
                  Privacy policy
                </Text>
              </Touchable>
            </View>
          </View>
        </PinnedTextScope>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.band },
  cover: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl, padding: SPACING.xl },
  logo: { width: 88, height: 88 },
  highlight: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.bandRule,
  },
  footer: { backgroundColor: colors.surface },
  footerContent: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.sm,
  },
  privacyNote: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
  linkText: { textDecorationLine: 'underline' },
}));
