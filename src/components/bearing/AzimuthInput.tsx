import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  Answer,
  Badge,
  Button,
  Choice,
  Icon,
  InputField,
  Row,
  SideBySide,
  Stack,
  Txt,
} from '@/components/ui';
import { describeDeclination, describeTrueAzimuth } from '@/domain/bearing/describe';
import type { Entry } from '@/domain/draft/draft.types';
import { aimOf, azimuthFieldOf, readingOf, withReadingShown } from '@/domain/draft/entry';
import { courseBetween, formatRoughMetres, type LatLon } from '@/domain/geo';
import { formatTime } from '@/domain/observation/time';
import { useCompassCondition } from '@/hooks/useSensors';
import { useShownError } from '@/hooks/useShownError';
import { lockCompass } from '@/jobs/dispatch';
import { rememberChoice } from '@/jobs/settings';
import { useSettings } from '@/store/settingsStore';

import { CompassWarnings, useDeclinationLine } from '../compass/CompassWarnings';
import { LiveDial } from '../compass/LiveDial';
import type { StepProps } from '../draft/draft.types';
import { AzimuthErrorChooser } from './AzimuthErrorChooser';

type LiveCompassProps = { observer: LatLon | null; onLock(): void; children: ReactNode };

function LiveCompass({ observer, onLock, children }: LiveCompassProps) {
  const { hasReading, isSilent } = useCompassCondition(observer);
  const declinationLine = useDeclinationLine(observer);
  if (!hasReading && isSilent)
    return (
      <>
        <CompassWarnings observer={observer} />
        {children}
      </>
    );
  return (
    <Stack gap="sm">
      <LiveDial observer={observer} />
      <Button
        disabled={!hasReading}
        icon="lock-closed"
        label="Lock"
        onPress={onLock}
        variant="primary"
      />
      {children}
      <Txt isCentred tone="muted" variant="small">
        {declinationLine}
      </Txt>
      <CompassWarnings observer={observer} />
    </Stack>
  );
}

function WalkQuestion({
  entry: { walk, place, reading },
  send,
}: Pick<StepProps, 'entry' | 'send'>) {
  if (!walk?.fix || walk.isAnswered || !place || !reading) return null;
  const away = formatRoughMetres(courseBetween(place, walk.fix).distanceM);
  return (
    <Answer
      text={`You are ${away} from where you aimed at ${formatTime(reading.takenAt)}.`}
      title="Where was this azimuth taken?"
    >
      <SideBySide>
        <Button label="Taken here" onPress={() => send({ type: 'answerWalk', taken: 'here' })} />
        <Button label="Taken there" onPress={() => send({ type: 'answerWalk', taken: 'there' })} />
      </SideBySide>
    </Answer>
  );
}

/** Until there is a fresh fix, a place that the user chose gives the dial its declination. */
const chosenPlace = ({ placeRule, place }: Entry) => (placeRule === 'chosen' ? place : null);

type AzimuthInputProps = StepProps & { onLocked(): void };

/** The one way to enter a direction: live, locked or typed. */
export function AzimuthInput({ draft, entry, hasTried, send, onLocked }: AzimuthInputProps) {
  const settings = useSettings();
  const { text, north } = azimuthFieldOf(entry, settings);
  const reading = readingOf(entry);
  const aim = aimOf(entry);
  const error = useShownError(text, 'error' in reading ? reading.error : undefined, hasTried);
  const isLocked = 'source' in reading && reading.source === 'compass';

  const lock = () => lockCompass(draft.id, chosenPlace(entry)) && onLocked();
  const before = azimuthFieldOf(withReadingShown(entry), settings).text;

  return (
    <>
      {!entry.reading || entry.typing.azimuth?.isAiming ? (
        <LiveCompass observer={chosenPlace(entry)} onLock={lock}>
          {before !== '' && (
            <Button label={`Keep ${before}°`} onPress={() => send({ type: 'keepAzimuth' })} />
          )}
        </LiveCompass>
      ) : (
        <Row wraps>
          {isLocked && <Icon name="lock-closed" tone="green" />}
          <Txt tone={isLocked ? 'green' : 'muted'} variant="heading">
            {isLocked ? 'Locked' : 'Typed by hand'}
          </Txt>
          <Row style={styles.badge}>
            {isLocked && <Badge label={north} tone={north === 'true' ? 'blue' : 'amber'} />}
          </Row>
          <Button
            icon={isLocked ? 'lock-open-outline' : 'compass-outline'}
            label={isLocked ? 'Unlock' : 'Use compass'}
            onPress={() => send({ type: 'unlock' })}
            undoes
          />
        </Row>
      )}
      <InputField
        beside={
          <AzimuthErrorChooser
            errorDeg={entry.reading?.errorDeg ?? settings.azimuthErrorDeg}
            onChoose={(deg) => {
              rememberChoice({ azimuthErrorDeg: deg });
              send({ type: 'chooseAzimuthError', deg });
            }}
          />
        }
        error={error}
        inputMode="decimal"
        isLarge
        label="Azimuth"
        onChangeText={(typed) => send({ type: 'typeAzimuth', text: typed })}
        unit="°"
        value={text}
      />
      <WalkQuestion entry={entry} send={send} />
      {!isLocked && (
        <Choice
          name="North"
          onChange={(next) => {
            rememberChoice({ typedNorth: next });
            send({ type: 'chooseNorth', north: next });
          }}
          options={{ true: 'True', magnetic: 'Magnetic' }}
          value={north}
        />
      )}
      {'azimuth' in aim && (isLocked || north === 'magnetic') && (
        <Txt tone="muted" variant="small">
          {`${isLocked ? '' : `That is ${describeTrueAzimuth(aim.azimuth)}. `}${describeDeclination(aim.azimuth.declination, new Date(aim.takenAt))}`}
        </Txt>
      )}
    </>
  );
}

const styles = StyleSheet.create({ badge: { flexGrow: 1 } });
