import { router } from 'expo-router';

import {
  Answer,
  Button,
  LabelledValue,
  Notice,
  Page,
  Panel,
  Placeholder,
  SideBySide,
  Txt,
} from '@/components/ui';
import { LIMITS } from '@/config/limits';
import { formatBytes } from '@/domain/media/media';
import { countOf } from '@/domain/observation/record';
import { useExport } from '@/hooks/useExport';
import { selectOpenDrafts, useDraftStore } from '@/store/draftStore';
import { useRecordsStore } from '@/store/recordsStore';

import { leavePage } from '../shell/navigation';
import { ListNotice, ProgressPanel } from './Reports';

export function ExportScreen() {
  const ids = useRecordsStore((state) => state.exportIds);
  const { estimatedBytes, progress, result, error, create, cancel, shareAgain } = useExport(ids);
  const openCount = useDraftStore((state) => selectOpenDrafts(state).length);

  if (ids.length === 0) {
    return (
      <Page onBack={leavePage} title="Export">
        <Placeholder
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
        progress ? (
          <Button label="Cancel" onPress={cancel} undoes />
        ) : (
          <Button
            icon="archive-outline"
            label="Create ZIP"
            onPress={() => create('zip')}
            variant="primary"
          />
        )
      }
      onBack={leavePage}
      title="Export"
    >
      <Panel>
        <SideBySide>
          <LabelledValue
            label="Selected"
            value={countOf(ids.length, 'observation')}
            variant="title"
          />
          <LabelledValue
            label="Estimated size"
            value={estimatedBytes === undefined ? '–' : formatBytes(estimatedBytes)}
            variant="title"
          />
        </SideBySide>
      </Panel>
      {progress && (
        <ProgressPanel
          name="Export progress"
          fraction={progress.fraction}
          title={`Creating the ${progress.kind.toUpperCase()}`}
        />
      )}
      {error && (
        <Answer
          text={error}
          title={result ? 'It could not be shared' : 'The export was stopped, and no file was kept'}
          tone="coral"
        />
      )}
      {result && (
        <Answer title={`${result.name} is ready`} tone="green">
          <Button icon="share-outline" label="Share again" onPress={shareAgain} />
        </Answer>
      )}
      {result && (
        <ListNotice
          lines={result.missing}
          title={`${countOf(result.missing.length, 'missing media file')} left out`}
        />
      )}
      {ids.length > LIMITS.restoreRecords && (
        <Notice
          text="For a backup, export them in parts: filter the list by date."
          title={`A restore takes at most ${countOf(LIMITS.restoreRecords, 'observation')}`}
        />
      )}
      {openCount > 0 && (
        <Notice
          text="An export holds only what is saved. Open bearings wait on Capture."
          title={`${countOf(openCount, 'open bearing')} ${openCount === 1 ? 'is' : 'are'} not included`}
          tone="blue"
        />
      )}
      <Txt tone="muted">
        The ZIP holds the records as JSON, CSV and GPX, and their media. For a map app, use Share
        GPX. Both show exact positions, so share nest sites with care.
      </Txt>
      <Button
        disabled={progress !== null}
        icon="map-outline"
        label="Share GPX"
        onPress={() => create('gpx')}
      />
    </Page>
  );
}
