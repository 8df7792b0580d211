import { z } from 'zod';

import { LIMITS } from '@/config/limits';

import { unflatten } from '../bearing/flat';
import { bearingsOfVersion1, quickRadiusOfVersion1, radiusOfVersion1 } from '../bearing/version1';
import { subjectOrUnnamed } from '../export/naming';
import type { Refusal } from '../geo';
import type { ObservationRecord } from '../observation/observation.types';

/** Counts an emoji as one character, as the form does. The database cannot hold a NUL. */
const text = (max: number) =>
  z
    .string()
    .refine(
      (value) =>
        !value.includes('\0') &&
        (value.length <= max || (value.length <= 2 * max && [...value].length <= max)),
    );

const within = (limit: number) => z.number().min(-limit).max(limit);
const partId = z.string().regex(/^[\w-]{1,100}$/);
const instant = z.iso.datetime({ offset: true });
/** The app reads the date, the time and the zone from their places in it. */
const stamp = z.iso.datetime({ offset: true, precision: 0 });
const source = z.enum(['gps', 'pin', 'manual']);
const azimuth = z.number().min(0).lt(360);
const size = z.number().min(0);
const distance = size.max(LIMITS.maxDistanceM);

const station = z.object({
  observerLat: within(90),
  observerLon: within(180),
  observerE: z.number().nullable(),
  observerN: z.number().nullable(),
  observerAccuracyM: size.nullable(),
  observerSource: source,
  observerFixAt: instant.nullable(),
  observerFixStale: z.boolean(),
  azimuthDeg: azimuth,
  azimuthSource: z.enum(['compass', 'manual']),
  azimuthErrorDeg: z.number().positive().max(LIMITS.maxAzimuthErrorDeg),
  magneticAzimuthDeg: azimuth.nullable(),
  compassAccuracy: z.enum(['high', 'medium', 'low', 'unknown']),
  declinationDeg: within(180),
  declinationSource: z.enum(['device', 'model', 'manual']),
});

const withDistance = station.extend({
  id: partId,
  distanceM: size,
  distanceErrorM: size,
  distanceSource: z.enum(['estimate', 'measured', 'map', 'cross']),
  slopeDistanceM: distance.min(LIMITS.minDistanceM).nullable(),
  slopeAngleDeg: within(LIMITS.maxSlopeDeg).nullable(),
});

/** The distance limits bind what a user enters, not a distance that crossing bearings gave. */
const isInReach = z.refine<{ distanceM: number | null; distanceSource: string | null }>(
  ({ distanceM, distanceSource }) =>
    distanceM === null ||
    distanceSource === 'cross' ||
    (distanceM >= LIMITS.minDistanceM && distanceM <= LIMITS.maxDistanceM),
  { path: ['distanceM'] },
);

const { distanceM, distanceErrorM, distanceSource } = withDistance.shape;
const laterBearing = withDistance.extend({
  takenAt: stamp,
  distanceM: distanceM.nullable(),
  distanceErrorM: distanceErrorM.nullable(),
  distanceSource: distanceSource.nullable(),
});

const mediaItem = z.object({
  id: partId,
  observationId: z.string(),
  kind: z.enum(['photo', 'video', 'audio']),
  fileUri: z.string(),
  mimeType: text(255),
  durationS: size.nullable(),
  sizeBytes: z.int().min(0),
  createdAt: instant,
});

const common = z.object({
  id: z.guid(),
  type: z.enum(['bearing', 'quick']),
  subject: text(LIMITS.subjectChars),
  count: z.int().min(1).max(LIMITS.maxCount),
  behaviour: text(LIMITS.behaviourChars).nullable(),
  notes: text(LIMITS.notesChars),
  observedAt: stamp.refine((value) => value >= String(LIMITS.firstYear)),
  createdAt: instant,
  updatedAt: instant,
  targetLat: within(90),
  targetLon: within(180),
  targetE: z.number().nullable(),
  targetN: z.number().nullable(),
  bearingId: partId.nullable(),
  positionSource: source.nullable(),
  accuracyM: size.nullable(),
  fixAt: instant.nullable(),
  fixStale: z.boolean(),
  media: z.array(mediaItem).max(LIMITS.mediaItems),
});

const version1 = common
  .extend({
    bearing: withDistance.extend({ secondStation: station.nullable() }).check(isInReach).nullable(),
  })
  .transform(({ bearing, ...rest }): ObservationRecord => ({
    ...rest,
    subject: subjectOrUnnamed(rest.subject),
    uncertaintyRadiusM: bearing ? radiusOfVersion1(bearing) : quickRadiusOfVersion1(rest),
    bearings: bearing ? bearingsOfVersion1(bearing, rest.observedAt) : [],
  }));

const version2 = common
  .extend({
    subject: common.shape.subject.regex(/\S/),
    uncertaintyRadiusM: size.nullable(),
    bearing: withDistance.extend({ takenAt: stamp }).check(isInReach).nullable(),
    moreBearings: z.array(laterBearing.check(isInReach)).max(LIMITS.bearings - 1),
  })
  .refine(({ bearing, moreBearings }) => bearing || moreBearings.length === 0, {
    path: ['bearing'],
  })
  .transform(({ bearing, moreBearings, ...rest }): ObservationRecord => ({
    ...rest,
    bearings: bearing ? [bearing, ...moreBearings].map(unflatten) : [],
  }));

/** The field by which a record's parts disagree, if any. */
function mismatchOf({ id, type, bearingId, bearings: [first], media }: ObservationRecord) {
  if ((type === 'bearing') !== Boolean(first)) return 'type';
  if (bearingId !== (first?.id ?? null)) return 'bearingId';
  return media.some((item) => item.observationId !== id) ? 'media' : null;
}

const MAX_NAME_CHARS = 40;

/**
 * One item of `observations.json`, of either version, as a record; its media still have their paths
 * in the archive. A refusal names it by `number`, its place in the list.
 */
export function parseExported(item: unknown, number: number): ObservationRecord | Refusal {
  const fields = Object(item) as Record<string, unknown>;
  const { data, error } = ('moreBearings' in fields ? version2 : version1).safeParse(item);
  const field = data ? mismatchOf(data) : error.issues[0]?.path.join('.');
  if (data && field === null) return data;
  const subject = typeof fields.subject === 'string' && fields.subject.slice(0, MAX_NAME_CHARS);
  const name = subject ? `${subject} (no. ${number})` : `No. ${number}`;
  return { error: `${name}: ${field ? `“${field}” is not valid` : 'it is not an observation'}` };
}
