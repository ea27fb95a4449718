import { Tabs } from 'expo-router/js-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import House from 'lucide-react-native/icons/house';
import MapIcon from 'lucide-react-native/icons/map';
import Menu from 'lucide-react-native/icons/menu';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';
import { Icon } from '../ui/icon';
import { FONTS, useColors } from '../ui/theme';
import { HEADER_OPTIONS } from './navigation-theme';

// A phone enables react-native-screens by default. Without it, a browser draws the hidden tabs.
if (Platform.OS === 'web') enableScreens();

const TAB_BAR_HEIGHT = 58;

const TABS = [
  { name: 'index', label: 'Home', icon: House },
  { name: 'checklist', label: 'Checklist', icon: ClipboardCheck },
  { name: 'map', label: 'Map', icon: MapIcon },
  { name: 'logbook', label: 'Logbook', icon: BookOpen },
  { name: 'more', label: 'More', icon: Menu },
];

export function TabLayout(): ReactNode {
  const colors = useColors();
  const safeAreaBottom = useSafeAreaInsets().bottom;
  return (
    <Tabs
      screenOptions={{
        ...HEADER_OPTIONS,
        headerTitleAlign: 'left',
        headerTitleContainerStyle: { flexShrink: 1 },
        tabBarActiveTintColor: colors.accent,
        tabBarActiveBackgroundColor: colors.accentSoft,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelStyle: {
          fontFamily: FONTS.semibold,
          fontWeight: 'normal',
          fontSize: 12,
          lineHeight: 16,
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + safeAreaBottom, backgroundColor: colors.surface },
      }}
    >
      {TABS.map(({ name, label, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: label,
            tabBarLabel: label,
            tabBarAccessibilityLabel: `${label} tab`,
            tabBarIcon: ({ focused }) => (
              <Icon icon={icon} size={22} color={focused ? 'accent' : 'textMuted'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
