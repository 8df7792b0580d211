import { Button } from './Button';
import { Notice } from './Notice';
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
  isConfirmBelow?: boolean;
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
  isConfirmBelow,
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
  const confirm = <Button label={confirmLabel} onPress={onConfirm} variant="primary" />;
  return (
    <Sheet onClose={onCancel} title={title}>
      <Txt>{text}</Txt>
      {error && <Notice text={error} title="That did not work" tone="coral" />}
      {!isConfirmBelow && confirm}
      <Button label={cancelLabel} onPress={onCancel} />
      {isConfirmBelow && confirm}
    </Sheet>
  );
}
