import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice, Page, RoundButton, Row, Stack } from '@/components/ui';
import { REST_MS } from '@/components/ui/useRest';
import type { MapMarker, Viewport } from '@/domain/map/map.types';
import { closerView } from '@/domain/map/recordShapes';
import { markerAt } from '@/domain/map/shapes';
import { ANY_DATE } from '@/domain/observation/observation.types';
import { countOf } from '@/domain/observation/record';
import { useMapRecords } from '@/hooks/useMapRecords';
import { useRecordsStore } from '@/store/recordsStore';

import { DateFilter } from '../observation/DateFilter';
import { ObservationRow } from '../observation/ObservationRow';
import { LoadFailure } from '../shell/Fallbacks';
import { openRecord } from '../shell/navigation';
import { LocateNotice } from './LocateNotice';
import { MapCanvas } from './MapCanvas';
import { RecordsSheet, type ListedRecords } from './RecordsSheet';
import { useMapFrame } from './useMapFrame';

export function MapScreen() {
  return <RecordsMap key={useRecordsStore((state) => state.timesErased)} />;
}

function RecordsMap() {
  const [range, setRange] = useState(ANY_DATE);
  const [view, setView] = useState<Viewport | null>(null);
  const [selectedId, setSelectedId] = useState('');
  const [listed, setListed] = useState<ListedRecords | null>(null);
  const { overview, scene, isCurrent, selected, isSelectedGone, error, retry } = useMapRecords(
    range,
    view,
    selectedId,
  );
  const focus = useRecordsStore((state) => state.mapFocus);
  const camera = useMapFrame(focus?.points ?? overview?.extent);

  const [shownFocus, setShownFocus] = useState<typeof focus>(null);
  const [isJumping, setJumping] = useState(false);
  if (focus && focus !== shownFocus) {
    setJumping(true);
    setShownFocus(focus);
    setRange(ANY_DATE);
    setSelectedId(focus.id);
    camera.fitAgain();
  } else if (isSelectedGone) setSelectedId('');
  else if (isJumping && isCurrent) setJumping(false);
  // The groups of the last view would be wrong in the one that "Show on map" jumps to.
  const drawn = isJumping ? undefined : scene;

  const selectedAtMs = useRef(0);

  function onGroundPress() {
    // The callout moves the marker, so the second tap of a double tap lands on the ground.
    if (Date.now() - selectedAtMs.current > REST_MS) select('');
  }

  function select(id: string) {
    selectedAtMs.current = Date.now();
    setSelectedId(id);
    camera.stopLocating();
  }

  function onMarkerPress(marker: MapMarker) {
    const { id, kind, seqs } = marker;
    if (kind === 'target') select(id);
    if (!seqs || !view) return;
    const closer = kind === 'cluster' && closerView(marker, view);
    if (closer) camera.moveTo(closer);
    else setListed({ seqs, where: kind === 'cluster' ? 'at this spot' : 'from here' });
  }

  const endFocus = () => useRecordsStore.setState({ mapFocus: null });

  function onRange(next: typeof range) {
    endFocus();
    setRange(next);
  }

  function showAll() {
    endFocus();
    camera.fitAgain();
  }

  const isFilteredEmpty = overview?.count === 0 && Boolean(range.from || range.to);
  const isAllOutOfView = Boolean(overview?.count) && drawn?.isEmpty;
  const count = `${countOf(overview?.count ?? 0, 'observation')}${isAllOutOfView ? ', out of view' : ''}`;
  return (
    <Page
      corner={
        <View style={styles.dates}>
          <DateFilter onChange={onRange} range={range} />
        </View>
      }
      scrolls={false}
      subtitle={overview ? count : 'Loading…'}
      title="Map"
    >
      {error && <LoadFailure error={error} retry={retry} />}
      <MapCanvas
        buttons={
          <>
            <RoundButton icon="expand" name="Show all" onPress={showAll} />
            <RoundButton icon="locate" name="Locate me" onPress={camera.locate} />
          </>
        }
        callout={
          selectedId !== '' && (
            <Row style={styles.callout}>
              <Stack grows>
                {selected && <ObservationRow onPress={openRecord} row={selected} />}
              </Stack>
              <RoundButton icon="close" name="Close" onPress={() => select('')} />
            </Row>
          )
        }
        frame={camera.frame}
        isInteractive
        lines={drawn?.lines}
        markers={[
          ...(camera.fix ? [markerAt('me', camera.fix, 'Your position')] : []),
          ...(drawn?.markers ?? []),
        ]}
        notice={
          camera.isLocating ? (
            <LocateNotice />
          ) : (
            isFilteredEmpty && (
              <Notice
                text="Tap the dates to change them."
                title="No observations in these dates"
                tone="blue"
              />
            )
          )
        }
        onMarkerPress={onMarkerPress}
        onPick={onGroundPress}
        onViewChange={setView}
      />
      {listed && <RecordsSheet {...listed} onClose={() => setListed(null)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  dates: { maxWidth: 156 },
  // Room for any row before it has loaded, so that the map changes its size only once.
  callout: { minHeight: 98 },
});
