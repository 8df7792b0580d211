import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Button, InputField, Txt } from '@/components/ui';
import { AZIMUTH_METHODS } from '@/domain/bearing/assumptions';
import { parseErrorDeg } from '@/domain/bearing/parseError';
import { useShownError } from '@/hooks/useShownError';

import { OptionButton, OptionSheet } from './OptionSheet';

function OwnValue({ onChoose }: { onChoose(deg: number): void }) {
  const [text, setText] = useState('');
  const [hasTried, setTried] = useState(false);
  const parsed = parseErrorDeg(text);
  const apply = () => ('value' in parsed ? onChoose(parsed.value) : setTried(true));
  return (
    <InputField
      beside={<Button label="Apply" onPress={apply} />}
      error={useShownError(text, 'error' in parsed ? parsed.error : undefined, hasTried)}
      inputMode="decimal"
      label="Own value"
      onChangeText={setText}
      onSubmitEditing={apply}
      unit="°"
      value={text}
    />
  );
}

type AzimuthErrorChooserProps = { errorDeg: number; onChoose(deg: number): void };

export function AzimuthErrorChooser({ errorDeg, onChoose }: AzimuthErrorChooserProps) {
  const [isOpen, setOpen] = useState(false);

  function open() {
    Keyboard.dismiss();
    setOpen(true);
  }

  const options = AZIMUTH_METHODS.map((method) => ({
    name: method.name,
    text: `± ${method.errorDeg}°`,
    isChosen: method.errorDeg === errorDeg,
    choose: () => onChoose(method.errorDeg),
  }));
  return (
    <>
      <OptionButton label="Good to" onPress={open} value={`± ${errorDeg}°`} />
      {isOpen && (
        <OptionSheet onClose={() => setOpen(false)} options={options} title="How did you aim?">
          <OwnValue
            onChoose={(deg) => {
              setOpen(false);
              onChoose(deg);
            }}
          />
          <Txt tone="muted" variant="small">
            Your choice is remembered. A lock is never taken to be better than the phone’s compass.
          </Txt>
        </OptionSheet>
      )}
    </>
  );
}
