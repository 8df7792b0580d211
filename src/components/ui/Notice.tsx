import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, space, usePalette, type Tone } from '@/theme';

import { useKeptInView } from './FormScroll';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { Txt } from './Txt';

type NoticeProps = {
  title: string;
  text?: string;
  tone?: Tone;
  picture?: ReactNode;
  children?: ReactNode;
};

const ICONS = {
  amber: 'warning-outline',
  coral: 'alert-circle-outline',
  blue: 'information-circle-outline',
  green: 'checkmark-circle-outline',
} as const;

export function Notice({ title, text, tone = 'amber', picture, children }: NoticeProps) {
  return (
    <Stack
      gap="sm"
      role="alert"
      style={[styles.notice, { backgroundColor: usePalette()[`${tone}Tint`] }]}
    >
      <Row gap="md">
        {picture ?? <Icon name={ICONS[tone]} size={22} tone={tone} />}
        <Stack gap="xs" grows>
          <Txt tone={tone} variant="strong">
            {title}
          </Txt>
          {text ? <Txt variant="small">{text}</Txt> : null}
        </Stack>
      </Row>
      {children}
    </Stack>
  );
}

/** A notice that answers a tap. It brings itself into view, or the tap would seem to do nothing. */
export function Answer(props: NoticeProps) {
  return (
    <View {...useKeptInView(`${props.title} ${props.text}`)}>
      <Notice {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { borderRadius: corner.md, padding: space.md } });
