import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { DateRange } from './observation.types';

const formatDate = (date: string, pattern = 'd MMM yyyy') => format(parseISO(date), pattern);

/** What both ends share is said once: "4 – 6 Jan 2027". Empty for any date. */
export function formatDateRange({ from, to }: DateRange): string {
  if (!from) return to && `Until ${formatDate(to)}`;
  if (!to) return `From ${formatDate(from)}`;
  if (from === to) return formatDate(to);
  const agreeOn = (prefix: string) => from.slice(0, prefix.length) === to.slice(0, prefix.length);
  const pattern = agreeOn('yyyy-MM') ? 'd' : agreeOn('yyyy') ? 'd MMM' : undefined;
  return `${formatDate(from, pattern)} – ${formatDate(to)}`;
}
