import type { ErrorBoundaryProps } from 'expo-router';

import { Page, Placeholder } from '@/components/ui';

import { AppWindow } from './AppWindow';
import { leavePage, openCapture } from './navigation';

type LoadFailureProps = { error: string; retry(): void };

export function LoadFailure({ error, retry }: LoadFailureProps) {
  return (
    <Placeholder
      action={{ label: 'Try again', onPress: retry }}
      icon="alert-circle-outline"
      text={error}
      title="This could not be loaded"
    />
  );
}

export function Crashed({ error, retry }: ErrorBoundaryProps) {
  return (
    <AppWindow>
      <Page title="Something went wrong">
        <LoadFailure
          error={`Your records and what you were entering are kept.\n\n${error.message}`}
          retry={() => void retry()}
        />
      </Page>
    </AppWindow>
  );
}

export function NoObservations() {
  return (
    <Placeholder
      action={{ label: 'Capture', onPress: openCapture }}
      icon="telescope-outline"
      text="Point the phone at a bird and take your first bearing. Coming from another phone? Restore its export in Settings, on the Capture tab."
      title="No observations yet"
    />
  );
}

export function NotFound({ what }: { what: string }) {
  return (
    <Page onBack={leavePage} title="Not found">
      <Placeholder
        action={{ label: 'Go back', onPress: leavePage }}
        icon="help-outline"
        text="It may have been deleted, or the link is wrong."
        title={`This ${what} does not exist`}
      />
    </Page>
  );
}
