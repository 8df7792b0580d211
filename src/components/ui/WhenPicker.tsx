import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import { usePalette } from '@/theme';

import { Button } from './Button';
import { Stack } from './Layout';
import { Sheet } from './Sheet';
import { Touch } from './Touch';
import { Txt } from './Txt';
import type { WhenPickerProps } from './WhenPicker.types';
import { whenBoxStyle } from './whenBoxStyle';

// Midday and mid-January keep clear of every change to daylight saving.
const toMoment = (mode: WhenPickerProps['mode'], value: string) =>
  value ? parseISO(mode === 'date' ? `${value}T12:00` : `2020-01-15T${value}`) : new Date();

/** Date and time are picked apart, because Android's combined mode picks only a date. */
export function WhenPicker({ label, mode, value, onChange }: WhenPickerProps) {
  const palette = usePalette();
  const [picked, setPicked] = useState<Date | null>(null);
  const shown =
    value && mode === 'date' ? format(toMoment(mode, value), 'd MMM yyyy') : value || 'Any';
  const close = () => setPicked(null);

  function open() {
    Keyboard.dismiss();
    setPicked(toMoment(mode, value));
  }

  function accept(moment: Date) {
    close();
    onChange(format(moment, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm'));
  }

  return (
    <Stack gap="xs">
      <Txt tone="muted" variant="label">
        {label}
      </Txt>
      <Touch aria-valuetext={shown} name={label} onPress={open} style={whenBoxStyle(palette)}>
        <Txt>{shown}</Txt>
      </Touch>
      {picked && Platform.OS === 'android' && (
        <DateTimePicker
          is24Hour
          mode={mode}
          onDismiss={close}
          onValueChange={(_, moment) => accept(moment)}
          value={picked}
        />
      )}
      {picked && Platform.OS === 'ios' && (
        <Sheet onClose={close} title={label}>
          <DateTimePicker
            display="spinner"
            mode={mode}
            onValueChange={(_, moment) => setPicked(moment)}
            value={picked}
          />
          <Button label="Done" onPress={() => accept(picked)} variant="primary" />
        </Sheet>
      )}
    </Stack>
  );
}
