import { useEffect, useRef, useState } from 'react';

import { Button, Notice, Txt } from '@/components/ui';
import type { MediaNotice } from '@/domain/media/media.types';
import type { FormValues } from '@/domain/observation/observation.validation';
import { useAction } from '@/hooks/useAction';
import { saveDraft, settleMedia } from '@/jobs/endDraft';
import { useMediaWork } from '@/store/mediaStore';

import { MediaNotices } from '../media/MediaStatus';
import type { StepProps } from './draft.types';

type SaveActionProps = Pick<StepProps, 'draft' | 'isLeaving' | 'onSaved'> & {
  /** Calls `save` if the form's values are valid. */
  submit(save: (values: FormValues) => Promise<unknown>): Promise<unknown>;
};

export function SaveAction({ draft, isLeaving, onSaved, submit }: SaveActionProps) {
  const { run, error, isBusy } = useAction();
  const isAdding = useMediaWork(draft.id)?.doing === 'adding';
  const [heldBy, setHeldBy] = useState<MediaNotice | undefined>();
  const isHeld = draft.mediaNotices.some((notice) => notice === heldBy);
  const isShown = useRef(true);
  useEffect(() => {
    isShown.current = !isLeaving;
    return () => void (isShown.current = false);
  }, [isLeaving]);

  const save = async (values: FormValues) => (await saveDraft(draft.id, values)) && onSaved();

  // During the wait the user can type on, so the values are read again. Leaving calls the save off.
  async function waitThenSave() {
    setHeldBy(undefined);
    const loss = await settleMedia(draft.id);
    setHeldBy(loss);
    if (!loss && isShown.current) await submit(save);
  }

  return (
    <>
      {draft.step !== 'form' && <MediaNotices notices={draft.mediaNotices} />}
      {isBusy && isAdding && <Notice title="Waiting for the media, then saving…" tone="blue" />}
      {isHeld && (
        <Txt role="alert" tone="coral" variant="strong">
          Not saved yet, since media is missing. Save again to go on without it.
        </Txt>
      )}
      {error && (
        <Notice text={error} title="Not saved. Nothing you entered is lost." tone="coral" />
      )}
      <Button
        icon="checkmark"
        label="Save"
        onPress={() => void run(() => submit(waitThenSave))}
        undoes={isHeld}
        variant="primary"
      />
    </>
  );
}
