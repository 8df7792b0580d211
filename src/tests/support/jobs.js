import { restartProcess } from './process';

/** The app without its screens. A `fault` is in place before it launches. */
export async function launchJobs(fault = null) {
  restartProcess();
  globalThis.phone.fault = fault;
  const app = Object.assign(
    {},
    ...[
      'launch',
      'startDraft',
      'endDraft',
      'dispatch',
      'media',
      'recording',
      'deletion',
      'exportRecords',
      'locks',
    ].map((job) => jest.requireActual(`@/jobs/${job}`)),
    ...['records', 'listing', 'statistics'].map((repository) =>
      jest.requireActual(`@/data/repositories/${repository}`),
    ),
    require('@/store/draftStore'),
  );
  app.idle = async () => {
    await jest.advanceTimersByTimeAsync(1);
    await app.withRecordsLock(() => {});
  };
  await app.launch();
  await app.idle();
  return app;
}
