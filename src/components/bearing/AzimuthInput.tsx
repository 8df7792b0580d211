import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Button, Choice, Field, Icon, Row, Stack, Txt } from '@/components/ui';
import type { StationInput, StationKey } from '@/domain/bearing/bearing.types';
import { describeDeclination, describeTrueAzimuth } from '@/domain/bearing/describe';
import { declinationOf } from '@/domain/bearing/declination';
import { resolveStation, type CaptureContext } from '@/domain/bearing/resolve';
import type { LatLon } from '@/domain/geo';
import { useCompassCondition } from '@/hooks/useSensors';
import { useSettled } from '@/hooks/useSettled';
import {
  chooseNorth,
  lockStation,
  observerHint,
  typeAzimuth,
  unlockStation,
} from '@/jobs/editStation';

import { CompassWarnings, useDeclinationLine } from '../compass/CompassWarnings';
import { LiveDial } from '../compass/LiveDial';

type LiveCompassProps = { observer: LatLon | null; onLock(): void };

function LiveCompass({ observer, onLock }: LiveCompassProps) {
  const { hasReading, isSilent } = useCompassCondition(observer);
  const declinationLine = useDeclinationLine(observer);
  if (!hasReading && isSilent) return <CompassWarnings observer={observer} />;
  return (
    <Stack gap="sm">
      <LiveDial observer={observer} />
      <Txt isCentred tone="muted" variant="small">
        {declinationLine}
      </Txt>
      <Button
        disabled={!hasReading}
        icon="lock-closed"
        label="Lock"
        onPress={onLock}
        variant="primary"
      />
      <CompassWarnings observer={observer} />
    </Stack>
  );
}

type AzimuthInputProps = {
  stationKey: StationKey;
  station: StationInput;
  context: CaptureContext;
  isInsisting: boolean;
  onLocked?(): void;
};

/** The one way to enter a direction: live, locked or typed. */
export function AzimuthInput({
  stationKey,
  station,
  context,
  isInsisting,
  onLocked,
}: AzimuthInputProps) {
  const { azimuthText, compass, north } = station;
  // The dial does not come or go under the user's fingers while they type.
  const [showsDial, setShowsDial] = useState(azimuthText === '');
  const isSettled = useSettled(azimuthText);
  const resolved = resolveStation(station, context);
  const fault = 'error' in resolved && resolved.field === 'azimuth' ? resolved.error : undefined;

  function lock() {
    if (!lockStation(stationKey)) return;
    setShowsDial(false);
    onLocked?.();
  }

  function unlock() {
    if (compass) unlockStation(stationKey);
    setShowsDial(true);
  }

  return (
    <>
      {showsDial ? (
        <LiveCompass observer={observerHint(station)} onLock={lock} />
      ) : (
        <Row wraps>
          {compass && <Icon name="lock-closed" tone="green" />}
          <Txt style={styles.state} tone={compass ? 'green' : 'muted'} variant="heading">
            {compass ? 'Locked' : 'Typed by hand'}
          </Txt>
          <Button
            icon={compass ? 'lock-open-outline' : 'compass-outline'}
            label={compass ? 'Unlock' : 'Use compass'}
            onPress={unlock}
          />
        </Row>
      )}
      <Field
        beside={
          compass ? (
            <Badge label={north} tone={north === 'true' ? 'blue' : 'amber'} />
          ) : (
            <Choice
              name="North"
              onChange={(next) => chooseNorth(stationKey, next)}
              options={{ true: 'True', magnetic: 'Magnetic' }}
              value={north}
            />
          )
        }
        error={isInsisting || (isSettled && azimuthText !== '') ? fault : undefined}
        inputMode="decimal"
        isLarge
        label="Azimuth"
        onChangeText={(text) => typeAzimuth(stationKey, text)}
        unit="°"
        value={azimuthText}
      />
      {!('error' in resolved) && (compass !== null || north === 'magnetic') && (
        <Txt tone="muted" variant="small">
          {`${compass ? `± ${resolved.azimuthErrorDeg}°. ` : ''}${north === 'magnetic' ? `That is ${describeTrueAzimuth(resolved)}. ` : ''}${describeDeclination(declinationOf(resolved), context.when)}`}
        </Txt>
      )}
    </>
  );
}

const styles = StyleSheet.create({ state: { flexGrow: 1 } });
