import { Answer, Button, Sheet, Txt } from '@/components/ui';
import { describeDiscard } from '@/domain/draft/describeDraft';
import type { Draft } from '@/domain/draft/draft.types';

type LeaveSheetProps = {
  draft: Draft;
  error?: string;
  onKeep(): void;
  onDiscard(): void;
  onClose(): void;
};

export function LeaveSheet({ draft, error, onKeep, onDiscard, onClose }: LeaveSheetProps) {
  return (
    <Sheet
      onClose={onClose}
      title={draft.createdAt ? 'Your changes are not saved' : 'Not saved yet'}
    >
      <Txt>{`You can keep it, and finish it later from the Capture tab. ${describeDiscard(draft)}`}</Txt>
      {error && <Answer text={error} title="Not kept" tone="coral" />}
      <Button icon="bookmark-outline" label="Keep for later" onPress={onKeep} variant="primary" />
      <Button label="Discard" onPress={onDiscard} variant="danger" />
      <Button label="Keep editing" onPress={onClose} undoes />
    </Sheet>
  );
}
