import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Button, Icon, Row, Sheet, Stack, TouchOver, Txt, type IconName } from '@/components/ui';
import { ASSUMED } from '@/domain/bearing/assumptions';
import type { DistanceSource } from '@/domain/bearing/bearing.types';
import { DISTANCE_SOURCE_NAMES } from '@/domain/bearing/describe';
import { corner, palettes, space } from '@/theme';

const METHODS: { source: DistanceSource; icon: IconName; text: string }[] = [
  {
    source: 'estimate',
    icon: 'eye-outline',
    text: `Typed or a preset. ± ${ASSUMED.estimateShare * 100} %.`,
  },
  {
    source: 'measured',
    icon: 'resize-outline',
    text: `A rangefinder reading or a given figure. ± ${ASSUMED.measuredShare * 100} %.`,
  },
  { source: 'map', icon: 'map-outline', text: 'Slide the target along the bearing.' },
  { source: 'cross', icon: 'git-merge-outline', text: 'Walk aside and take a second bearing.' },
];

type MethodChooserProps = { source: DistanceSource; onChoose(source: DistanceSource): void };

export function MethodChooser({ source, onChoose }: MethodChooserProps) {
  const [isOpen, setOpen] = useState(false);

  function open() {
    Keyboard.dismiss();
    setOpen(true);
  }

  function choose(next: DistanceSource) {
    setOpen(false);
    onChoose(next);
  }

  return (
    <>
      <Button icon="swap-vertical" label={DISTANCE_SOURCE_NAMES[source]} onPress={open} />
      {isOpen && (
        <Sheet onClose={() => setOpen(false)} title="How far is it?">
          {METHODS.map((method) => (
            <Row
              gap="md"
              key={method.source}
              style={[styles.method, method.source === source && styles.chosen]}
            >
              <Icon name={method.icon} size={24} tone="coral" />
              <Stack gap="xs" grows>
                <Txt variant="heading">{DISTANCE_SOURCE_NAMES[method.source]}</Txt>
                <Txt tone="muted" variant="small">
                  {method.text}
                </Txt>
              </Stack>
              {method.source === source && <Icon name="checkmark" tone="coral" />}
              <TouchOver
                name={DISTANCE_SOURCE_NAMES[method.source]}
                onPress={() => choose(method.source)}
              />
            </Row>
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  method: {
    backgroundColor: palettes.light.card,
    borderColor: palettes.light.border,
    borderRadius: corner.lg,
    borderWidth: 1,
    overflow: 'hidden',
    padding: space.md,
  },
  chosen: { borderColor: palettes.light.coral },
});
