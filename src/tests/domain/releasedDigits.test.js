import { projectTarget, roundTo } from '@/domain/geo';
import { isInLv95Area, LV95_AREA } from '@/domain/geo/lv95';

import released from '../fixtures/release-0.1.0-targets.json';

test('a target has the very digits that release 0.1.0 stored', () => {
  for (const [lat, lon, azimuthDeg, distanceM, ...target] of released) {
    expect(Object.values(projectTarget({ lat, lon }, azimuthDeg, distanceM))).toEqual(target);
  }
});

test('a place is in the LV95 area exactly when its rounded coordinates are', () => {
  const { minE, maxE, minN, maxN } = LV95_AREA;
  // Steps of 2⁻³² m visit every double beside the points where the rounding tips.
  const beside = (min, max) =>
    [min - 0.05, max + 0.05].flatMap((tip) =>
      [-4, -3, -2, -1, 0, 1, 2, 3, 4].map((steps) => tip + steps * 2 ** -32),
    );
  const isShownIn = (metres, min, max) => roundTo(metres, 1) >= min && roundTo(metres, 1) <= max;
  for (const e of beside(minE, maxE)) {
    expect(isInLv95Area({ e, n: minN })).toBe(isShownIn(e, minE, maxE));
  }
  for (const n of beside(minN, maxN)) {
    expect(isInLv95Area({ e: minE, n })).toBe(isShownIn(n, minN, maxN));
  }
});
