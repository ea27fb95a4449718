import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon, type IconComponent } from '../icon';
import { Text } from '../text';
import { createThemedStyles, SPACING } from '../theme';
import { Touchable } from '../controls/touchable';

/** The window width, at a font scale of 1, below which `trailing` would break the title's words. */
const MIN_INLINE_WIDTH = 240;

interface ListRowProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  trailing?: ReactNode;
  onPress?: () => void;
  /** If defined, the row is a radio button rather than a link to another screen. */
  isSelected?: boolean;
}

/** A ruled row. `children` appear below the subtitle. Screen readers read all of its text. */
export function ListRow({
  title,
  subtitle,
  icon,
  trailing,
  onPress,
  isSelected,
  children,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_INLINE_WIDTH;
  const content = (
    <>
      {icon && <Icon icon={icon} color="accent" size={22} />}
      <View style={styles.texts}>
        <Text variant="strong">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
        {children}
        {isStacked && trailing && <View style={styles.stackedTrailing}>{trailing}</View>}
      </View>
      {!isStacked && trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;

  const isRadio = isSelected !== undefined;
  const radioIcon = isSelected ? CircleCheck : Circle;
  return (
    <Touchable
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      {content}
      <Icon
        icon={isRadio ? radioIcon : ChevronRight}
        color={isSelected ? 'accent' : 'controlBorder'}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
    backgroundColor: colors.surface,
  },
  selectedRow: { backgroundColor: colors.accentSoft },
  texts: { flex: 1, gap: 2 },
  stackedTrailing: { alignItems: 'flex-start' },
}));
