import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Answer, Chip, Row, Txt } from '@/components/ui';
import type { Place } from '@/domain/bearing/bearing.types';
import { placeFromFix, placeFromPin } from '@/domain/bearing/place';
import { NO_PLACE } from '@/domain/draft/entry';
import type { LatLon } from '@/domain/geo';
import { markerAt } from '@/domain/map/shapes';
import { formatAge } from '@/domain/observation/time';
import { useDistanceFrom } from '@/hooks/useDistanceFrom';
import { useNow } from '@/hooks/useNow';
import { useLastBearing } from '@/hooks/useRecords';
import { useGps } from '@/hooks/useSensors';

import type { StepProps } from '../draft/draft.types';
import { MapCanvas } from '../map/MapCanvas';
import { CoordinatesField } from './CoordinatesField';
import { AccessNotice, FixNotice, PlaceNotice } from './GpsNotices';
import { PlaceSummary } from './PlaceSummary';

type PositionInputProps = Pick<StepProps, 'entry' | 'hasTried' | 'send'> & {
  title: string;
  /** The places of the other bearings, which the map shows too. */
  landmarks: LatLon[];
  onSubmit(): void;
};

/** The one way to enter a position: GPS, a pin, typed text, or the last record's. */
export function PositionInput(props: PositionInputProps) {
  const { entry, hasTried, send, title, landmarks, onSubmit } = props;
  const { fix } = useGps();
  const now = useNow();
  const last = useLastBearing();
  const [way, setWay] = useState(entry.place?.source === 'pin' ? 'pin' : null);
  const isLive = entry.placeRule === 'followsGps';
  const place = isLive ? fix && placeFromFix(fix, now) : entry.place;
  const away = useDistanceFrom(entry.placeRule === 'frozen' ? entry.place : null);
  const centre = place ?? landmarks[0] ?? fix ?? last?.place;
  const choosePlace = (chosen: Place | null, text?: string) =>
    send({ type: 'choosePlace', place: chosen, text });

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
          isOn={
            (isLive || (entry.placeRule === 'frozen' && place !== null && !away)) && way !== 'pin'
          }
          label="GPS"
          onPress={() => choose(null, () => send({ type: 'useGps' }))}
        />
        <Chip
          icon="pin-outline"
          isOn={way === 'pin'}
          label="Pin on map"
          onPress={() => choose('pin')}
        />
        {last && landmarks.length === 0 && (
          <Chip
            icon="repeat"
            isOn={way === 'last'}
            label="Same place as last"
            onPress={() => choose('last', () => choosePlace(last.place))}
          />
        )}
      </Row>
      <CoordinatesField
        hasTried={hasTried}
        onChange={(typed, text) => {
          setWay(null);
          choosePlace(typed, text);
        }}
        onSubmit={onSubmit}
        place={entry.place}
        text={entry.typing.place ?? ''}
      />
      {hasTried && !place && !entry.typing.place && <Answer title={NO_PLACE.error} tone="coral" />}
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
              ...landmarks.map((at, index) =>
                markerAt('observer', at, `Other observer ${index + 1}`),
              ),
              ...(place ? [markerAt('observer', place, title)] : []),
            ]}
            onPick={(point, scale) => choosePlace(placeFromPin(point, scale))}
          />
        </>
      )}
      {place && (
        <PlaceSummary
          note={
            isLive && fix
              ? `Live, ${formatAge(now - fix.atMs)} old`
              : away
                ? `You are ${away} from this position.`
                : undefined
          }
          place={place}
          title={title}
        />
      )}
      {isLive ? <FixNotice offersTyping /> : place && <PlaceNotice nowMs={now} place={place} />}
      <AccessNotice offersTyping />
    </>
  );
}
