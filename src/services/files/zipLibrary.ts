import { cancel } from 'react-native-zip-archive';

import { throwIfCancelled } from '@/domain/errors';

/** The ZIP library takes decoded paths, not URIs. */
export const plainPath = ({ uri }: { uri: string }) =>
  decodeURIComponent(uri.replace(/^file:\/\//, '')).replace(/\/$/, '');

/**
 * Ends only when the native work has. The library's own signal option rejects while the native
 * side is still writing.
 */
export async function cancellable(
  signal: AbortSignal,
  work: () => Promise<unknown>,
  hasten?: () => void,
) {
  throwIfCancelled(signal);
  const onAbort = () =>
    void cancel()
      .then(hasten)
      .catch(() => undefined);
  signal.addEventListener('abort', onAbort);
  await work().finally(() => signal.removeEventListener('abort', onAbort));
}
