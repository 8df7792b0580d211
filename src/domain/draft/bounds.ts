import { LIMITS } from '@/config/limits';

import type { StationKey } from '../bearing/bearing.types';
import { accuracyOf } from '../bearing/place';
import {
  parseOneDistance,
  resolveBearing,
  resolveStation,
  type CaptureContext,
} from '../bearing/resolve';
import { parseAngle, type Refusal } from '../geo';
import { withStation } from './draft';
import type { Draft } from './draft.types';

/** One ± behind the uncertainty radius that the user can change. */
type Bound = {
  label: string;
  unit: 'm' | '°';
  value: number;
  apply(draft: Draft, value: number): Draft;
};

function stationBounds(draft: Draft, key: StationKey, context: CaptureContext): Bound[] {
  const station = resolveStation(draft[key], context);
  if ('error' in station) return [];
  const name = key === 'first' ? 'Observer' : 'Second station';
  return [
    {
      label: `${name} accuracy`,
      unit: 'm',
      value: accuracyOf(station),
      apply: (latest, accuracyM) => {
        const { place, gps } = latest[key];
        return withStation(latest, key, {
          ...latest[key],
          place: place && { ...place, accuracyM },
          gps: gps === 'live' ? 'held' : gps,
        });
      },
    },
    {
      label: key === 'first' ? 'Azimuth ±' : 'Second azimuth ±',
      unit: '°',
      value: station.azimuthErrorDeg,
      apply: (latest, azimuthErrorDeg) =>
        withStation(latest, key, { ...latest[key], azimuthErrorDeg }),
    },
  ];
}

/** The distance's comes last, because changing a station resets that of a cross bearing. */
export function boundsOfDraft(draft: Draft, context: CaptureContext): Bound[] {
  const keys: StationKey[] = draft.range.source === 'cross' ? ['first', 'second'] : ['first'];
  const bounds = keys.flatMap((key) => stationBounds(draft, key, context));
  const bearing = resolveBearing(draft, context);
  if ('error' in bearing) return bounds;
  const apply = (latest: Draft, errorM: number) => ({
    ...latest,
    range: { ...latest.range, errorM },
  });
  return [...bounds, { label: 'Distance ±', unit: 'm', value: bearing.distanceErrorM, apply }];
}

export function parseBound({ unit }: Bound, text: string): { value: number } | Refusal {
  if (unit === 'm') return parseOneDistance(text);
  const angle = parseAngle(text, LIMITS.maxAzimuthErrorDeg);
  return 'value' in angle && angle.value <= 0 ? { error: 'The angle must be over 0°.' } : angle;
}
