import type { BearingInput } from '../bearing/bearing.types';
import type { MediaItem } from '../media/media.types';
import type { ObservationType } from '../observation/observation.types';
import type { FormText } from '../observation/observation.validation';

export type Step =
  'observer' | 'bearing' | 'mapDistance' | 'crossObserver' | 'crossBearing' | 'result' | 'form';

/** An observation being entered or edited. A quick capture uses only the first station's place. */
export type Draft = BearingInput & {
  id: string;
  bearingId: string;
  type: ObservationType;
  /** Set when the draft edits a saved record. */
  createdAt: string | null;
  observedAt: string;
  form: FormText;
  media: MediaItem[];
  /** The steps that led here; Back pops one. */
  trail: Step[];
  step: Step;
  /** Something was locked, typed or recorded, so leaving asks first. */
  hasWork: boolean;
};
