import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, LabelledValue, Touch, Txt } from '@/components/ui';
import {
  formatDegreesMinutes,
  formatPosition,
  OUTSIDE_LV95,
  SYSTEM_NAMES,
  type LatLon,
} from '@/domain/geo';
import { copyText } from '@/services/clipboard';
import { useSettings } from '@/store/settingsStore';
import { space } from '@/theme';

/** The spaces at which a line must not break. */
const INSIDE_AN_AXIS = /([NSEW°]) /g;

type LineProps = { of: string; system: string; text: string };

/** Copying destroys what the user was about to paste, so it counts as undoing. */
function CopyLine({ of, system, text }: LineProps) {
  const [outcome, setOutcome] = useState<string | null>(null);
  useEffect(() => {
    const timer = outcome ? setTimeout(() => setOutcome(null), 2000) : undefined;
    return () => clearTimeout(timer);
  }, [outcome]);

  async function copy() {
    const isCopied = await copyText(text).catch(() => false);
    setOutcome(isCopied ? 'Copied' : 'Not copied');
  }

  return (
    <Touch
      name={`${of}, ${system}: ${text}. Copy`}
      onPress={() => void copy()}
      style={styles.line}
      undoes
    >
      <View style={styles.text}>
        <LabelledValue label={system} value={text.replace(INSIDE_AN_AXIS, '$1\u00a0')} />
      </View>
      {outcome ? (
        <Txt aria-live="polite" tone="blue" variant="label">
          {outcome}
        </Txt>
      ) : (
        <Icon name="copy-outline" size={18} tone="muted" />
      )}
    </Touch>
  );
}

type CoordinatesProps = { of: string; point: LatLon; withMinutes?: boolean };

/** A point in both systems, the preferred one first. A tap copies. */
export function Coordinates({ of, point, withMinutes }: CoordinatesProps) {
  const preferred = useSettings((settings) => settings.coordDisplay);
  const systems =
    preferred === 'lv95' ? (['lv95', 'wgs84'] as const) : (['wgs84', 'lv95'] as const);
  return (
    <View>
      {systems.map((system) => {
        const text = formatPosition(point, system);
        return text === OUTSIDE_LV95 ? (
          <LabelledValue key={system} label={SYSTEM_NAMES[system]} value={text} variant="body" />
        ) : (
          <CopyLine key={system} of={of} system={SYSTEM_NAMES[system]} text={text} />
        );
      })}
      {withMinutes && (
        <CopyLine of={of} system="Degrees and minutes" text={formatDegreesMinutes(point)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'center', flexDirection: 'row', gap: space.sm },
  text: { flex: 1 },
});
