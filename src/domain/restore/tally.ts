import type { RecordChange } from './merge';

export type RestoreTally = Record<RecordChange['verdict'], number> & {
  /** Files of records that are here, which the phone has lost and the archive has. */
  regained: number;
  /** Words for each record that is left out, and for each file that is not there. */
  refused: string[];
  missing: string[];
};

export const emptyTally = (): RestoreTally => ({
  new: 0,
  newer: 0,
  present: 0,
  regained: 0,
  refused: [],
  missing: [],
});

export function addToTally(tally: RestoreTally, { verdict, files }: RecordChange) {
  tally[verdict]++;
  if (verdict === 'present') tally.regained += files.length;
}

export const hasChanges = (tally: RestoreTally) => tally.new + tally.newer + tally.regained > 0;
