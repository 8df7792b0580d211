import { useMemo, useState } from 'react';

import { Page, RoundButton, Row, Stack } from '@/components/ui';
import type { MapMarker, Viewport } from '@/domain/map/map.types';
import { recordShapes } from '@/domain/map/recordShapes';
import { markerAt } from '@/domain/map/shapes';
import { ANY_DATE } from '@/domain/observation/observation.types';
import { countOf, glanceOf } from '@/domain/observation/record';
import { useRecord, useRecordIndex, useSummaries } from '@/hooks/useRecords';
import { useRecordsStore } from '@/store/recordsStore';

import { DateFilter } from '../observation/DateFilter';
import { ObservationRow } from '../observation/ObservationRow';
import { AccessNotice, FixNotice } from '../position/GpsNotices';
import { LoadFailure } from '../shell/Fallbacks';
import { openRecord } from '../shell/navigation';
import { MapCanvas } from './MapCanvas';
import { SameSpotSheet } from './SameSpotSheet';
import { useMapFrame } from './useMapFrame';

export function MapScreen() {
  const [range, setRange] = useState(ANY_DATE);
  const [view, setView] = useState<Viewport | null>(null);
  const [selectedId, setSelectedId] = useState('');
  const [sameSpot, setSameSpot] = useState<number[] | null>(null);
  const { data: index, error, retry } = useRecordIndex(range);
  const { frame, isLocating, fix, show } = useMapFrame(index);

  const focus = useRecordsStore((state) => state.mapFocus);
  const [shownFocus, setShownFocus] = useState<typeof focus>(null);
  if (focus !== shownFocus) {
    setShownFocus(focus);
    setRange(ANY_DATE);
    setSelectedId(focus?.id ?? '');
    show(focus ?? 'all');
  }

  const { clusters, seqs } = useMemo(
    () => (index && view ? index.inView(view) : { clusters: [], seqs: [] }),
    [index, view],
  );
  const singles = useSummaries(seqs).data ?? [];
  const record = useRecord(selectedId).data;
  const selected = record?.id === selectedId ? glanceOf(record) : null;
  const shapes = recordShapes(
    [...singles.filter(({ id }) => id !== selected?.id), ...(selected ? [selected] : [])],
    selectedId,
  );

  function onMarkerPress(marker: MapMarker) {
    if (marker.kind === 'target') setSelectedId(marker.id);
    const opened = marker.kind === 'cluster' && view && index?.open(marker, view);
    if (!opened) return;
    if ('seqs' in opened) setSameSpot(opened.seqs);
    else show(opened);
  }

  function onRange(next: typeof range) {
    setRange(next);
    setSelectedId('');
    show('all');
  }

  return (
    <Page
      corner={<DateFilter onChange={onRange} range={range} />}
      scrolls={false}
      subtitle={index && countOf(index.count, 'observation')}
      title="Map"
    >
      {error && <LoadFailure error={error} retry={retry} />}
      {isLocating && <AccessNotice />}
      {isLocating && <FixNotice />}
      <MapCanvas
        buttons={<RoundButton icon="locate" name="Locate me" onPress={() => show('me')} />}
        frame={frame}
        isInteractive
        lines={shapes.lines}
        markers={[
          ...(fix ? [markerAt('me', fix, 'Your position')] : []),
          ...shapes.markers,
          ...clusters,
        ]}
        onMarkerPress={onMarkerPress}
        onPick={() => setSelectedId('')}
        onViewChange={setView}
      />
      {selected && (
        <Row>
          <Stack grows>
            <ObservationRow onPress={openRecord} row={selected} />
          </Stack>
          <RoundButton icon="close" name="Close" onPress={() => setSelectedId('')} />
        </Row>
      )}
      {sameSpot && <SameSpotSheet onClose={() => setSameSpot(null)} seqs={sameSpot} />}
    </Page>
  );
}
