import fs from 'node:fs';
import path from 'node:path';

import { aDraft, someValues } from '../support/factories';
import { launchJobs } from '../support/jobs';
import { filesOn } from '../support/phone';
import { rowsOf } from '../support/process';
import { uniforms } from '../support/random';
import { photo, video } from '../support/standIns/media';

const SEEDS = Array.from({ length: 20 }, (_, index) => index + 1);
const STEPS = 60;

const contentOf = ({ fileUri }) =>
  fs.readFileSync(path.join(phone.home, 'documents', fileUri), 'utf8');

/** Each file's content is its name, so that it can be traced. */
test.each(SEEDS)(
  'a hasty user on a slow phone finds every item on its own record, or is told why not (seed %d)',
  async (seed) => {
    const app = await launchJobs();
    const { mediaWorkOf } = require('@/store/mediaStore');
    const random = uniforms(seed, 2000);
    const anyOf = (list) => list[Math.floor(random() * list.length)];
    const slow = () => anyOf([1, 50, 700, 4000]);
    phone.lagMs = { pick: slow, move: slow, prepare: slow, stop: slow };
    const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

    /** By name, the record that an item must end on. */
    const due = new Map();
    const refusedFor = new Set();
    const toldOn = new Set();
    const discarded = new Set();
    let itemCount = 0;
    let id;

    function take() {
      due.set(`item ${++itemCount}`, id);
      return `item ${itemCount}`;
    }

    function begin() {
      const draft = aDraft();
      app.putDraft(draft);
      id = draft.id;
    }

    app.useDraftStore.subscribe(({ drafts }) => {
      for (const draft of Object.values(drafts))
        if (draft.mediaNotices.some(({ text }) => /at most 5/.test(text))) toldOn.add(draft.id);
    });

    const save = (draftId) =>
      app.saveDraft(draftId, someValues()).catch((error) => {
        expect(error.message).toMatch(/at most 5 minutes|still copying/);
      });

    async function pick() {
      if (mediaWorkOf(id)) return;
      const names = [take(), take()];
      const isTooLong = random() < 0.3;
      phone.nextPick = [photo(names[0]), video(isTooLong ? 400 : 5, names[1])];
      void app.addFromGallery(id);
      await pass(0);
      if (phone.nextPick) {
        // The picker did not open, so nothing was picked.
        expect(app.draftOf(id).mediaNotices[0].text).toMatch(/still copying/);
        names.forEach((name) => due.delete(name));
        phone.nextPick = null;
      } else if (isTooLong) {
        due.delete(names[1]);
        refusedFor.add(id);
      }
    }

    async function record() {
      void app.startRecording(id);
      await pass(slow());
      const [recorder] = phone.recorders;
      if (!recorder || recorder.bytes) return;
      await pass(1000);
      recorder.bytes = take();
    }

    const actions = [
      pick,
      pick,
      record,
      record,
      () => app.stopRecording(id),
      function remove() {
        const item = anyOf(app.draftOf(id).media);
        if (!item) return;
        due.delete(contentOf(item));
        app.removeMedia(id, item.id);
      },
      function putBack() {
        const item = anyOf(app.draftOf(id).removedMedia);
        if (!item) return;
        due.set(contentOf(item), id);
        app.restoreMedia(id, item.id);
      },
      () => void save(id),
      function discard() {
        discarded.add(id);
        void app.discardDraft(id);
      },
      async function keepAndGoOn() {
        // No time passes here, so this hangs if it waits for any media.
        await app.keepForLater(id);
        if (random() < 0.5) begin();
        else ({ id } = anyOf(app.allDrafts()));
      },
    ];

    begin();
    for (let step = 0; step < STEPS; step++) {
      if (!app.draftOf(id)) begin();
      await anyOf(actions)();
      await pass(anyOf([0, 20, 300, 2000]));
      if (phone.recorders.size > 0) expect(mediaWorkOf(id).doing).toBe('recording');
    }

    app.stopRecording(id);
    await pass(60_000);
    for (const draft of app.allDrafts()) await save(draft.id);
    await app.idle();

    const media = rowsOf('SELECT * FROM media');
    // A recording that started between two looks has no name.
    const found = media
      .map((item) => [contentOf(item), item.observationId])
      .filter(([name]) => name.startsWith('item'));
    expect(new Map(found)).toEqual(new Map([...due].filter(([, owner]) => !discarded.has(owner))));
    expect([...refusedFor].filter((owner) => !toldOn.has(owner) && !discarded.has(owner))).toEqual(
      [],
    );
    expect(filesOn()).toEqual(media.map((item) => `documents/${item.fileUri}`).sort());
  },
);
