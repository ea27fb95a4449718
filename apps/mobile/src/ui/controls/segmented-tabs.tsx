import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColumnStyle } from '../wide-layout';
import type { Option } from './options';
import { Text } from '../text';
import { createThemedStyles } from '../theme';
import { Touchable } from './touchable';

interface SegmentedTabsProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedTabs<Value>({
  options,
  value,
  onChange,
}: SegmentedTabsProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View role="tablist" style={[useColumnStyle(), styles.tabList]}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="tab"
              aria-label={option.label}
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Text
                variant="strong"
                color={isSelected ? 'accent' : 'textMuted'}
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.rule, backgroundColor: colors.surface },
  tabList: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', borderBottomWidth: 3, borderBottomColor: 'transparent' },
  selectedTab: { borderBottomColor: colors.accent },
}));
