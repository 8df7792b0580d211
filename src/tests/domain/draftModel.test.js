// Drives a draft through what people do in the field, beside a plain model of what each act may change.
import * as fc from 'fast-check';

import { modelDeclination } from '@/domain/bearing/declination';
import { flatten } from '@/domain/bearing/flat';
import { draftOfRecord, newDraft } from '@/domain/draft/draft';
import { draftSchema } from '@/domain/draft/draft.validation';
import { nextDraft } from '@/domain/draft/nextDraft';
import { recordOfDraft } from '@/domain/draft/toRecord';
import { courseBetween, projectTarget } from '@/domain/geo';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings.types';

import { BERN, NOW, someValues, typedPlace } from '../support/factories';
import { holds } from '../support/random';

const ACCURACY_M = 5;
const COMPASS_ERROR_DEG = { high: 10, medium: 20 };
const isFar = (a, b) => courseBetween(a, b).distanceM > 4 * ACCURACY_M;

class Walk {
  nowMs = NOW.getTime();
  here = BERN;
  settings = DEFAULT_SETTINGS;
  fix = { ...BERN, accuracyM: ACCURACY_M, atMs: this.nowMs, sinceWake: true };
  record = null;
  /** The model: the reading as it must be saved, and the place that the user chose, if any. */
  taken = null;
  chosen = null;

  constructor() {
    let ids = 0;
    this.draft = newDraft('bearing', this, () => `id-${++ids}`);
    this.send({ type: 'typeDistance', change: { text: '500' } });
  }

  send(event) {
    const { nowMs, fix, settings } = this;
    this.draft = nextDraft(this.draft, event, { nowMs, fix, settings });
  }

  /** A running GPS keeps up with the user. */
  track() {
    if (this.fix.sinceWake) this.fix = { ...this.fix, ...this.here, atMs: this.nowMs };
  }

  takeReading(reading, deviceDeg, atMs = this.nowMs) {
    const place = this.chosen ?? this.fix;
    const { declinationMode, manualDeclinationDeg } = this.settings;
    const automaticDeg = deviceDeg ?? modelDeclination(place, new Date(atMs)).deg;
    this.taken = {
      atMs,
      place,
      declinationDeg: declinationMode === 'manual' ? manualDeclinationDeg : automaticDeg,
      errorDeg: Math.max(reading.ownErrorDeg ?? 0, this.settings.azimuthErrorDeg),
      isProvisional: !this.chosen && !this.fix.sinceWake,
      ...reading,
    };
  }

  lock({ deg, accuracy }) {
    const placeBefore = this.taken?.place;
    this.takeReading({ north: 'true', ownErrorDeg: COMPASS_ERROR_DEG[accuracy] }, 3.4);
    const { declinationDeg } = this.taken;
    this.taken.deg = deg + declinationDeg;
    const source = this.settings.declinationMode === 'manual' ? 'manual' : 'device';
    const declination = { deg: declinationDeg, source };
    this.send({ type: 'lock', lock: { magneticDeg: deg, accuracy, declination, pitchDeg: 0 } });
    this.judgeDistance(placeBefore);
  }

  type({ deg, answer }) {
    const { taken } = this;
    // Key by key, as a phone sends it.
    for (const [index] of [...String(deg)].entries())
      this.send({ type: 'typeAzimuth', text: String(deg).slice(0, index + 1) });
    if (!taken) return this.takeReading({ deg, north: this.settings.typedNorth });

    Object.assign(taken, { deg, changedAtMs: this.nowMs });
    this.askWhere(answer);
  }

  /** With no fresh fix, the question waits for one. */
  askWhere(answer) {
    const { taken, fix } = this;
    if (!taken?.changedAtMs || taken.isSaved || this.chosen) return;
    if (!fix.sinceWake && this.nowMs - fix.atMs > 10_000) return void (taken.answeredAt = null);
    const { changedAtMs } = taken;
    taken.changedAtMs = null;
    if (!isFar(taken.place, fix)) taken.answeredAt = null;
    else if (!taken.answeredAt || isFar(taken.answeredAt, fix)) {
      expect(this.result().error).toMatch(/where this azimuth was taken/);
      this.send({ type: 'answerWalk', taken: answer });
      if (answer === 'there') return void (taken.answeredAt = fix);
      this.takeReading({ deg: taken.deg, north: taken.north }, undefined, changedAtMs);
      this.judgeDistance(taken.place);
    }
  }

  /** A distance from another place must be gone. The user then gives it again. */
  judgeDistance(placeBefore) {
    if (!placeBefore || !isFar(placeBefore, this.taken.place)) return;
    expect(this.result().error).toMatch(/distance/);
    this.send({ type: 'typeDistance', change: { text: '500' } });
  }

