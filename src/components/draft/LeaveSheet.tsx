import { Answer, Button, Sheet, Txt } from '@/components/ui';
import type { Draft } from '@/domain/draft/draft.types';

export const describeDiscard = ({ createdAt }: Draft) =>
  createdAt
    ? 'If you discard the changes, the observation stays as it was saved.'
    : 'If you discard it, what you locked, typed or recorded is lost.';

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
      <Txt>{`Kept for later, it waits on Capture. ${describeDiscard(draft)}`}</Txt>
      {error && <Answer text={error} title="Not kept" tone="coral" />}
      <Button icon="bookmark-outline" label="Keep for later" onPress={onKeep} variant="primary" />
      <Button label="Discard" onPress={onDiscard} variant="danger" />
      <Button label="Keep editing" onPress={onClose} undoes />
    </Sheet>
  );
}
