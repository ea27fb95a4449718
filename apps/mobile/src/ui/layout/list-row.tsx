import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconComponent } from '../icon';
import { Text } from '../text';
import { createThemedStyles, SPACING } from '../theme';
import { Touchable } from '../controls/touchable';
import { RowContent } from '../row-content';

interface ListRowProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  trailing?: ReactNode;
  onPress?: () => void;
  /** If defined, the row is a radio button rather than a link to another screen. */
  isSelected?: boolean;
  /** If defined, the row unfolds content below it rather than opening another screen. */
  isExpanded?: boolean;
}

function getIndicatorIcon(isSelected?: boolean, isExpanded?: boolean): IconComponent {
  if (isSelected !== undefined) return isSelected ? CircleCheck : Circle;
  if (isExpanded !== undefined) return isExpanded ? ChevronUp : ChevronDown;
  return ChevronRight;
}

/** A ruled row. `children` appear below the subtitle. Screen readers read all of its text. */
export function ListRow({
  title,
  subtitle,
  icon,
  trailing,
  onPress,
  isSelected,
  isExpanded,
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

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-expanded={isExpanded}
      onPress={() => onPress()}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      {content}
      <Icon
        icon={getIndicatorIcon(isSelected, isExpanded)}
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
