import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Page, RoundButton, Row, SideBySide, Txt } from '@/components/ui';
import type { Fault } from '@/domain/draft/draft.types';
import { isAimed } from '@/domain/draft/entry';
import { corner, usePalette } from '@/theme';

import type { StepProps } from '../draft/draft.types';

const STEP_NUMBERS = [1, 2, 3];

const FAULT_PROMPTS: Record<Fault['field'], string> = {
  position: 'Say where you stood first.',
  azimuth: 'Check the azimuth first.',
  question: 'Say where this azimuth was taken first.',
  distance: 'Check the distance first.',
  angle: 'Check the angle first.',
  bearings: 'Check the bearings first.',
};

type StepPageProps = StepProps & {
  title: string;
  /** Left out for a quick capture, which has no steps. */
  number?: number;
  /** In place of Next. */
  action?: ReactNode;
  aboveAction?: ReactNode;
  /** By default, once any bearing has been taken. */
  offersKeep?: boolean;
  scrolls?: boolean;
  children: ReactNode;
};

/** The dark working screen: a progress strip on top, and one big action under the thumb. */
export function StepPage(props: StepPageProps) {
  const { draft, obstacle, keepError, number, aboveAction, children, ...page } = props;
  const { offersKeep = draft.entries.some(isAimed) } = props;
  const action = props.action ?? <Button label="Next" onPress={props.onNext} variant="primary" />;
  // The footer names the faulty field too, since that may be scrolled out of view.
  const prompt = keepError ?? (obstacle && FAULT_PROMPTS[obstacle.field]);
  const palette = usePalette();
  return (
    <Page
      corner={<RoundButton icon="close" name="Cancel" onPress={page.onLeave} undoes />}
      footer={
        <>
          {prompt && (
            <Txt role="alert" tone="coral" variant="strong">
              {prompt}
            </Txt>
          )}
          {aboveAction}
          {offersKeep ? (
            <SideBySide>
              <Button label="Keep for later" onPress={page.onKeep} style={styles.keep} />
              {action}
            </SideBySide>
          ) : (
            action
          )}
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

const styles = StyleSheet.create({
  segment: { borderRadius: corner.round, flex: 1, height: 5 },
  keep: { flexGrow: 1 },
});
