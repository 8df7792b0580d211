import { Notice, Row, Txt } from '@/components/ui';
import { radiusAdvice } from '@/domain/bearing/advice';
import type { Bearing } from '@/domain/bearing/bearing.types';
import { isVague } from '@/domain/bearing/locate';
import { formatRadius, type LocatedTarget } from '@/domain/geo';

import { Coordinates } from '../position/Coordinates';

export const NOT_FOUND_YET = 'The place is not yet found: the ± is larger than the distance.';

export const VagueNotice = () => <Notice title={NOT_FOUND_YET} />;

type TargetReadoutProps = { bearings: Bearing[]; located: LocatedTarget };

export function TargetReadout({ bearings, located }: TargetReadoutProps) {
  const isLost = isVague(bearings, located);
  return (
    <>
      <Row spreads wraps>
        <Txt role="heading" tone="coral" variant="heading">
          Target
        </Txt>
        <Txt tone={isLost ? 'amber' : 'text'} variant="headline">
          {formatRadius(located.radiusM)}
        </Txt>
      </Row>
      {isLost && <VagueNotice />}
      <Txt tone="muted" variant="small">
        {radiusAdvice(bearings, located)}
      </Txt>
      <Coordinates of="Target" point={located.target} withMinutes />
    </>
  );
}