  /** Empties the field and types again, with a wait in between. */
  clear(act) {
    this.send({ type: 'typeAzimuth', text: '' });
    expect(this.result().error).toBeDefined();
    this.wait(act);
    this.type(act);
  }

  unlockAndKeep() {
    this.send({ type: 'unlock' });
    this.send({ type: 'keepAzimuth' });
  }

  chooseNorth({ north }) {
    this.settings = { ...this.settings, typedNorth: north };
    this.send({ type: 'chooseNorth', north });
    if (this.taken) this.taken.north = north;
  }

  correctPlace({ deg }) {
    this.chosen = projectTarget(this.taken?.place ?? this.here, deg, 30);
    this.send(typedPlace(this.chosen));
    if (this.taken) Object.assign(this.taken, { place: this.chosen, isProvisional: false });
  }

  walk({ deg, metres }) {
    this.here = projectTarget(this.here, deg, metres);
    this.track();
  }

  wait({ seconds }) {
    this.nowMs += seconds * 1000;
    this.track();
  }

  changeSetting({ setting }) {
    this.settings = { ...this.settings, ...setting };
  }

  next({ answer }) {
    this.send({ type: 'next' });
    this.askWhere(answer);
  }

  back() {
    this.send({ type: 'back' });
  }

  /** Opens a step, tries things out and goes back. */
  look({ step, deg }) {
    this.send({ type: 'revise', step });
    this.send({ type: 'typeAzimuth', text: String(deg) });
    this.send(deg % 2 ? { type: 'useGps' } : { type: 'choosePlace', place: null, text: '46.9' });
    this.send({ type: 'typeDistance', change: { text: '1' } });
    this.send({ type: 'back' });
  }

  restart() {
    this.draft = draftSchema.parse(JSON.parse(JSON.stringify(this.draft)));
    this.fix = { ...this.fix, sinceWake: false };
  }

  wakeGps({ answer }) {
    this.fix = { ...this.fix, sinceWake: true };
    this.track();
    this.send({ type: 'freshFix' });
    const { taken } = this;
    if (taken?.isProvisional && this.nowMs - taken.atMs <= 15_000)
      Object.assign(taken, { place: this.fix, isProvisional: false });
    this.askWhere(answer);
  }

  saveAndEdit() {
    if (this.result().error) return;
    this.record = this.result();
    this.draft = draftOfRecord(this.record);
    Object.assign(this.taken, { isSaved: true, isProvisional: false });
  }

  result() {
    return recordOfDraft(this.draft, someValues(), this.record, new Date(this.nowMs));
  }

  check() {
    const { taken } = this;
    const record = this.result();
    if (!taken) return expect(record.error).toBeDefined();
    const saved = flatten(record.bearings[0]);
    expect(saved).toMatchObject({
      observerLat: taken.place.lat,
      observerLon: taken.place.lon,
      declinationDeg: taken.declinationDeg,
      azimuthErrorDeg: taken.errorDeg,
      distanceM: 500,
    });
    expect(Date.parse(saved.takenAt)).toBe(taken.atMs);
    if (!this.record) expect(Date.parse(this.draft.observedAt)).toBe(taken.atMs);
    const trueDeg = taken.deg + (taken.north === 'magnetic' ? taken.declinationDeg : 0);
    expect(Math.abs(saved.azimuthDeg - trueDeg)).toBeLessThan(0.051);
  }
}

const anyAct = fc.record({
  name: fc.constantFrom(
    ...'lock type type clear chooseNorth correctPlace walk walk wait changeSetting'.split(' '),
    ...'next back look unlockAndKeep restart wakeGps saveAndEdit'.split(' '),
  ),
  deg: fc.integer({ min: 30, max: 330 }),
  accuracy: fc.constantFrom('high', 'medium'),
  answer: fc.constantFrom('here', 'there'),
  north: fc.constantFrom('true', 'magnetic'),
  metres: fc.constantFrom(3, 150, 600),
  seconds: fc.constantFrom(2, 14, 18_000),
  step: fc.constantFrom('observer', 'bearing', 'mapDistance'),
  setting: fc.constantFrom(
    { declinationMode: 'manual', manualDeclinationDeg: -10 },
    { declinationMode: 'auto' },
    { typedNorth: 'magnetic' },
    { azimuthErrorDeg: 25 },
    { azimuthErrorDeg: 2 },
  ),
});

test('a saved bearing has the place, time, north, declination and ± of its reading', () => {
  let saved = 0;
  holds(fc.array(anyAct, { maxLength: 30, size: 'max' }), (acts) => {
    const walk = new Walk();
    for (const act of acts) {
      walk[act.name](act);
      walk.check();
    }
    if (walk.record) saved++;
  });
  expect(saved).toBeGreaterThan(100);
});
