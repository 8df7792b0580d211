import { z } from 'zod';

import type { Draft, Entry } from './draft.types';

/** Rises with every change to the shape below, which then needs a migration. */
export const DRAFT_VERSION = 2;

const stamp = z.iso.datetime({ offset: true });
const maybeNumber = z.number().nullable();
const north = z.enum(['true', 'magnetic']);
const step = z.enum(['observer', 'bearing', 'mapDistance', 'result', 'form']);
const distanceSource = z.enum(['estimate', 'measured', 'map', 'cross']);
const point = {
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  accuracyM: maybeNumber,
};

const place = z.object({
  ...point,
  source: z.enum(['gps', 'pin', 'manual']),
  fixAt: stamp.nullable(),
  fixStale: z.boolean(),
});

const standpoint = {
  place: place.nullable(),
  placeRule: z.enum(['followsGps', 'frozen', 'chosen']),
};

const reading = z.object({
  takenAt: stamp,
  deg: maybeNumber,
  north,
  source: z.enum(['compass', 'manual']),
  compassAccuracy: z.enum(['high', 'medium', 'low', 'unknown']),
  declination: z
    .object({ deg: z.number(), source: z.enum(['device', 'model', 'manual']) })
    .nullable(),
  errorDeg: z.number(),
});

const distance = z.object({
  metres: z.number(),
  errorM: z.number(),
  source: distanceSource,
  slope: z.object({ metres: z.number(), angleDeg: z.number() }).nullable(),
});

const entry: z.ZodType<Entry> = z.object({
  id: z.string(),
  ...standpoint,
  provisionalUntilMs: maybeNumber,
  hasMoved: z.boolean(),
  reading: reading.nullable(),
  lock: z.object({ errorDeg: z.number(), pitchDeg: maybeNumber }).nullable(),
  distance: distance.nullable(),
  typing: z.object({
    place: z.string().optional(),
    placeBefore: z.object(standpoint).optional(),
    azimuth: z.object({ text: z.string(), north, isAiming: z.boolean().optional() }).optional(),
    distance: z
      .object({
        source: distanceSource,
        text: z.string(),
        isLineOfSight: z.boolean(),
        angleText: z.string(),
      })
      .optional(),
  }),
  walk: z
    .object({
      fix: z.object({ ...point, atMs: z.number(), sinceWake: z.boolean() }).nullable(),
      atMs: z.number(),
      isAnswered: z.boolean(),
    })
    .nullable(),
  isSaved: z.boolean(),
  isTouched: z.boolean(),
});

const media = z.array(
  z.object({
    id: z.string(),
    observationId: z.string(),
    kind: z.enum(['photo', 'video', 'audio']),
    fileUri: z.string(),
    mimeType: z.string(),
    durationS: maybeNumber,
    sizeBytes: z.number(),
    createdAt: z.string(),
  }),
);

const entries = z.array(entry).min(1);

export const draftSchema: z.ZodType<Draft> = z.object({
  id: z.string(),
  type: z.enum(['bearing', 'quick']),
  createdAt: stamp.nullable(),
  observedAt: stamp,
  entries,
  form: z.record(z.enum(['subject', 'count', 'behaviour', 'notes', 'date', 'time']), z.string()),
  media,
  removedMedia: media,
  mediaNotices: z.array(z.object({ text: z.string(), isLoss: z.boolean() })),
  awaitsShot: z.boolean(),
  step,
  entryId: z.string(),
  trail: z.array(z.object({ step, entryId: z.string(), undo: entries.nullable() })),
  isTouched: z.boolean(),
});
