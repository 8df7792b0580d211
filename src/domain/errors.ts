export const messageOf = (error: unknown) =>
  error instanceof Error ? error.message : String(error);

/** React Native's signals lack `throwIfAborted`. */
export function throwIfCancelled(signal: { aborted: boolean }) {
  if (signal.aborted) throw new Error('Cancelled');
}
