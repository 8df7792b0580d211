import type { North, Place, StationInput, StationKey } from '@/domain/bearing/bearing.types';
import { withLock, withoutLock, withPlace, withTypedAzimuth } from '@/domain/bearing/inputs';
import { observedNow, withStation } from '@/domain/draft/draft';
import { tick } from '@/services/haptics';
import { currentDraft, editDraft, updateDraft } from '@/store/draftStore';
import { useSettings } from '@/store/settingsStore';

import { compassNow, placeNow } from './liveReadings';
import { rememberChoice } from './settings';

const editStation = (key: StationKey, change: (station: StationInput) => StationInput) =>
  editDraft((draft) => withStation(draft, key, change(draft[key])));

export const choosePlace = (key: StationKey, place: Place | null, text = '') =>
  editStation(key, (station) => withPlace(station, place, 'off', text));

export const followGps = (key: StationKey) =>
  editStation(key, (station) => withPlace(station, null, 'live'));

/** Takes the fix for a station that follows the GPS. False if the station still has no place. */
export function settlePlace(key: StationKey): boolean {
  updateDraft((draft) => {
    const station = draft[key];
    if (station.gps !== 'live') return draft;
    const here = placeNow() ?? station.place;
    const isFinal = here !== null && (station.azimuthText !== '' || draft.type === 'quick');
    return withStation(draft, key, withPlace(station, here, isFinal ? 'held' : 'live'));
  });
  return Boolean(currentDraft()?.[key].place);
}

/** The place that stands in for the compass's own while there is no fresh fix. */
export const observerHint = (station: StationInput) =>
  station.place?.fixStale ? null : station.place;

function stampFirstSighting(key: StationKey) {
  if (key === 'first') updateDraft((draft) => observedNow(draft, Date.now()));
}

/** False if the compass has given no reading. */
export function lockStation(key: StationKey): boolean {
  const draft = currentDraft();
  const lock = draft && compassNow(observerHint(draft[key]));
  if (!lock) return false;
  tick();
  editStation(key, (station) => withLock(station, lock, placeNow()));
  stampFirstSighting(key);
  return true;
}

export const unlockStation = (key: StationKey) =>
  editStation(key, (station) => withoutLock(station, useSettings.getState().typedNorth));

export function typeAzimuth(key: StationKey, text: string) {
  const station = currentDraft()?.[key];
  if (station?.azimuthText === '') stampFirstSighting(key);
  // A typed azimuth is taken where the user stands now, like a locked one.
  if (station?.gps === 'live') settlePlace(key);
  editStation(key, (latest) => withTypedAzimuth(latest, text));
}

export function chooseNorth(key: StationKey, north: North) {
  editStation(key, (station) => {
    if (station.north === north) return station;
    // A true azimuth kept its declination through changes of place, so it may not fit any more.
    return { ...station, north, declination: north === 'magnetic' ? null : station.declination };
  });
  rememberChoice({ typedNorth: north });
}
