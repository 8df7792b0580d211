import { useState } from 'react';

import { InputField, Notice, Txt } from '@/components/ui';
import { isImplausible, modelDeclination } from '@/domain/bearing/declination';
import { describeDeclination } from '@/domain/bearing/describe';
import { formatDeclination, parseDeclination } from '@/domain/geo';
import { useGps } from '@/hooks/useSensors';
import { useShownError } from '@/hooks/useShownError';

type ManualDeclinationProps = { deg: number; onChange(deg: number): void };

export function ManualDeclination({ deg, onChange }: ManualDeclinationProps) {
  const [text, setText] = useState(String(deg));
  // On the way to a bad `200` lies a good `20`, so bad text goes back to the value from before.
  const [degBefore, setDegBefore] = useState(deg);
  const { fix } = useGps();
  const parsed = parseDeclination(text);
  const manual = { deg, source: 'manual' } as const;
  const model = fix && modelDeclination(fix, new Date(fix.atMs));

  function onChangeText(typed: string) {
    setText(typed);
    const next = parseDeclination(typed);
    onChange('value' in next ? next.value : degBefore);
  }

  return (
    <>
      {/* The full keyboard, because iOS's number pads have no minus. */}
      <InputField
        autoCorrect={false}
        error={useShownError(text, 'error' in parsed ? parsed.error : undefined)}
        label="Manual declination"
        onBlur={() => setDegBefore(deg)}
        onChangeText={onChangeText}
        unit="°"
        value={text}
      />
      <Txt tone="muted" variant="small">
        {`East is positive, west negative. In use: ${describeDeclination(manual, new Date())}.`}
      </Txt>
      {model && isImplausible(manual, model) && (
        <Notice
          text="Check the number and its sign, or choose Auto."
          title={`Where you are, the declination is about ${formatDeclination(model.deg)}`}
        />
      )}
    </>
  );
}
