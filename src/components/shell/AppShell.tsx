import { Stack } from 'expo-router';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Page, Placeholder } from '@/components/ui';
import { useLaunch } from '@/hooks/useLaunch';
import { system } from '@/services/system/system';
import { MAX_WIDTH_PX } from '@/theme';

import { AppWindow } from './AppWindow';
import { covering } from './covering';

export function AppShell() {
  const { isReady, error, retry } = useLaunch();
  const { bottom } = useSafeAreaInsets();
  return (
    <AppWindow>
      {/* Once for all screens: one that mounts while the keyboard is open would never hear of it.
          Edge to edge, Android no longer resizes for the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.app}>
        {isReady && (
          <Stack
            screenLayout={covering.screenLayout}
            screenOptions={{
              headerShown: false,
              presentation: covering.presentation,
              // From iOS 26, dragging a map to the right would step back.
              fullScreenGestureEnabled: false,
            }}
          />
        )}
        {error !== undefined && (
          <Page title="Bird Observation Bearing">
            <Placeholder
              action={{ label: 'Try again', onPress: retry }}
              icon="lock-closed-outline"
              text={`Nothing was changed or deleted. ${system.openFailureHint}\n\n${error}`}
              title="Your records cannot be opened"
            />
          </Page>
        )}
      </KeyboardAvoidingView>
    </AppWindow>
  );
}

const styles = StyleSheet.create({
  app: { alignSelf: 'center', flex: 1, maxWidth: MAX_WIDTH_PX, width: '100%' },
});
