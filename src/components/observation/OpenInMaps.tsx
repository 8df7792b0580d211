import { useState } from 'react';

import { Answer, Button } from '@/components/ui';
import type { LatLon } from '@/domain/geo';
import { useAction } from '@/hooks/useAction';
import { system } from '@/services/system/system';

export function OpenInMaps({ point }: { point: LatLon }) {
  const [note, setNote] = useState<string | null>(null);
  const { run, error } = useAction();
  return (
    <>
      <Button
        icon="navigate-outline"
        label="Open in maps"
        onPress={() => void run(async () => setNote(await system.openInMaps(point)))}
      />
      {error ? <Answer title={error} tone="coral" /> : note && <Answer title={note} tone="blue" />}
    </>
  );
}
