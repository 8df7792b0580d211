export type Cut = { left: string; right: string; atBareComma: boolean };

export const joinTokens = (tokens: string[]) => tokens.join('').replace(/^[ ;,]+|[ ;,.]+$/g, '');

/**
 * Every way to cut the tokens into two coordinates, in three groups from the clearest cut down:
 * at a separator, at a space, and where nothing or a bare comma stands between.
 */
export function cutsOf(tokens: string[]): Cut[][] {
  const groups: [Cut[], Cut[], Cut[]] = [[], [], []];
  const isDigits = (index: number) => /\d/.test(tokens[index] ?? '');

  tokens.forEach((token, index) => {
    const add = (group: 0 | 1 | 2, skipsToken: boolean, atBareComma = false) => {
      const left = joinTokens(tokens.slice(0, index));
      const right = joinTokens(tokens.slice(skipsToken ? index + 1 : index));
      if (left && right) groups[group].push({ left, right, atBareComma });
    };
    const isBare = isDigits(index - 1) && isDigits(index + 1);
    if (token === ',' && isBare) add(2, true, true);
    else if (token === ',' || token === ';') add(0, true);
    else if (token === ' ') add(1, true);
    else if (token === '-') {
      // A dash that does not lean on the number after it may be a separator or a sign.
      const group = tokens[index - 1] === ' ' ? 1 : 2;
      if (tokens[index + 1] === ' ' || isBare) add(group, true);
      if (group === 2) add(2, false);
    } else if (token !== '.' && !/[.,-]/.test(tokens[index - 1] ?? '')) add(2, false);
  });
  return groups;
}
