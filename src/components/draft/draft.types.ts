import type { Draft, DraftEvent, Entry, Fault } from '@/domain/draft/draft.types';
import type { Outcome } from '@/domain/draft/steps';

export type StepProps = {
  draft: Draft;
  /** The bearing that the step is about. */
  entry: Entry;
  outcome: Outcome;
  /** The user has tried to go on from this step, so its errors show at once. */
  hasTried: boolean;
  /** What stopped them, for as long as it holds. */
  obstacle: Fault | null;
  /** The question on leaving is open. */
  isLeaving: boolean;
  /** Why the draft could not be kept for later. */
  keepError?: string;
  send(event: DraftEvent): void;
  onNext(): void;
  onBack(): void;
  onLeave(): void;
  onKeep(): void;
  onSaved(): void;
};
