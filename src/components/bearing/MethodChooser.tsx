import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { IconName } from '@/components/ui';
import { ASSUMED } from '@/domain/bearing/assumptions';
import type { DistanceSource } from '@/domain/bearing/bearing.types';
import { DISTANCE_SOURCE_NAMES } from '@/domain/bearing/describe';

import { OptionButton, OptionSheet } from './OptionSheet';

const METHODS: { source: DistanceSource; icon: IconName; text: string }[] = [
  {
    source: 'estimate',
    icon: 'eye-outline',
    text: `Typed or a preset. ± ${ASSUMED.estimateFraction * 100} %.`,
  },
  {
    source: 'measured',
    icon: 'resize-outline',
    text: `A rangefinder reading or a given figure. ± ${ASSUMED.measuredFraction * 100} %.`,
  },
  { source: 'map', icon: 'map-outline', text: 'Slide the target along the bearing.' },
  { source: 'cross', icon: 'walk-outline', text: 'Walk aside and add a bearing from there.' },
];

type MethodChooserProps = {
  source: DistanceSource;
  offersCross: boolean;
  onChoose(source: DistanceSource): void;
};

export function MethodChooser({ source, offersCross, onChoose }: MethodChooserProps) {
  const [isOpen, setOpen] = useState(false);

  function open() {
    Keyboard.dismiss();
    setOpen(true);
  }

  const options = METHODS.filter((method) => offersCross || method.source !== 'cross').map(
    (method) => ({
      ...method,
      name: DISTANCE_SOURCE_NAMES[method.source],
      isChosen: method.source === source,
      choose: () => onChoose(method.source),
    }),
  );
  return (
    <>
      <OptionButton label="Method" onPress={open} value={DISTANCE_SOURCE_NAMES[source]} />
      {isOpen && (
        <OptionSheet onClose={() => setOpen(false)} options={options} title="How far is it?" />
      )}
    </>
  );
}
