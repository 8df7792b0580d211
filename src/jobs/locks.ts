import pLimit from 'p-limit';

/** Jobs that touch both rows and files run one at a time, so a sweep never meets a half-added file. */
export const withRecordsLock = pLimit(1);

/** For tidying up, which the next launch repeats: its failure must not fail the job that it follows. */
export const ignoreFailure = (work: Promise<unknown>) =>
  work.then(
    () => undefined,
    (error: unknown) => console.warn('Left for the next launch:', error),
  );
