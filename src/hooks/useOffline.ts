import { useEffect, useState } from 'react';

import { watchOffline } from '@/services/network';

export function useOffline(): boolean {
  const [isOffline, setOffline] = useState(false);
  useEffect(() => watchOffline(setOffline), []);
  return isOffline;
}
