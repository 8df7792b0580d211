import Svg, { Path } from 'react-native-svg';

import { Notice } from '@/components/ui';
import { describeDeclination } from '@/domain/bearing/describe';
import type { LatLon } from '@/domain/geo';
import { useCompassCondition, useDeclination } from '@/hooks/useSensors';
import { usePalette } from '@/theme';

type Warning = { brief: string; title: string; text: string; hasFigureEight?: boolean };

const SILENT: Warning = {
  brief: 'no compass reading',
  title: 'No compass reading',
  text: 'Turn the phone a little. If nothing comes, type the azimuth from a hand compass or a map.',
};
const TILTED: Warning = {
  brief: 'hold it flat',
  title: 'The phone is tilted',
  text: 'Hold it flat and point the top edge at the target.',
};
const DISTURBED: Warning = {
  brief: 'magnetic interference',
  title: 'Magnetic interference',
  text: 'Step away from tripods, cars and railings, and take off a magnetic case.',
};
const uncalibrated = (accuracy: string): Warning => ({
  brief: 'calibrate the compass',
  title: `Compass accuracy is ${accuracy}`,
  text: 'Calibrate it: move the phone in a figure eight a few times.',
  hasFigureEight: true,
});

export function compassWarnings(condition: ReturnType<typeof useCompassCondition>): Warning[] {
  if (!condition.hasReading) return condition.isSilent ? [SILENT] : [];
  const { isTilted, isFieldOff, accuracy } = condition;
  return [
    isTilted && TILTED,
    isFieldOff && DISTURBED,
    (accuracy === 'low' || accuracy === 'unknown') && uncalibrated(accuracy),
  ].filter((warning) => warning !== false);
}

export function useDeclinationLine(observer: LatLon | null): string {
  const declination = useDeclination(observer);
  return declination
    ? describeDeclination(declination, new Date())
    : 'Magnetic until the position is known';
}

function FigureEight() {
  const { amber } = usePalette();
  return (
    <Svg aria-hidden height={32} viewBox="0 0 60 32" width={60}>
      <Path
        d="M30 16C38 2 57 3 57 16S38 30 30 16 3 3 3 16 22 30 30 16"
        fill="none"
        stroke={amber}
        strokeWidth={2.5}
      />
      <Path d="M41 1l9 5-9 5zM19 1l-9 5 9 5z" fill={amber} />
    </Svg>
  );
}

type CompassWarningsProps = { observer: LatLon | null; silenceAdvice?: string };

export function CompassWarnings({ observer, silenceAdvice }: CompassWarningsProps) {
  return compassWarnings(useCompassCondition(observer)).map((warning) => (
    <Notice
      key={warning.title}
      picture={warning.hasFigureEight ? <FigureEight /> : undefined}
      text={(warning === SILENT && silenceAdvice) || warning.text}
      title={warning.title}
    />
  ));
}
