export type Cut = { left: string; right: string };

/** Where two coordinates can meet, in three groups from the clearest down. */
const JOINTS: RegExp[][] = [
  // `46,9; 7,4` and `46,9, 7,4`
  [/;|,(?!\d)|(?<!\d),/g],
  // `46.9 7.4` and `46.9 - 7.4`
  [/ /g, / - /g],
  // `46.9,7.4`, `46.9-7.4` and, where nothing stands between, `46.9N7.4E`
  [/,/g, /(?<! )-/g, /(?<=[^ .,-])(?=[^\d .,])|(?<=[^\d .,-])(?=\d)/g],
];

export const trimSymbols = (symbols: string) => symbols.replace(/^[ ;,]+|[ ;,.]+$/g, '');

/** Every way to cut the symbols into two coordinates, grouped as `JOINTS` is. */
export const cutsOf = (symbols: string): Cut[][] =>
  JOINTS.map((joints) =>
    joints
      .flatMap((joint) => [...symbols.matchAll(joint)])
      .map(({ 0: joint, index }) => ({
        left: trimSymbols(symbols.slice(0, index)),
        right: trimSymbols(symbols.slice(index + joint.length)),
      })),
  );
