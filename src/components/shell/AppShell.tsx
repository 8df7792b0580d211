import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { NextStep, Page } from '@/components/ui';
import { useLaunch } from '@/hooks/useLaunch';
import { system } from '@/services/system/system';
import { MAX_WIDTH_PX, palettes } from '@/theme';

import { ResumeOffer } from '../draft/ResumeOffer';
import { covering } from './covering';

export function AppShell() {
  const { isReady, error, retry } = useLaunch();
  return (
    <GestureHandlerRootView style={styles.window}>
      <StatusBar style="dark" />
      <View style={styles.app}>
        {isReady && (
          <Stack
            screenLayout={covering.screenLayout}
            screenOptions={{ headerShown: false, presentation: covering.presentation }}
          />
        )}
        {isReady && <ResumeOffer />}
        {error !== undefined && (
          <Page title="Bird Observation Bearing">
            <NextStep
              action={{ label: 'Try again', onPress: retry }}
              icon="lock-closed-outline"
              text={`Nothing was changed or deleted. ${system.openFailureHint}\n\n${error}`}
              title="Your records cannot be opened"
            />
          </Page>
        )}
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: { alignItems: 'center', backgroundColor: palettes.light.page, flex: 1 },
  app: { flex: 1, maxWidth: MAX_WIDTH_PX, width: '100%' },
});
