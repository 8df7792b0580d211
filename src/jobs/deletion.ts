import { emptyLog, eraseEverything, eraseRecord, shrinkFile } from '@/data/repositories/records';
import type { ObservationRecord } from '@/domain/observation/observation.types';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings.types';
import { archives } from '@/services/files/archives';
import { dropDraft, useDraftStore } from '@/store/draftStore';
import { bumpRevision, useRecordsStore } from '@/store/recordsStore';
import { useSettings } from '@/store/settingsStore';

import { sweepFiles } from './sweep';
import { inTurn, tidy } from './turns';

export const deleteRecord = (record: ObservationRecord) =>
  inTurn(async () => {
    await eraseRecord(record.id);
    dropDraft(record.id);
    await tidy(sweepFiles());
    await tidy(emptyLog());
    bumpRevision();
  });

/** Resolves to how many files resisted; they are tried again at the next launch. */
export const deleteAllData = () =>
  inTurn(async () => {
    await archives.remove();
    await eraseEverything();
    useDraftStore.setState(useDraftStore.getInitialState());
    useSettings.setState(DEFAULT_SETTINGS);
    useRecordsStore.setState({ exportIds: [], mapFocus: null });
    bumpRevision();

    const resisted = await sweepFiles();
    await shrinkFile();
    await emptyLog();
    return resisted;
  });
