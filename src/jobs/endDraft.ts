import { writeRecord } from '@/data/repositories/records';
import { recordOfDraft } from '@/domain/draft/draft';
import type { FormValues } from '@/domain/observation/observation.validation';
import { currentDraft, setDraft } from '@/store/draftStore';
import { bumpRevision } from '@/store/recordsStore';
import { useSettings } from '@/store/settingsStore';

import { mirrorDraft } from './draftMirror';
import { finishRecording } from './recording';
import { sweepFiles } from './sweep';
import { inTurn, tidy } from './turns';

/** False if there is no draft any more, as on the second of two quick taps. A failure keeps the draft. */
export async function saveDraft(values: FormValues): Promise<boolean> {
  await finishRecording();
  return inTurn(async () => {
    const draft = currentDraft();
    if (!draft) return false;
    const record = recordOfDraft(draft, values, useSettings.getState(), new Date());
    if ('error' in record) throw new Error(record.error);
    await writeRecord(record);
    setDraft(null);
    bumpRevision();
    void inTurn(() => tidy(sweepFiles()));
    return true;
  });
}

export async function discardDraft() {
  await finishRecording();
  await inTurn(async () => {
    setDraft(null);
    await mirrorDraft();
    void inTurn(() => tidy(sweepFiles()));
  });
}
