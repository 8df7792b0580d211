import type { MapScale } from '../bearing/assumptions';
import type {
  Azimuth,
  CompassLock,
  Declination,
  Distance,
  Fix,
  North,
  Place,
} from '../bearing/bearing.types';
import type { DistanceText } from '../bearing/distance';
import type { LatLon, Refusal } from '../geo';
import type { MediaItem, MediaNotice } from '../media/media.types';
import type { ObservationType } from '../observation/observation.types';
import type { FormText } from '../observation/observation.validation';
import type { Settings } from '../settings/settings.types';

/** An azimuth and its time. `deg` is null while it is first typed, `declination` until a place is known. */
export type Reading = Omit<Azimuth, 'deg' | 'declination'> & {
  takenAt: string;
  deg: number | null;
  declination: Declination | null;
};

/** A bearing while it is being entered. A quick capture has one, and uses only its place. */
export type Entry = {
  id: string;
  place: Place | null;
  /** The place moves with the GPS until a reading freezes it. One that was chosen never moves. */
  placeRule: 'followsGps' | 'frozen' | 'chosen';
  /** Until then, the first fresh fix replaces the frozen one. */
  provisionalUntilMs: number | null;
  /** The place is no longer the one that the reading's declination was taken for. */
  hasMoved: boolean;
  reading: Reading | null;
  /** The compass's own ± and the phone's tilt, at a Lock in this draft. */
  lock: { errorDeg: number; pitchDeg: number | null } | null;
  distance: Distance | null;
  /** Text in the fields. It lies over the values, so that half a number never destroys one. */
  typing: {
    place?: string;
    /** What returns when the coordinates' field is emptied again. */
    placeBefore?: Pick<Entry, 'place' | 'placeRule'>;
    /** `isAiming` after Unlock, while the dial shows again. */
    azimuth?: { text: string; north: North; isAiming?: boolean };
    distance?: DistanceText;
  };
  /**
   * The azimuth was changed at this fix, away from the place, so the user is asked where it was
   * taken. `fix` is null while there is no fresh one to tell by.
   */
  walk: { fix: Fix | null; atMs: number; isAnswered: boolean } | null;
  /** The reading is that of a saved record. */
  isSaved: boolean;
  isTouched: boolean;
};

export type Step = 'observer' | 'bearing' | 'mapDistance' | 'result' | 'form';

/** Where Back leads. If a change was begun from there, Back also returns to the entries of `undo`. */
export type Visit = { step: Step; entryId: string; undo: Entry[] | null };

/** An observation being entered or edited. It has the id of its record. */
export type Draft = {
  id: string;
  type: ObservationType;
  /** Set when the draft edits a saved record. */
  createdAt: string | null;
  observedAt: string;
  entries: Entry[];
  form: FormText;
  media: MediaItem[];
  /** Taken out, but not yet for good. */
  removedMedia: MediaItem[];
  /** Stored with the draft, since slow media can fail after the user has left it. */
  mediaNotices: MediaNotice[];
  /** The camera or the gallery is open for this draft, or what they gave is still being copied. */
  awaitsShot: boolean;
  step: Step;
  /** The entry that the step is about. */
  entryId: string;
  trail: Visit[];
  /** Something other than an entry was changed: the form, the media or the list of bearings. */
  isTouched: boolean;
};

/** What stops the user, and the field that it concerns. */
export type Fault = Refusal & {
  field: 'position' | 'azimuth' | 'question' | 'distance' | 'angle' | 'bearings';
};

/** All that an event's outcome depends on, besides the draft. */
export type World = { nowMs: number; fix: Fix | null; settings: Settings };

export type ErrorPart = 'place' | 'azimuth' | 'distance';

export type EntryEvent =
  | { type: 'lock'; lock: CompassLock }
  | { type: 'unlock' | 'keepAzimuth' }
  | { type: 'typeAzimuth'; text: string }
  | { type: 'chooseNorth'; north: North }
  | { type: 'chooseAzimuthError'; deg: number }
  | { type: 'answerWalk'; taken: 'here' | 'there' }
  | { type: 'choosePlace'; place: Place | null; text?: string }
  | { type: 'useGps' }
  | { type: 'typeDistance'; change: Partial<DistanceText> }
  | { type: 'pickDistance'; point: LatLon; scale: MapScale }
  | { type: 'setError'; part: ErrorPart; value: number };

export type DraftEvent =
  /** For the step's entry, unless another is named. */
  | (EntryEvent & { entryId?: string })
  | { type: 'freshFix' }
  | { type: 'next' }
  | { type: 'back' }
  /** Opens a step to change something. Back then undoes the change. */
  | { type: 'revise'; step: Step; entryId?: string }
  /** Opens a draft at a step, from which Back leaves the draft. */
  | { type: 'enterAt'; step: Step; entryId?: string }
  | { type: 'addBearing'; entryId: string }
  | { type: 'removeBearing'; entryId: string }
  /** The user wants to come back to it, even if nothing is entered yet. */
  | { type: 'keep' }
  | { type: 'fillForm'; change: Partial<FormText> }
  | { type: 'addMedia'; item: MediaItem }
  | { type: 'removeMedia' | 'restoreMedia'; mediaId: string }
  | { type: 'noteMedia'; notices: MediaNotice[] }
  | { type: 'awaitShot'; isAwaited: boolean };
