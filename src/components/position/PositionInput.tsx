import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Chip, Notice, Row, Txt } from '@/components/ui';
import type { StationInput, StationKey } from '@/domain/bearing/bearing.types';
import { observerOf, placeFromFix, placeFromPin } from '@/domain/bearing/place';
import { NO_PLACE } from '@/domain/bearing/resolve';
import type { LatLon } from '@/domain/geo';
import { markerAt } from '@/domain/map/shapes';
import { formatAge } from '@/domain/observation/time';
import { useNow } from '@/hooks/useNow';
import { useLastBearing } from '@/hooks/useRecords';
import { useGps } from '@/hooks/useSensors';
import { choosePlace, followGps } from '@/jobs/editStation';

import { MapCanvas } from '../map/MapCanvas';
import { CoordinatesField } from './CoordinatesField';
import { AccessNotice, FixNotice, PlaceNotice } from './GpsNotices';
import { PlaceSummary } from './PlaceSummary';

type PositionInputProps = {
  stationKey: StationKey;
  station: StationInput;
  title: string;
  /** A place already entered, which the map shows too. */
  landmark?: LatLon | null;
  isInsisting: boolean;
  onSubmit(): void;
};

/** The one way to enter a position: GPS, a pin, typed text, or the last record's. */
export function PositionInput({
  stationKey,
  station,
  title,
  landmark,
  isInsisting,
  onSubmit,
}: PositionInputProps) {
  const { fix } = useGps();
  const now = useNow();
  const last = useLastBearing();
  const [way, setWay] = useState(station.place?.source === 'pin' ? 'pin' : null);
  const isLive = station.gps === 'live';
  const place = isLive && fix ? placeFromFix(fix, now) : station.place;
  const centre = place ?? landmark ?? fix ?? (last && observerOf(last));

  function choose(next: typeof way, apply?: () => void) {
    Keyboard.dismiss();
    setWay(next);
    apply?.();
  }

  return (
    <>
      <Row wraps>
        <Chip
          icon="locate"
          isOn={station.gps !== 'off' && way !== 'pin'}
          label="GPS"
          onPress={() => choose(null, () => followGps(stationKey))}
        />
        <Chip
          icon="pin-outline"
          isOn={way === 'pin'}
          label="Pin on map"
          onPress={() => choose('pin')}
        />
        {last && stationKey === 'first' && (
          <Chip
            icon="repeat"
            isOn={way === 'last'}
            label="Same place as last"
            onPress={() => choose('last', () => choosePlace(stationKey, observerOf(last)))}
          />
        )}
      </Row>
      <CoordinatesField
        isInsisting={isInsisting}
        onChange={(typed, text) => {
          setWay(null);
          choosePlace(stationKey, typed, text);
        }}
        onSubmit={onSubmit}
        station={station}
      />
      {isInsisting && !place && !station.placeText && <Notice title={NO_PLACE} tone="coral" />}
      {way === 'pin' && (
        <>
          <Txt tone="muted" variant="small">
            Zoom in, then tap where you stand.
          </Txt>
          <MapCanvas
            frame={{ key: 'pin', points: centre ? [centre] : [] }}
            height={300}
            isInteractive
            markers={[
              landmark && markerAt('observer', landmark, 'First station'),
              place && markerAt('observer', place, title),
            ].flatMap((marker) => marker ?? [])}
            onPick={(point, scale) => choosePlace(stationKey, placeFromPin(point, scale))}
          />
        </>
      )}
      {place && (
        <PlaceSummary
          note={isLive && fix ? `Live, ${formatAge(now - fix.atMs)} old` : undefined}
          place={place}
          title={title}
        />
      )}
      {isLive ? <FixNotice /> : place && <PlaceNotice nowMs={now} place={place} />}
      <AccessNotice />
    </>
  );
}
