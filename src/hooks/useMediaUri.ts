import { useEffect, useState } from 'react';

import { mediaFiles } from '@/services/files/mediaFiles';

/** Undefined while it opens, null if the file is missing. */
export function useMediaUri(path: string): string | null | undefined {
  const [uri, setUri] = useState<string | null>();
  useEffect(() => {
    const opening = mediaFiles.open(path).catch(() => null);
    void opening.then((file) => setUri(file?.uri ?? null));
    return () => void opening.then((file) => file?.close());
  }, [path]);
  return uri;
}
