import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Hero, Txt } from '@/components/ui';
import type { Bearing } from '@/domain/bearing/bearing.types';
import { describeAccuracy } from '@/domain/bearing/describe';
import { guidance } from '@/domain/bearing/guidance';
import type { LatLon } from '@/domain/geo';
import { positionOf } from '@/domain/observation/record';
import { useNow } from '@/hooks/useNow';
import { useGps, useLiveAzimuth } from '@/hooks/useSensors';
import { palettes, space } from '@/theme';

import { Turning } from '../compass/Turning';
import type { RecordProps } from '../observation/WithRecord';

type ArrowProps = { here: LatLon; azimuthDeg: number };

function Arrow({ here, azimuthDeg }: ArrowProps) {
  const heading = useLiveAzimuth(here);
  return (
    heading && (
      <View style={styles.arrow} testID="find-arrow">
        <Turning deg={azimuthDeg - heading.deg}>
          <Svg height={180} viewBox="-50 -50 100 100" width={180}>
            <Circle fill={palettes.dark.card} r={49} stroke={palettes.dark.border} />
            <Path d="M0 -38L24 28L0 15L-24 28Z" fill={palettes.dark.action} />
          </Svg>
        </Turning>
      </View>
    )
  );
}

/** With `look`, it leads to where that bearing was taken. */
type FindHeroProps = RecordProps & { look?: Bearing };

export function FindHero({ record, look }: FindHeroProps) {
  const { fix } = useGps();
  const now = useNow();
  const way = fix && guidance(fix, now, positionOf(record), look);
  const accuracyM = look ? look.place.accuracyM : record.uncertaintyRadiusM;
  return (
    <Hero>
      {fix && way && way.azimuthDeg !== null && <Arrow azimuthDeg={way.azimuthDeg} here={fix} />}
      <Txt isCentred variant="figure">
        {way?.figure ?? '–'}
      </Txt>
      <Txt isCentred variant="heading">
        {way?.line ?? 'Waiting for your position'}
      </Txt>
      <Txt isCentred tone="muted" variant="small">
        {`Recorded position: ${describeAccuracy(accuracyM)}`}
      </Txt>
    </Hero>
  );
}

const styles = StyleSheet.create({ arrow: { alignItems: 'center', paddingVertical: space.sm } });
