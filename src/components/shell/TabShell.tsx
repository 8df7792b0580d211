import { BottomTabBar, Tabs } from 'expo-router/js-tabs';
import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Txt, type IconName } from '@/components/ui';
import { useRest } from '@/components/ui/useRest';
import { space, usePalette } from '@/theme';

import { covering } from './covering';

const TABS: { name: string; title: string; icon: IconName }[] = [
  { name: 'index', title: 'Capture', icon: 'compass-outline' },
  { name: 'observations', title: 'Observations', icon: 'list-outline' },
  { name: 'map', title: 'Map', icon: 'map-outline' },
  { name: 'statistics', title: 'Statistics', icon: 'bar-chart-outline' },
];

/** The bar lies under the last button of pages and sheets, where the second half of a double tap would reach it. */
function DoubleTapCover() {
  return useRest() && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}

export function TabShell() {
  const { bottom } = useSafeAreaInsets();
  const { card, border } = usePalette();
  // The other tabs are built in the background once the first has shown.
  const isFirstRender = useDeferredValue(false, true);
  return (
    <Tabs
      screenLayout={covering.screenLayout}
      screenOptions={{
        headerShown: false,
        lazy: isFirstRender,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: 'below-icon',
        // Four labels share 360 px; the system's own bars do not scale theirs either.
        tabBarLabel: ({ focused, children }) => (
          <Txt
            allowFontScaling={false}
            testID="fixed-size"
            tone={focused ? 'coral' : 'muted'}
            variant="label"
          >
            {children}
          </Txt>
        ),
        tabBarStyle: {
          backgroundColor: card,
          borderTopColor: border,
          height: 62 + bottom,
          paddingTop: space.xs,
        },
      }}
      tabBar={(props) => (
        <View>
          <BottomTabBar {...props} />
          <DoubleTapCover />
        </View>
      )}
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
