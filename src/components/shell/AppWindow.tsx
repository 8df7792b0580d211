import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { PaletteContext, palettes, useSystemScheme } from '@/theme';

/** Gives the system's light or dark to the app, and to what shows behind it while screens slide. */
export function AppWindow({ children }: { children: ReactNode }) {
  const scheme = useSystemScheme();
  const palette = palettes[scheme];
  const theme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  useEffect(() => void setBackgroundColorAsync(palette.page), [palette]);
  return (
    <GestureHandlerRootView style={[styles.window, { backgroundColor: palette.page }]}>
      <StatusBar style="auto" />
      <ThemeProvider value={{ ...theme, colors: { ...theme.colors, background: palette.page } }}>
        <PaletteContext value={palette}>{children}</PaletteContext>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ window: { flex: 1 } });
