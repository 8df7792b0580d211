import { router } from 'expo-router';

import { Button, Cluster, Fact, Meter, NextStep, Notice, Page, Panel, Txt } from '@/components/ui';
import { formatBytes } from '@/domain/media/media';
import { countOf } from '@/domain/observation/record';
import { useExport } from '@/hooks/useExport';
import { useRecordsStore } from '@/store/recordsStore';

import { leavePage } from '../shell/navigation';

const MAX_LISTED = 20;

export function ExportScreen() {
  const ids = useRecordsStore((state) => state.exportIds);
  const { estimatedBytes, progress, result, error, create, cancel, shareAgain } = useExport(ids);

  if (ids.length === 0) {
    return (
      <Page onBack={leavePage} title="Export">
        <NextStep
          action={{ label: 'Open the list', onPress: () => router.dismissTo('/observations') }}
          icon="archive-outline"
          text="Select observations in the list first."
          title="Nothing selected"
        />
      </Page>
    );
  }

  return (
    <Page
      footer={
        progress === null ? (
          <Button icon="archive-outline" label="Create ZIP" onPress={create} variant="primary" />
        ) : (
          <Button label="Cancel" onPress={cancel} />
        )
      }
      onBack={leavePage}
      title="Export"
    >
      <Panel>
        <Cluster>
          <Fact label="Selected" value={countOf(ids.length, 'observation')} variant="title" />
          <Fact
            label="Estimated size"
            value={estimatedBytes === undefined ? '–' : formatBytes(estimatedBytes)}
            variant="title"
          />
        </Cluster>
      </Panel>
      <Txt tone="muted">
        The ZIP holds the records as JSON and CSV, and their media. It shows exact positions, so
        share nest sites with care.
      </Txt>
      {progress !== null && (
        <Panel title={`Creating the ZIP: ${Math.round(progress * 100)} %`}>
          <Meter name="Export progress" share={progress} tone="action" />
        </Panel>
      )}
      {error && (
        <Notice
          text={error}
          title={result ? 'It could not be shared' : 'The export was stopped, and no file was kept'}
          tone="coral"
        />
      )}
      {result && (
        <Notice title={`${result.name} is ready`} tone="green">
          <Button icon="share-outline" label="Share again" onPress={shareAgain} />
        </Notice>
      )}
      {result && result.missing.length > 0 && (
        <Notice
          text={result.missing.slice(0, MAX_LISTED).join('\n')}
          title={`${countOf(result.missing.length, 'missing media file')} left out`}
        />
      )}
    </Page>
  );
}
