import { FigureCard, Panel, Txt } from '@/components/ui';
import { describeAccuracy } from '@/domain/bearing/describe';
import { isGoodFix } from '@/domain/bearing/place';
import { formatAge } from '@/domain/observation/time';
import { useNow } from '@/hooks/useNow';
import { useCompassCondition, useGps } from '@/hooks/useSensors';

import { compassWarnings, useDeclinationLine } from '../compass/CompassWarnings';
import { Coordinates } from '../position/Coordinates';

const ACCURACY_NAMES = { high: 'High', medium: 'Medium', low: 'Low', unknown: 'Not known' };

export function FixCard() {
  const { fix } = useGps();
  const now = useNow();
  if (!fix) return <FigureCard label="GPS accuracy" value="No fix" />;
  return (
    <FigureCard
      label="GPS accuracy"
      note={`Fix ${formatAge(now - fix.atMs)} old`}
      tone={isGoodFix(fix, now) ? 'text' : 'amber'}
      value={describeAccuracy(fix.accuracyM)}
    />
  );
}

export function FixPanel() {
  const { fix } = useGps();
  return (
    fix && (
      <Panel>
        <Coordinates of="Your position" point={fix} />
      </Panel>
    )
  );
}

export function CompassCard() {
  const { hasReading, accuracy } = useCompassCondition(null);
  return (
    <FigureCard
      label="Compass accuracy"
      note={useDeclinationLine(null)}
      value={hasReading ? ACCURACY_NAMES[accuracy] : 'No reading'}
    />
  );
}

/** One line that is always there, so that a warning never moves the buttons under the thumb. */
export function DialCaption() {
  const condition = useCompassCondition(null);
  const [warning] = compassWarnings(condition);
  const action = condition.hasReading ? 'Tap to lock' : 'Tap to type the azimuth';
  return (
    <Txt isCentred tone={warning ? 'amber' : 'muted'} variant="small">
      {warning ? `${action} · ${warning.brief}` : 'Tap the dial to lock this bearing'}
    </Txt>
  );
}
