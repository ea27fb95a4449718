import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColumnStyle } from '../../ui/wide-layout';
import { Text } from '../../ui/text';
import { createThemedStyles, SPACING } from '../../ui/theme';

/** The company's name on the header band. Use it as the `topBar` of a screen. */
export function CompanyHeading({ name, caption }: { name: string; caption: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.band}>
      <View style={[useColumnStyle(), styles.content]}>
        <Text variant="overline" color="onBandMuted" maxFontSizeMultiplier={1.4}>
          {caption}
        </Text>
        <Text
          role="heading"
          variant="title"
          color="onBand"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {name}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  band: { backgroundColor: colors.band },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
}));
