import { restartProcess } from './process';

/** The app without its screens. */
export async function launchJobs() {
  restartProcess();
  const app = Object.assign(
    {},
    ...[
      'launch',
      'startDraft',
      'endDraft',
      'editStation',
      'editRange',
      'media',
      'deletion',
      'exportRecords',
      'turns',
    ].map((job) => jest.requireActual(`@/jobs/${job}`)),
    ...['records', 'listing', 'statistics'].map((repository) =>
      jest.requireActual(`@/data/repositories/${repository}`),
    ),
    require('@/store/draftStore'),
  );
  app.idle = async () => {
    await jest.advanceTimersByTimeAsync(1);
    await app.inTurn(() => {});
  };
  await app.launch();
  await app.idle();
  return app;
}
