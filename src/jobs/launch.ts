import { readDrafts } from '@/data/repositories/drafts';
import { scrubDatabase } from '@/data/repositories/scrub';
import { readSettings } from '@/data/repositories/settings';
import { archives } from '@/services/files/archives';
import { useDraftStore } from '@/store/draftStore';
import { useSettings } from '@/store/settingsStore';

import { startMirroring } from './draftMirror';
import { recoverShots } from './media';
import { sweepFiles } from './sweep';
import { inTurn, tidy } from './turns';

/** Resolves once the screens can show; tidying goes on behind them. */
export async function launch() {
  useSettings.setState(await readSettings());
  useDraftStore.setState(await readDrafts());
  startMirroring();

  void recoverShots();
  void inTurn(async () => {
    await tidy(sweepFiles());
    // Not sooner: the app that an archive was shared with may still have been reading it.
    await tidy(archives.remove());
    await tidy(scrubDatabase());
  });
}
