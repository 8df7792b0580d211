import { Button } from './Button';
import { Answer, Notice } from './Notice';
import { Sheet } from './Sheet';
import { Txt } from './Txt';

type ConfirmSheetProps = {
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  error?: string;
  /** Shown in place of the buttons while the confirmed work runs, which cannot be stopped. */
  busyText?: string;
  onConfirm(): void;
  onCancel(): void;
};

export function ConfirmSheet({
  title,
  text,
  confirmLabel,
  cancelLabel = 'Cancel',
  error,
  busyText,
  onConfirm,
  onCancel,
}: ConfirmSheetProps) {
  if (busyText) {
    return (
      <Sheet onClose={onCancel} title={title}>
        <Notice title={busyText} tone="blue" />
      </Sheet>
    );
  }
  return (
    <Sheet onClose={onCancel} title={title}>
      <Txt>{text}</Txt>
      {error && <Answer text={error} title="That did not work" tone="coral" />}
      <Button label={confirmLabel} onPress={onConfirm} undoes variant="primary" />
      <Button label={cancelLabel} onPress={onCancel} undoes />
    </Sheet>
  );
}
