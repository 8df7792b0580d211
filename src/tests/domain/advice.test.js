import * as fc from 'fast-check';

import { walkAdvice } from '@/domain/bearing/advice';
import { courseBetween, projectTarget, wrap180 } from '@/domain/geo';

import { aRecord, BERN } from '../support/factories';
import { holds } from '../support/random';

const whole = (min, max) => fc.integer({ min, max });

test('either advised walk gives a wide crossing, no farther from the target than before', () => {
  holds(whole(0, 359), whole(100, 5000), whole(2, 45), (azimuth, distance, errorDeg) => {
    const given = { azimuth: String(azimuth), distance: String(distance), errorDeg };
    const { text } = walkAdvice(aRecord({}, given).bearings[0]);
    const [, metres, ...ways] = text.replaceAll("'", '').match(/(\d+) m .*?(\d+)°.*?(\d+)°/);
    const target = projectTarget(BERN, azimuth, distance);
    for (const way of ways) {
      const sight = courseBetween(projectTarget(BERN, Number(way), Number(metres)), target);
      expect(sight.distanceM).toBeLessThan(1.05 * distance);
      expect(Math.abs(wrap180(sight.azimuthDeg - azimuth))).toBeGreaterThan(Math.max(28, errorDeg));
    }
  });
});
