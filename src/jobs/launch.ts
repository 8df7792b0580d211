import { readDrafts } from '@/data/repositories/drafts';
import { scrubDatabase } from '@/data/repositories/scrub';
import { readSettings } from '@/data/repositories/settings';
import { onFrontChange } from '@/services/appState';
import { archives } from '@/services/files/archives';
import { useDraftStore } from '@/store/draftStore';
import { useSettings } from '@/store/settingsStore';

import { startMirroring } from './draftMirror';
import { recoverShots } from './media';
import { sweepFiles } from './sweep';
import { ignoreFailure, withRecordsLock } from './locks';

/** Resolves once the screens can show; tidying goes on behind them. */
export async function launch() {
  useSettings.setState(await readSettings());
  useDraftStore.setState(await readDrafts());
  startMirroring();
  onFrontChange((inFront) => inFront || void ignoreFailure(scrubDatabase()));

  void recoverShots();
  void withRecordsLock(async () => {
    await ignoreFailure(sweepFiles());
    // Only now, because right after an export the receiving app may still be reading it.
    await ignoreFailure(archives.remove());
    await ignoreFailure(scrubDatabase());
  });
}
