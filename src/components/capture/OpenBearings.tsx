import { useState } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Button, Chip, Panel, Sheet } from '@/components/ui';
import type { Draft } from '@/domain/draft/draft.types';
import { addBearing } from '@/jobs/startDraft';
import { selectOpenDrafts, useDraftStore } from '@/store/draftStore';

import { openDraft } from '../shell/navigation';
import { OpenActions } from './OpenActions';
import { OpenRow } from './OpenRow';

const CARD_ROWS = 5;
const SHEET_ROWS = 20;

/** What the one sheet shows: the list, or the draft with this id. */
export type OpenSheet = { draftId: string | null } | null;
type OpenProps = { onShow(sheet: OpenSheet): void };

const useOpenDrafts = () => useDraftStore(useShallow(selectOpenDrafts));

const titleOf = ({ createdAt, type }: Draft) =>
  createdAt ? 'Unsaved changes' : type === 'quick' ? 'Unfinished quick capture' : 'Open bearing';

function Rows({ drafts, onShow }: OpenProps & { drafts: Draft[] }) {
  function aimAgain(id: string) {
    onShow(null);
    openDraft(() => addBearing(id));
  }
  return (
    <View>
      {drafts.map((draft) => (
        <OpenRow
          draft={draft}
          key={draft.id}
          onAddBearing={aimAgain}
          onPress={(draftId) => onShow({ draftId })}
        />
      ))}
    </View>
  );
}

export function OpenCount({ onShow }: OpenProps) {
  const { length } = useOpenDrafts();
  return (
    length > 0 && (
      <View>
        <Chip isOn label={`${length} open`} onPress={() => onShow({ draftId: null })} />
      </View>
    )
  );
}

export function OpenCard({ onShow }: OpenProps) {
  const drafts = useOpenDrafts();
  return (
    drafts.length > 0 && (
      <Panel title="Open bearings">
        <Rows drafts={drafts.slice(0, CARD_ROWS)} onShow={onShow} />
        {drafts.length > CARD_ROWS && (
          <Button label={`All ${drafts.length}`} onPress={() => onShow({ draftId: null })} />
        )}
      </Panel>
    )
  );
}

/** One sheet serves the list and a single draft, because iOS cannot swap one modal for another. */
export function OpenBearingsSheet({ draftId, onShow }: OpenProps & { draftId: string | null }) {
  const drafts = useOpenDrafts();
  const [rowCount, setRowCount] = useState(SHEET_ROWS);
  const draft = drafts.find(({ id }) => id === draftId);
  if (draftId ? !draft : drafts.length === 0) return null;

  function open(start: () => string) {
    onShow(null);
    openDraft(start);
  }

  return (
    <Sheet onClose={() => onShow(null)} title={draft ? titleOf(draft) : 'Open bearings'}>
      {draft ? (
        <OpenActions draft={draft} onOpen={open} />
      ) : (
        <Rows drafts={drafts.slice(0, rowCount)} onShow={onShow} />
      )}
      {!draft && drafts.length > rowCount && (
        <Button label="Show older" onPress={() => setRowCount(rowCount + SHEET_ROWS)} />
      )}
    </Sheet>
  );
}
