import type { CaptureContext } from '@/domain/bearing/resolve';
import type { Draft, Step } from '@/domain/draft/draft.types';

export type StepProps = {
  draft: Draft;
  context: CaptureContext;
  goTo(step: Step): void;
  onBack(): void;
  onLeave(): void;
  onSaved(): void;
};
