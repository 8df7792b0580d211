import { lastTwelveMonths, type Statistics } from '@/domain/statistics/statistics';

import { withDb } from '../connection';

type Totals = Pick<Statistics, 'total' | 'bearings' | 'averageDistanceM'>;

export function readStatistics(today: Date): Promise<Statistics> {
  return withDb(async (db) => {
    const totals = await db.getFirstAsync<Totals>(
      `SELECT (SELECT count(*) FROM observations) AS total, count(*) AS bearings, avg(distanceM) AS averageDistanceM
       FROM bearings WHERE ordinal = 0`,
    );
    // A subject is named as it was last spelled.
    const subjects = await db.getAllAsync<{
      subject: string;
      total: number;
      distinctSubjects: number;
    }>(
      `SELECT subject, total, distinctSubjects
       FROM (SELECT max(seq) AS latest, count(*) AS total, count(*) OVER () AS distinctSubjects
             FROM observations GROUP BY subjectKey ORDER BY total DESC, subjectKey LIMIT 5)
       JOIN observations ON seq = latest ORDER BY total DESC, subjectKey`,
    );
    const months = await db.getAllAsync<Statistics['months'][number]>(
      `SELECT value AS month,
              (SELECT count(*) FROM observations WHERE localDate BETWEEN value || '-01' AND value || '-31') AS total
       FROM json_each(?)`,
      JSON.stringify(lastTwelveMonths(today)),
    );
    return {
      total: 0,
      bearings: 0,
      averageDistanceM: null,
      ...totals,
      distinctSubjects: subjects[0]?.distinctSubjects ?? 0,
      topSubjects: subjects.map(({ subject, total }) => ({ subject, total })),
      months,
    };
  });
}
