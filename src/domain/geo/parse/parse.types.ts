import type { LatLon, Refusal, TextPlace } from '../geo.types';

/** Which number comes first where no letter or label says so. */
export type AxisOrder = 'unknown' | 'latitudeFirst' | 'longitudeFirst';

/** What a pair of numbers means. It has several points where it can be read in several ways. */
export type Reading = {
  points: LatLon[];
  system: TextPlace['system'];
  /** Half a step of the last digit, on the ground. */
  precisionM: number;
  /** Tells one place written in two ways from two places written alike. */
  notation: string;
  /** Its first digits may not belong to it: `3 46.758, 7.628` can be a numbered line. */
  isDoubtful?: boolean;
};

/** Where something stands in the text. */
export type Span = { start: number; end: number };

/** A position that was found and read, with what its link says about it. */
export type Candidate = Span &
  Reading & { accuracyM?: number; label?: string; isMapCentre?: boolean };

/** Meant as a position, but faulty or in a notation that is not read. */
export type Unreadable = Span & Refusal;

/** Numbers among words that could be a position, with too little to show that they are one. */
export type Lookalike = Span & Pick<Reading, 'points'>;

export type Findings = {
  candidates: Candidate[];
  /** Why something that looks like a position is none. */
  refusals: Refusal[];
};
