import { toLv95 } from '../geo';
import { trueAzimuth } from './azimuth';
import type { Bearing } from './bearing.types';

/** A bearing as the database and the export hold it. */
export type FlatBearing = ReturnType<typeof flatten>;

export function flatten({ id, takenAt, place, azimuth, distance }: Bearing) {
  const grid = toLv95(place);
  return {
    id,
    takenAt,
    observerLat: place.lat,
    observerLon: place.lon,
    observerE: grid?.e ?? null,
    observerN: grid?.n ?? null,
    observerAccuracyM: place.accuracyM,
    observerSource: place.source,
    observerFixAt: place.fixAt,
    observerFixStale: place.fixStale,
    azimuthDeg: trueAzimuth(azimuth),
    azimuthSource: azimuth.source,
    azimuthErrorDeg: azimuth.errorDeg,
    magneticAzimuthDeg: azimuth.north === 'magnetic' ? azimuth.deg : null,
    compassAccuracy: azimuth.compassAccuracy,
    declinationDeg: azimuth.declination.deg,
    declinationSource: azimuth.declination.source,
    distanceM: distance?.metres ?? null,
    distanceErrorM: distance?.errorM ?? null,
    distanceSource: distance?.source ?? null,
    slopeDistanceM: distance?.slope?.metres ?? null,
    slopeAngleDeg: distance?.slope?.angleDeg ?? null,
  };
}

export function unflatten(flat: FlatBearing): Bearing {
  const { distanceM, distanceErrorM, distanceSource, slopeDistanceM, slopeAngleDeg } = flat;
  const slope =
    slopeDistanceM === null || slopeAngleDeg === null
      ? null
      : { metres: slopeDistanceM, angleDeg: slopeAngleDeg };
  return {
    id: flat.id,
    takenAt: flat.takenAt,
    place: {
      lat: flat.observerLat,
      lon: flat.observerLon,
      source: flat.observerSource,
      accuracyM: flat.observerAccuracyM,
      fixAt: flat.observerFixAt,
      fixStale: flat.observerFixStale,
    },
    azimuth: {
      deg: flat.magneticAzimuthDeg ?? flat.azimuthDeg,
      north: flat.magneticAzimuthDeg === null ? 'true' : 'magnetic',
      source: flat.azimuthSource,
      compassAccuracy: flat.compassAccuracy,
      declination: { deg: flat.declinationDeg, source: flat.declinationSource },
      errorDeg: flat.azimuthErrorDeg,
    },
    distance:
      distanceM === null || distanceErrorM === null || distanceSource === null
        ? null
        : { metres: distanceM, errorM: distanceErrorM, source: distanceSource, slope },
  };
}
