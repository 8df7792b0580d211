import { useState } from 'react';

import { Button, InputField, Sheet, Txt } from '@/components/ui';
import type { Bearing } from '@/domain/bearing/bearing.types';
import { ownDistance } from '@/domain/bearing/locate';
import { parseErrorDeg, parseErrorM } from '@/domain/bearing/parseError';
import { accuracyOf } from '@/domain/bearing/place';
import type { ErrorPart } from '@/domain/draft/draft.types';

import type { StepProps } from '../draft/draft.types';

const FIELDS = [
  { part: 'place', label: 'Observer accuracy', unit: 'm', parse: parseErrorM },
  { part: 'azimuth', label: 'Azimuth ±', unit: '°', parse: parseErrorDeg },
  { part: 'distance', label: 'Distance ±', unit: 'm', parse: parseErrorM },
] as const;

type UncertaintyEditorProps = Pick<StepProps, 'send'> & { bearing: Bearing };

function UncertaintySheet({
  bearing,
  send,
  onClose,
}: UncertaintyEditorProps & { onClose(): void }) {
  const [typed, setTyped] = useState<Partial<Record<ErrorPart, string>>>({});
  const [hasTried, setTried] = useState(false);
  const present = {
    place: accuracyOf(bearing.place),
    azimuth: bearing.azimuth.errorDeg,
    distance: ownDistance(bearing)?.errorM,
  };
  const rows = FIELDS.filter(({ part }) => present[part] !== undefined).map((field) => {
    const text = typed[field.part];
    return { ...field, text, parsed: text === undefined ? null : field.parse(text) };
  });

  function apply() {
    if (rows.some(({ parsed }) => parsed && 'error' in parsed)) return setTried(true);
    for (const { part, parsed } of rows) {
      if (parsed && 'value' in parsed)
        send({ type: 'setError', entryId: bearing.id, part, value: parsed.value });
    }
    onClose();
  }

  return (
    <Sheet onClose={onClose} title="Uncertainty">
      <Txt tone="muted">These are assumptions. Change any that you know better.</Txt>
      {rows.map(({ part, label, unit, text, parsed }) => (
        <InputField
          error={hasTried && parsed && 'error' in parsed ? parsed.error : undefined}
          inputMode="decimal"
          key={part}
          label={label}
          onChangeText={(next) => setTyped({ ...typed, [part]: next })}
          unit={unit}
          value={text ?? String(present[part])}
        />
      ))}
      <Button label="Apply" onPress={apply} variant="primary" />
    </Sheet>
  );
}

export function UncertaintyEditor(props: UncertaintyEditorProps) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button icon="options-outline" label="Adjust uncertainty" onPress={() => setOpen(true)} />
      {isOpen && <UncertaintySheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
