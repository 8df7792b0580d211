import { useState } from 'react';

import { Answer, Button } from '@/components/ui';
import { messageOf } from '@/domain/errors';
import { system } from '@/services/system/system';

type SettingsLinkProps = { page?: 'app' | 'location' };

export function SettingsLink({ page = 'app' }: SettingsLinkProps) {
  const [help, setHelp] = useState<string | null>(null);
  return (
    <>
      <Button
        icon="open-outline"
        label="Open settings"
        onPress={() => void system.openSettings(page).catch(messageOf).then(setHelp)}
      />
      {help && <Answer title={help} tone="blue" />}
    </>
  );
}
