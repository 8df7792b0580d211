import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path, Text } from 'react-native-svg';

import { Badge, Txt } from '@/components/ui';
import { clamp, formatAzimuth, toRad, type LatLon } from '@/domain/geo';
import { useLiveAzimuth } from '@/hooks/useSensors';
import { palettes, space, SVG_FONT } from '@/theme';

import { Turning } from './Turning';

const { card, border, muted, text, coral, action } = palettes.dark;

function ticks(everyDeg: number, innerRadius: number): string {
  return Array.from({ length: 360 / everyDeg }, (_, index) => {
    const [x, y] = [Math.sin(toRad(index * everyDeg)), Math.cos(toRad(index * everyDeg))];
    return `M${x * innerRadius} ${y * innerRadius}L${x * 96} ${y * 96}`;
  }).join('');
}

const Rose = memo(function Rose({ size }: { size: number }) {
  return (
    <Svg height={size} viewBox="-100 -100 200 200" width={size}>
      <Circle fill={card} r={99} stroke={border} />
      <Path d={ticks(5, 91)} stroke={muted} strokeWidth={0.7} />
      <Path d={ticks(30, 86)} stroke={text} strokeWidth={1.6} />
      {['N', 'E', 'S', 'W'].map((letter, index) => (
        <Text
          fill={index === 0 ? coral : text}
          fontFamily={SVG_FONT}
          fontSize={14}
          fontWeight="700"
          key={letter}
          textAnchor="middle"
          transform={`rotate(${index * 90})`}
          y={-71}
        >
          {letter}
        </Text>
      ))}
    </Svg>
  );
});

type LiveDialProps = { observer: LatLon | null };

export function LiveDial({ observer }: LiveDialProps) {
  const azimuth = useLiveAzimuth(observer);
  const size = clamp(useWindowDimensions().height * 0.28, 196, 240);
  return (
    <View style={styles.dial}>
      <Svg aria-hidden height={12} width={18}>
        <Path d="M9 0L18 12H0Z" fill={action} />
      </Svg>
      <View>
        <Turning deg={-(azimuth?.deg ?? 0)}>
          <Rose size={size} />
        </Turning>
        <View style={[StyleSheet.absoluteFill, styles.readout]}>
          <Txt allowFontScaling={false} testID="fixed-size" variant="figure">
            {azimuth ? formatAzimuth(azimuth.deg) : '–'}
          </Txt>
          {azimuth && (
            <Badge label={azimuth.north} tone={azimuth.north === 'true' ? 'blue' : 'amber'} />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', gap: 2 },
  readout: { alignItems: 'center', justifyContent: 'center', paddingTop: space.md },
});
