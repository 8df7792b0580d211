import { Tabs } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/ui';
import { palettes, space, textStyles } from '@/theme';

const TABS: { name: string; title: string; icon: IconName }[] = [
  { name: 'index', title: 'Capture', icon: 'compass-outline' },
  { name: 'observations', title: 'Observations', icon: 'list-outline' },
  { name: 'map', title: 'Map', icon: 'map-outline' },
  { name: 'statistics', title: 'Statistics', icon: 'bar-chart-outline' },
];

export function TabShell() {
  const { bottom } = useSafeAreaInsets();
  const { coral, muted, card, border } = palettes.light;
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: coral,
        tabBarInactiveTintColor: muted,
        // Four labels share 360 px; the system's own bars do not scale theirs either.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: textStyles.label,
        tabBarStyle: {
          backgroundColor: card,
          borderTopColor: border,
          height: 62 + bottom,
          paddingTop: space.xs,
        },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size={23} tone={focused ? 'coral' : 'muted'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
