import { StyleSheet, View } from 'react-native';

import { corner, space, usePalette } from '@/theme';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Panel } from './Panel';
import { Txt } from './Txt';

type PlaceholderProps = {
  icon: IconName;
  title: string;
  text: string;
  action: { label: string; onPress(): void };
};

/** Stands where there is nothing to show, and names what to do about it. */
export function Placeholder({ icon, title, text, action }: PlaceholderProps) {
  return (
    <Panel style={styles.panel}>
      <View style={[styles.disc, { backgroundColor: usePalette().coralTint }]}>
        <Icon name={icon} size={30} tone="coral" />
      </View>
      <Txt isCentred role="heading" variant="title">
        {title}
      </Txt>
      <Txt isCentred tone="muted">
        {text}
      </Txt>
      <Button {...action} variant="primary" />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: space.xl },
  disc: { alignSelf: 'center', borderRadius: corner.round, padding: space.lg },
});
