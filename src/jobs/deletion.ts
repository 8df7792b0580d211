import { eraseEverything, eraseRecord } from '@/data/repositories/records';
import { scrubDatabase } from '@/data/repositories/scrub';
import type { ObservationRecord } from '@/domain/observation/observation.types';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings.types';
import { archives } from '@/services/files/archives';
import { dropDraft, useDraftStore } from '@/store/draftStore';
import { bumpRevision, forgetBrowsing } from '@/store/recordsStore';
import { useSettings } from '@/store/settingsStore';

import { sweepFiles } from './sweep';
import { ignoreFailure, withRecordsLock } from './locks';

/** Scrubbing holds the database, so the screens load first. */
const SCRUB_DELAY_MS = 1000;
/** A larger file would hold up the user's next tap, so it waits until they leave the app. */
const QUICK_SCRUB_BYTES = 1_500_000;

export const deleteRecord = (record: ObservationRecord) =>
  withRecordsLock(async () => {
    await eraseRecord(record.id);
    dropDraft(record.id);
    await ignoreFailure(sweepFiles());
    // An export that is still in the cache may hold the record.
    await ignoreFailure(archives.remove());
    bumpRevision();
    setTimeout(() => void ignoreFailure(scrubDatabase(QUICK_SCRUB_BYTES)), SCRUB_DELAY_MS);
  });

/** Resolves to how many files resisted; they are tried again at the next launch. */
export const deleteAllData = () =>
  withRecordsLock(async () => {
    await archives.remove();
    await eraseEverything();
    useDraftStore.setState(useDraftStore.getInitialState());
    useSettings.setState(DEFAULT_SETTINGS);
    forgetBrowsing();
    bumpRevision();

    const resisted = await sweepFiles();
    await scrubDatabase();
    return resisted;
  });
