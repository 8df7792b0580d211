import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Choice, Hero, Page, Panel, Txt } from '@/components/ui';
import { describeAccuracy } from '@/domain/bearing/describe';
import { guidance } from '@/domain/bearing/guidance';
import { formatRadius, type LatLon } from '@/domain/geo';
import { positionOf } from '@/domain/observation/record';
import { useGps, useLiveAzimuth } from '@/hooks/useSensors';
import { palettes, space } from '@/theme';

import { CompassWarnings } from '../compass/CompassWarnings';
import { Turning } from '../compass/Turning';
import type { RecordProps } from '../observation/WithRecord';
import { Coordinates } from '../position/Coordinates';
import { AccessNotice, FixNotice } from '../position/GpsNotices';
import { leavePage } from '../shell/navigation';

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

export function FindScreen({ record }: RecordProps) {
  const [goalName, setGoalName] = useState<'target' | 'observer'>('target');
  const { fix } = useGps();
  const look = goalName === 'observer' ? (record.bearings[0] ?? null) : null;
  const goal = look ? look.place : positionOf(record);
  const way = fix && guidance(fix, goal, look);
  const radiusM = record.uncertaintyRadiusM;
  const doubt = look
    ? describeAccuracy(look.place.accuracyM)
    : radiusM === null
      ? 'accuracy unknown'
      : formatRadius(radiusM);

  return (
    <Page onBack={leavePage} subtitle={record.subject} title="Find again">
      {record.type === 'bearing' && (
        <Choice
          name="Go to"
          onChange={setGoalName}
          options={{ target: 'Target', observer: 'Observer’s spot' }}
          value={goalName}
        />
      )}
      <AccessNotice />
      <Hero>
        {fix && way && way.azimuthDeg !== null && <Arrow azimuthDeg={way.azimuthDeg} here={fix} />}
        <Txt isCentred variant="figure">
          {way?.figure ?? '–'}
        </Txt>
        <Txt isCentred variant="heading">
          {way?.line ?? 'Waiting for your position'}
        </Txt>
        <Txt isCentred tone="muted" variant="small">{`Recorded position: ${doubt}`}</Txt>
      </Hero>
      <FixNotice />
      <CompassWarnings
        observer={fix}
        silenceAdvice="Follow the true bearing with a map or a hand compass."
      />
      <Panel>
        <Coordinates of={look ? 'Observer' : 'Target'} point={goal} withMinutes />
      </Panel>
    </Page>
  );
}

const styles = StyleSheet.create({ arrow: { alignItems: 'center', paddingVertical: space.sm } });
