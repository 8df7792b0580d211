const POINTS = 'n nne ne ene e ese se sse s ssw sw wsw w wnw nw nnw'.split(' ');

/** Each direction's names in English, German, French, Italian and Spanish. */
export const DIRECTION_WORDS = {
  n: 'north|norden|nord|norte',
  s: 'south|s(?:ü|ue?)d(?:en)?|sur',
  w: 'west(?:en)?|ouest|ovest|oeste',
  e: 'east|ost(?:en)?|este?',
};

/**
 * The azimuths that a compass point may mean, and how far to either side it reaches: `sw`,
 * `south-west`, `nord-est`. O is east in German and west in French, so it gives both.
 */
export function readCompassPoint(word: string): { azimuthsDeg: number[]; reachDeg: number } | null {
  const letters = Object.entries(DIRECTION_WORDS)
    .reduce(
      (text, [letter, names]) => text.replace(new RegExp(names, 'g'), letter.toUpperCase()),
      word,
    )
    .replace(/[ .-]/g, '')
    .toLowerCase();
  const indexes = new Set(['e', 'w'].map((side) => POINTS.indexOf(letters.replace(/o/g, side))));
  indexes.delete(-1);
  if (indexes.size === 0) return null;
  // People name the nearest point loosely, so each reaches to the next one.
  return {
    azimuthsDeg: [...indexes].map((index) => index * 22.5),
    reachDeg: letters.length > 2 ? 22.5 : 45,
  };
}
