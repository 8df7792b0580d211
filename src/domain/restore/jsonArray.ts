import { parseChunked } from '@discoveryjs/json-ext';

/** Far above the largest record. Without a bound, one endless item would fill the memory. */
const MAX_ITEM_BYTES = 4_000_000;

/** The bytes are not a JSON array. */
export class MalformedJson extends Error {}

/**
 * Hands over the items of a JSON array as its bytes arrive, and keeps none of them.
 * `bytesRead` is how far it has got.
 */
export async function readJsonArray(
  chunks: AsyncIterable<Uint8Array>,
  onItems: (items: unknown[], bytesRead: number) => Promise<void>,
) {
  // It also drops a byte-order mark.
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let root: unknown;
  let taken = 0;
  let bytesRead = 0;

  function decode(chunk: Uint8Array) {
    try {
      return decoder.decode(chunk, { stream: true });
    } catch {
      throw new MalformedJson('is not UTF-8 text');
    }
  }

  /** Their slots in the array stay, emptied, since the parser appends by index. */
  function takeItems(spared: number): unknown[] {
    if (root === undefined) return [];
    if (!Array.isArray(root)) throw new MalformedJson('is not a list of observations');
    const items = root.slice(taken, root.length - spared);
    root.fill(null, taken, taken + items.length);
    taken += items.length;
    return items;
  }

  async function* texts() {
    let bytesAtLastItem = 0;
    for await (const chunk of chunks) {
      yield decode(chunk);
      bytesRead += chunk.length;
      // The parser may still be filling the last one.
      const whole = takeItems(1);
      if (whole.length > 0) bytesAtLastItem = bytesRead;
      if (bytesRead - bytesAtLastItem > MAX_ITEM_BYTES)
        throw new MalformedJson('holds a record of several megabytes');
      await onItems(whole, bytesRead);
    }
  }

  const closedRoots = await parseChunked(texts, {
    onChunk: (_parsed, _chunk, _pending, state) => void (root = state.currentRootValue),
    onRootValue: () => undefined,
  }).catch((error: unknown) => {
    if (error instanceof SyntaxError) return 0;
    throw error;
  });
  if (closedRoots === 0) throw new MalformedJson('is cut off or not valid JSON');
  await onItems(takeItems(0), bytesRead);
}
