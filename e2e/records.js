import initSqlJs from 'sql.js';

import { MIGRATIONS } from '../src/data/migrations';
import { bearingRow, observationRow } from '../src/data/rows';
import { azimuthDigits, courseBetween, projectTarget, roundAzimuth } from '../src/domain/geo';
import { stampOf } from '../src/domain/observation/time';
import { aRecord, BERN } from '../src/tests/support/factories';
import { uniforms } from '../src/tests/support/random';

const KINDS = ['Kite', 'Bussard', 'Warbler', 'Mésange', 'Owl', 'Möwe', 'Gull', 'Pipit', 'Ente'];
const TRAITS = ['Red', 'Mäuse', 'Little', 'Great', 'Alpine', 'Reed', 'Bleue', 'Rock', 'Zwerg'];
const NOTE = 'Seen from the path below the larches, calling twice, then off to the east. ';
const TEN_YEARS_MS = 10 * 365 * 86_400_000;
const DRAWS_PER_RECORD = 16;

/**
 * Ten years up to today, oldest first: 60 % bearing records, one in twenty with three bearings, a few common subjects and many rare ones, and
 * sites near home, across the country and abroad. `mediaOf` gives a record's files as `[kind, bytes]`.
 */
export function variedRecords(count, mediaOf = () => []) {
  const random = uniforms(count, (count + 100) * DRAWS_PER_RECORD);
  const skewed = (list) => list[Math.floor(random() ** 2 * list.length)];
  const near = (point, metres) => projectTarget(point, 360 * random(), metres * random());
  const sites = Array.from({ length: 300 }, (_, index) =>
    near(BERN, index < 40 ? 15_000 : index < 280 ? 120_000 : 1_500_000),
  );
  const startMs = Date.now() - TEN_YEARS_MS;

  return Array.from({ length: count }, (_, index) => {
    const at = near(skewed(sites), 400);
    const [azimuthDeg, distanceM] = [random() * 359, 20 + Math.floor(random() ** 2 * 2000)];
    const target = projectTarget(at, azimuthDeg, distanceM);
    const more = Array.from({ length: index % 20 === 7 ? 2 : 0 }, (_, number) => {
      const side = projectTarget(target, azimuthDeg + 100 * (number + 1), distanceM);
      return {
        at: side,
        azimuth: azimuthDigits(roundAzimuth(courseBetween(side, target).azimuthDeg)),
      };
    });
    const record = aRecord(
      {
        subject: `${skewed(TRAITS)} ${skewed(KINDS)}${random() < 0.2 ? ` ${index % 7}` : ''}`,
        count: 1 + Math.floor(random() ** 4 * 40),
        notes: NOTE.repeat(Math.floor(random() ** 3 * 6)),
        observedAt: stampOf(startMs + (TEN_YEARS_MS * (index + random())) / (count + 1)),
      },
      random() < 0.6
        ? { at, azimuth: azimuthDeg.toFixed(1), distance: String(distanceM), more }
        : { at, type: 'quick' },
    );
    const media = mediaOf(random()).map(([kind, sizeBytes], number) => ({
      id: `${record.id}-${number}`,
      observationId: record.id,
      kind,
      fileUri: `media/${record.id}-${number}.${kind === 'video' ? 'mp4' : 'jpg'}`,
      mimeType: kind === 'video' ? 'video/mp4' : 'image/jpeg',
      durationS: kind === 'video' ? 60 : null,
      sizeBytes,
      createdAt: record.createdAt,
    }));
    return { ...record, media };
  });
}

/** The bytes of a database file that holds the records. */
export async function databaseOf(records) {
  const db = new (await initSqlJs()).Database();
  db.exec(
    `${MIGRATIONS.map(({ schema }) => schema).join('')} PRAGMA user_version = ${MIGRATIONS.length}; BEGIN`,
  );
  const statements = {};
  function insert(table, row) {
    const columns = Object.keys(row);
    statements[table] ??= db.prepare(
      `INSERT INTO ${table} (${columns}) VALUES (${columns.map(() => '?')})`,
    );
    statements[table].run(Object.values(row));
  }
  for (const { bearings, media, ...observation } of records) {
    for (const [ordinal, bearing] of bearings.entries())
      insert('bearings', bearingRow(bearing, observation.id, ordinal));
    insert('observations', observationRow(observation));
    for (const item of media) insert('media', item);
  }
  db.exec('COMMIT');
  const bytes = db.export();
  db.close();
  return bytes;
}
