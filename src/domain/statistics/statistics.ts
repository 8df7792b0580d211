import { format } from 'date-fns/format';
import { subMonths } from 'date-fns/subMonths';

export type Statistics = {
  total: number;
  bearings: number;
  averageDistanceM: number | null;
  distinctSubjects: number;
  topSubjects: { subject: string; total: number }[];
  months: { month: string; total: number }[];
};

/** As `yyyy-MM`, oldest first, ending with today's. */
export const lastTwelveMonths = (today: Date) =>
  Array.from({ length: 12 }, (_, index) => format(subMonths(today, 11 - index), 'yyyy-MM'));
