import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Page, RoundButton, Row, Txt } from '@/components/ui';
import { corner, usePalette } from '@/theme';

import type { StepProps } from '../draft/draft.types';

const STEP_NUMBERS = [1, 2, 3];

type StepPageProps = Pick<StepProps, 'onBack' | 'onLeave'> & {
  title: string;
  /** Left out for a quick capture, which has no steps. */
  number?: number;
  action?: string;
  aboveAction?: ReactNode;
  /** The field that stopped the action. It is named here too, since it may be scrolled out of view. */
  faultyField?: string;
  scrolls?: boolean;
  onNext(): void;
  children: ReactNode;
};

/** The dark working screen: a progress strip on top, and one big action under the thumb. */
export function StepPage({
  number,
  action = 'Next',
  aboveAction,
  faultyField,
  onLeave,
  onNext,
  children,
  ...page
}: StepPageProps) {
  const palette = usePalette();
  return (
    <Page
      corner={<RoundButton icon="close" name="Cancel" onPress={onLeave} />}
      footer={
        <>
          {faultyField && (
            <Txt tone="coral" variant="strong">{`Check the ${faultyField} first.`}</Txt>
          )}
          {aboveAction}
          <Button label={action} onPress={onNext} variant="primary" />
        </>
      }
      onBack={page.onBack}
      scrolls={page.scrolls}
      strip={
        number && (
          <Row gap="xs">
            {STEP_NUMBERS.map((step) => (
              <View
                key={step}
                style={[
                  styles.segment,
                  { backgroundColor: step <= number ? palette.action : palette.well },
                ]}
              />
            ))}
          </Row>
        )
      }
      subtitle={number ? `Step ${number} of ${STEP_NUMBERS.length}` : undefined}
      title={page.title}
    >
      <StatusBar style="light" />
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({ segment: { borderRadius: corner.round, flex: 1, height: 5 } });
