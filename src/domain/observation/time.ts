import { addMinutes } from 'date-fns/addMinutes';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

type WallTime = { date: string; time: string };

/** ISO 8601 with the device's UTC offset. */
export const stampOf = (moment: Date | number) => formatISO(moment);

/** The date and time as the clock showed them where the stamp was made. */
export const wallTimeOf = (stamp: string): WallTime => ({
  date: stamp.slice(0, 10),
  time: stamp.slice(11, 16),
});

export const isSameWallTime = (a: WallTime, b: WallTime) => a.date === b.date && a.time === b.time;

const offsetOf = (stamp: string) => stamp.slice(19);
export const isFromThisZone = (stamp: string) => stampOf(parseISO(stamp)) === stamp;

/** The instant `ms` with the UTC offset of `stamp`. */
export function stampInZoneOf(stamp: string, ms: number): string {
  const offsetMs = Date.parse(`${stamp.slice(0, 19)}Z`) - Date.parse(stamp);
  return new Date(ms + offsetMs).toISOString().slice(0, 19) + offsetOf(stamp);
}

/**
 * Moves a stamp to another wall time. One made in another zone keeps its offset; one made here
 * follows daylight saving. Of an hour that the clocks repeat it takes the nearer, and for one that
 * they skip it gives null.
 */
export function withWallTime(stamp: string, wall: WallTime): string | null {
  if (isSameWallTime(wall, wallTimeOf(stamp))) return stamp;
  const local = `${wall.date}T${wall.time}:00`;
  if (!isFromThisZone(stamp)) return local + offsetOf(stamp);
  const gapMs = (other: string) => Math.abs(Date.parse(other) - Date.parse(stamp));
  const [nearest] = [0, 30, 60, 120]
    .map((minutes) => stampOf(addMinutes(parseISO(local), minutes)))
    .filter((candidate) => candidate.startsWith(local))
    .sort((a, b) => gapMs(a) - gapMs(b));
  return nearest ?? null;
}

const formatDay = (date: string) => format(parseISO(date), 'd MMM yyyy');

export const formatTime = (stamp: string) => wallTimeOf(stamp).time;

export function formatStamp(stamp: string): string {
  const { date, time } = wallTimeOf(stamp);
  return `${formatDay(date)}, ${time}`;
}

export const formatZone = (stamp: string) => `UTC${offsetOf(stamp).replace('Z', '')}`;

export const formatStampWithZone = (stamp: string) =>
  `${formatStamp(stamp)} (${formatZone(stamp)})`;

/** Names the zone only where it is not the reader's. */
export const formatStampHere = (stamp: string) =>
  isFromThisZone(stamp) ? formatStamp(stamp) : formatStampWithZone(stamp);

export function formatAge(ms: number): string {
  const seconds = Math.max(0, Math.floor(ms / 1000));
  if (seconds < 120) return `${seconds} s`;
  if (seconds < 7200) return `${Math.floor(seconds / 60)} min`;
  return seconds < 172_800
    ? `${Math.floor(seconds / 3600)} h`
    : `${Math.floor(seconds / 86_400)} days`;
}
