import type { LatLon, TextPlace } from '../../geo.types';
import { courseBetween } from '../../sphere';
import type { Candidate } from '../parse.types';
import { leadInOf, statedAccuracies, type Accuracy } from './accuracy';
import { labelsOf, toLabel } from './labels';

/** One reading of one candidate, with what the text around it says. */
type Mention = {
  candidate: Candidate;
  value: LatLon;
  label: string | null;
  accuracies: Accuracy[];
};

/** Other programs convert between the systems by formulas that differ by this much. */
const CONVERSION_M = 2;

function mentionsOf(text: string, candidates: Candidate[]): Mention[] {
  const inOrder = [...candidates].sort((a, b) => a.start - b.start);
  const labels = labelsOf(text, inOrder);
  return inOrder.flatMap((candidate, index) => {
    const next = inOrder.find(({ start }) => start >= candidate.end);
    const previous = inOrder.filter(({ end }) => end <= candidate.start).at(-1);
    const before = text.slice(previous?.end, candidate.start);
    const after = text.slice(candidate.end, next?.start);
    const accuracies = [
      ...statedAccuracies(previous ? leadInOf(before) : before),
      ...(candidate.accuracyM ? [candidate.accuracyM] : []),
      ...statedAccuracies(next ? after.slice(0, after.length - leadInOf(after).length) : after),
    ];
    const label = labels[index] ?? toLabel(candidate.label ?? '', 'first');
    return candidate.points.map((value) => ({ candidate, value, label, accuracies }));
  });
}

/** How far apart two mentions of one place can be. Digits may have been cut off, on both axes. */
function toleranceM(a: Candidate, b: Candidate): number {
  const isWrittenAlike = a.notation === b.notation && a.isMapCentre === b.isMapCentre;
  if (isWrittenAlike || a.start === b.start) return 0.1;
  const precisionM = Math.max(a.precisionM, b.precisionM);
  return CONVERSION_M + (a.isMapCentre || b.isMapCentre ? 1 : 3) * precisionM;
}

type MentionsOfPlace = [Mention, ...Mention[]];

function groupByPlace(mentions: Mention[]): MentionsOfPlace[] {
  const groups: MentionsOfPlace[] = [];
  for (const mention of mentions) {
    const apartM = (other: Mention) => courseBetween(other.value, mention.value).distanceM;
    const [nearest] = groups
      .filter((group) =>
        group.every((other) => apartM(other) <= toleranceM(other.candidate, mention.candidate)),
      )
      .sort((a, b) => apartM(a[0]) - apartM(b[0]));
    if (nearest) nearest.push(mention);
    else groups.push([mention]);
  }
  return groups;
}

/** Where another mention bears out one reading of a candidate, its other readings are wrong. */
function withoutDisproved(groups: MentionsOfPlace[]): MentionsOfPlace[] {
  const borneOut = groups.filter((group) => group.length > 1).flat();
  return groups.filter(
    ([mention, another]) =>
      another || !borneOut.some(({ candidate }) => candidate === mention.candidate),
  );
}

function toPlace(group: MentionsOfPlace): TextPlace {
  // A later mention has to be clearly finer, or a rounded conversion would replace its source.
  const finest = group.reduce((best, next) =>
    next.candidate.precisionM < best.candidate.precisionM / 2 ? next : best,
  );
  const accuracies = group.flatMap((mention) => mention.accuracies);
  const stated = accuracies.filter((accuracy) => typeof accuracy === 'number');
  return {
    value: finest.value,
    system: finest.candidate.system,
    precisionM: Math.max(finest.candidate.precisionM, ...stated),
    isAccuracyUnknown: stated.length === 0 && accuracies.includes('unknown'),
    isMapCentre: finest.candidate.isMapCentre ?? false,
    label: group.find(({ label }) => label)?.label ?? null,
  };
}

/** The different places that the candidates mean, in the order of the text. */
export const placesOf = (text: string, candidates: Candidate[]): TextPlace[] =>
  withoutDisproved(groupByPlace(mentionsOf(text, candidates))).map(toPlace);
