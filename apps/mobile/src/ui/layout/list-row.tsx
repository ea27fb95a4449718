import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconComponent } from '../icon';
import { Text } from '../text';
import { createThemedStyles, SPACING } from '../theme';
import { Touchable } from '../controls/touchable';
import { RowContent } from './row-content';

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
  const content = (
    <>
      {icon && <Icon icon={icon} color="accent" size={22} />}
      <RowContent trailing={trailing} style={styles.texts}>
        <Text variant="strong">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </RowContent>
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
}));
