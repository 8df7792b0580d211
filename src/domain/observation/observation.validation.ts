import { z } from 'zod';

import { LIMITS } from '@/config/limits';

import { groupDigits } from '../geo';
import { withWallTime } from './time';

/** Counts characters as people do, an emoji as one. */
const text = (max: number) =>
  z
    .string()
    .trim()
    .refine(
      (value) => value.length <= 2 * max && [...value].length <= max,
      `Use at most ${groupDigits(max)} characters.`,
    );

const COUNT_RULE = `Type a whole number from 1 to ${LIMITS.maxCount}.`;

const fields = z.object({
  subject: text(LIMITS.subjectChars).min(1, 'Name the species or subject.'),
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
