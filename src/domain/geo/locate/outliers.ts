import { disagreement } from './agreement';
import { boundsAPlace, crossesAny } from './bounds';
import { ellipseOf, rangeTo } from './ellipse';
import { bestFit, startsFor, type Fit } from './fit';
import type { Point, Sight } from './locate.types';

const { floor, log, max, min } = Math;

const RAYS_PER_OUTLIER = 4;
/** With 2·ln n for the n suspects, about one set of honest rays in twenty loses one. */
const PRICE = 4;
/** A second reading lowers χ² by this much more, by chance, at the same odds. */
const PRICE_OF_DISTANCE = 3;
/** Two or three rays have no majority, so a contradiction among them must be this much plainer. */
const PLAIN_CONTRADICTION = 10;
/** The head start of a fit that keeps all its rays, so that chance scatter seldom raises a rival. */
const BENEFIT_OF_DOUBT = 3;

/** Another fit that may be the true one. `lag` is by how much χ² it lost. */
export type Rival = { fit: Fit; lag: number };
/** A `stray` does not steer the fit, but with so few rays it may yet be the one that is right. */
export type Verdict = { fit: Fit; rivals: Rival[]; outliers: Sight[]; stray?: Sight };

/** The fit without one sight. A positive `gain` says that the sight contradicts the rest. */
type Omission = { sight: Sight; fit: Fit; gain: number };

/**
 * Twice the logarithm of the likely area, as seen from the stations (Laplace's approximation of the
 * evidence). At a station its own ray fits whichever way it points, so a wild ray draws the fit onto
 * its station; that χ² is low but holds in very little room.
 */
function roomOf(fit: Fit): number {
  const { long, short } = ellipseOf(fit);
  const rangeM = rangeTo(fit.sights, fit.at);
  return 2 * log(min(1, long.sigmaM / rangeM) * min(1, short.sigmaM / rangeM));
}

/**
 * Best first. The fall in χ² is measured against the scatter of the rest, where that is larger.
 * A distance that the rest cannot do without is never given up.
 */
function omissionsFrom(whole: Fit, starts: Point[]): Omission[] {
  const wholeRoom = roomOf(whole);
  return whole.sights
    .map((sight) => {
      const rest = whole.sights.filter((other) => other !== sight);
      const fit = bestFit(rest, [whole.at, ...starts]);
      const fall = max(0, whole.chi2 - fit.chi2);
      // Room at most doubles the fall, so that no ray goes merely for making the area small.
      const bonus = min(fall, roomOf(fit) - wholeRoom);
      const price = PRICE + 2 * log(whole.sights.length) + (sight.range ? PRICE_OF_DISTANCE : 0);
      return { sight, fit, gain: (fall + bonus) / disagreement(fit) - price };
    })
    .filter(({ sight, fit }) => !sight.range || boundsAPlace(fit))
    .sort((a, b) => b.gain - a.gain);
}

const rivalsTo = (gain: number, omissions: Omission[]): Rival[] =>
  omissions.map((omission) => ({ fit: omission.fit, lag: max(0, gain - omission.gain) }));

/**
 * Two or three rays cannot outvote one, so every side of a contradiction stays a rival. But a ray
 * that crosses no other has nothing to say about the distance, and would only drag the target off.
 */
function judgeFew(whole: Fit, starts: Point[]): Verdict {
  const omissions = omissionsFrom(whole, starts);
  const stray = omissions.find(
    ({ sight, fit, gain }) =>
      gain > PLAIN_CONTRADICTION &&
      !sight.range &&
      !crossesAny(sight, whole.sights) &&
      boundsAPlace(fit),
  );
  return stray
    ? { fit: stray.fit, rivals: [], outliers: [], stray: stray.sight }
    : { fit: whole, rivals: rivalsTo(BENEFIT_OF_DOUBT, omissions), outliers: [] };
}

/**
 * Peels off the worst ray in turn, up to one in four, and keeps the last peel whose ray contradicted
 * the rest. Peeling goes on past one that did not, because two wild rays hide each other.
 */
function judgeMany(whole: Fit, starts: Point[]): Verdict {
  let verdict: Verdict = { fit: whole, rivals: [], outliers: [] };
  let fit = whole;
  const peeled: Sight[] = [];
  while (peeled.length < floor(whole.sights.length / RAYS_PER_OUTLIER)) {
    const omissions = omissionsFrom(fit, starts);
    const [worst, ...others] = omissions;
    if (!worst) break;
    peeled.push(worst.sight);
    if (worst.gain > 0) {
      const rivals = [{ fit, lag: worst.gain }, ...rivalsTo(worst.gain, others)];
      verdict = { fit: worst.fit, rivals, outliers: [...peeled] };
    } else {
      if (verdict.fit === fit) verdict.rivals.push(...rivalsTo(BENEFIT_OF_DOUBT, omissions));
      if (disagreement(fit) === 1) break;
    }
    fit = worst.fit;
  }
  return verdict;
}

/** Which rays to believe. */
export function judgeSights(sights: Sight[]): Verdict {
  const starts = startsFor(sights);
  const judge = sights.length < RAYS_PER_OUTLIER ? judgeFew : judgeMany;
  return judge(bestFit(sights, starts), starts);
}
