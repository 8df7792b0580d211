import { fixWantedUntilMs } from '@/domain/draft/draft';
import type { Draft, DraftEvent } from '@/domain/draft/draft.types';
import { nextDraft } from '@/domain/draft/nextDraft';
import type { LatLon } from '@/domain/geo';
import { awaitFreshFix } from '@/services/sensors/gps';
import { tick } from '@/services/haptics';
import { draftOf, putDraft } from '@/store/draftStore';

import { compassNow, worldNow } from './liveReadings';

/** Resolves to whether the draft was waiting for a fresh fix, and one came in time. */
export async function freshFixFor(draft: Draft): Promise<boolean> {
  const waitMs = fixWantedUntilMs(draft) - Date.now();
  return waitMs > 0 && awaitFreshFix(waitMs);
}

/** Puts the draft in the store. If it has just begun to wait for a fresh fix, the GPS runs on for it. */
export function keepDraft(draft: Draft) {
  const before = draftOf(draft.id);
  putDraft(draft);
  if (before && fixWantedUntilMs(before) >= fixWantedUntilMs(draft)) return;
  void freshFixFor(draft).then((hasCome) => hasCome && dispatch(draft.id, { type: 'freshFix' }));
}

/** Does nothing if the draft has been saved or discarded meanwhile. */
export function dispatch(draftId: string, event: DraftEvent) {
  const draft = draftOf(draftId);
  if (draft) keepDraft(nextDraft(draft, event, worldNow()));
}

/** False if the compass has given no reading. `observer` is as the dial was given it. */
export function lockCompass(draftId: string, observer: LatLon | null): boolean {
  const lock = compassNow(observer);
  if (!lock) return false;
  tick();
  dispatch(draftId, { type: 'lock', lock });
  return true;
}
