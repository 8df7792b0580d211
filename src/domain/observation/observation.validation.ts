import { z } from 'zod';

import { LIMITS } from '@/config/limits';

import { groupDigits } from '../geo';
import { withWallTime } from './time';

/** Control characters and zero-width spaces come with pasted text, and SQLite ends a text at a NUL. */
const UNSEEN = /[\0-\x08\x0e-\x1f\x7f\u200b\u2060\ufeff]/g;
/** Not a space, a joiner, a mark of direction, a variation selector or a blank filler. */
const VISIBLE =
  /[^\s\x80-\x9f\xad\u034f\u061c\u115f\u1160\u180e\u200c-\u200f\u202a-\u202e\u2061-\u206f\u2800\u3164\ufe00-\ufe0f\uffa0]/;

/** Counts characters as people do, an emoji as one. */
const text = (max: number) =>
  z
    .string()
    .overwrite((value) => value.replace(UNSEEN, ''))
    .trim()
    .refine(
      (value) => value.length <= 2 * max && [...value].length <= max,
      `Use at most ${groupDigits(max)} characters.`,
    );

const COUNT_RULE = `Type a whole number from 1 to ${LIMITS.maxCount}.`;

const fields = z.object({
  subject: text(LIMITS.subjectChars).regex(VISIBLE, 'Name the species or subject.'),
  count: z
    .string()
    .trim()
    .regex(/^(\d+|[1-9]['’.,\s]\d{3})$/, COUNT_RULE)
    .transform((digits) => Number(digits.replace(/\D/g, '')))
    .refine((count) => count >= 1 && count <= LIMITS.maxCount, COUNT_RULE),
  behaviour: text(LIMITS.behaviourChars),
  notes: text(LIMITS.notesChars),
  date: z.iso
    .date('Choose a date.')
    .refine(
      (date) => date >= String(LIMITS.firstYear),
      `Choose a year from ${LIMITS.firstYear} on.`,
    ),
  time: z.iso.time({ precision: -1, error: 'Choose a time.' }),
});

/** `stamp` is the record's present time, which gives the date and time their zone. */
export const observationSchema = (stamp: string) =>
  fields.transform(({ date, time, ...rest }, context) => {
    const observedAt = withWallTime(stamp, { date, time });
    const refuse = (message: string) => {
      context.addIssue({ code: 'custom', path: ['date'], message });
      return z.NEVER;
    };
    if (!observedAt) return refuse(`There was no ${time} on that day: the clocks went forward.`);
    // An untouched time is in the future only because the clock was set back.
    if (observedAt !== stamp && Date.parse(observedAt) > Date.now() + LIMITS.futureMinutes * 60_000)
      return refuse(
        `The date and time cannot be more than ${LIMITS.futureMinutes} minutes in the future.`,
      );
    return { ...rest, observedAt };
  });

export type FormText = z.input<typeof fields>;
export type FormValues = z.output<ReturnType<typeof observationSchema>>;
