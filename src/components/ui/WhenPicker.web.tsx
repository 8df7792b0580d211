import { usePalette } from '@/theme';

import { Stack } from './Layout';
import { Txt } from './Txt';
import type { WhenPickerProps } from './WhenPicker.types';
import { whenBoxStyle } from './whenBoxStyle';

export function WhenPicker({ label, mode, value, onChange }: WhenPickerProps) {
  const palette = usePalette();
  return (
    <Stack gap="xs">
      <Txt tone="muted" variant="label">
        {label}
      </Txt>
      <input
        aria-label={label}
        onChange={(event) => onChange(event.target.value)}
        style={{
          ...whenBoxStyle(palette),
          color: palette.text,
          colorScheme: 'light dark',
          font: '16px -apple-system, "Segoe UI", Roboto, sans-serif',
        }}
        type={mode}
        value={value}
      />
    </Stack>
  );
}
