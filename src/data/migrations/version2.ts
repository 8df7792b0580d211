import type { SQLiteDatabase } from 'expo-sqlite';

import type { DeclinationSettings } from '@/domain/bearing/declination';
import {
  radiusOfVersion1,
  secondStationBearing,
  type Version1Errors,
  type Version1Station,
} from '@/domain/bearing/version1';
import { draftOfVersion1, type Version1Draft } from '@/domain/draft/version1';
import { searchSpellings, subjectKey } from '@/domain/observation/subject';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings.types';

import { bearingRow } from '../rows';
import type { VersionUpgrade } from './migration.types';

const READINGS = `observerLat, observerLon, observerE, observerN, observerAccuracyM, observerSource,
  observerFixAt, observerFixStale, azimuthDeg, azimuthSource, azimuthErrorDeg, magneticAzimuthDeg,
  compassAccuracy, declinationDeg, declinationSource, distanceM, distanceErrorM, distanceSource,
  slopeDistanceM, slopeAngleDeg`;
const COLUMNS = `id, observationId, ordinal, takenAt, ${READINGS}`;

// The new table is filled before it takes the old one's name, as SQLite's manual prescribes.
const schema = `
  CREATE TABLE newBearings (
    id TEXT PRIMARY KEY NOT NULL,
    observationId TEXT NOT NULL REFERENCES observations (id) ON DELETE CASCADE,
    ordinal INTEGER NOT NULL, takenAt TEXT NOT NULL,
    observerLat REAL NOT NULL, observerLon REAL NOT NULL, observerE REAL, observerN REAL,
    observerAccuracyM REAL, observerSource TEXT NOT NULL,
    observerFixAt TEXT, observerFixStale INTEGER NOT NULL,
    azimuthDeg REAL NOT NULL, azimuthSource TEXT NOT NULL, azimuthErrorDeg REAL NOT NULL,
    magneticAzimuthDeg REAL, compassAccuracy TEXT NOT NULL,
    declinationDeg REAL NOT NULL, declinationSource TEXT NOT NULL,
    distanceM REAL, distanceErrorM REAL, distanceSource TEXT,
    slopeDistanceM REAL, slopeAngleDeg REAL,
    CHECK (ordinal > 0 OR distanceM IS NOT NULL)
  );
  INSERT INTO newBearings (${COLUMNS})
    SELECT b.id, o.id, 0, observedAt, ${READINGS}
    FROM bearings b JOIN observations o ON bearingId = b.id ORDER BY b.rowid;
  CREATE TEMP TABLE secondStations AS
    SELECT bearingId, o.id AS observationId, observedAt, secondStation
    FROM bearings b JOIN observations o ON bearingId = b.id WHERE secondStation IS NOT NULL;
  DROP TABLE bearings;
  ALTER TABLE newBearings RENAME TO bearings;
  CREATE INDEX bearings_by_observation ON bearings (observationId, ordinal, observerLat, observerLon);
  CREATE INDEX bearings_by_distance ON bearings (ordinal, distanceM);

  ALTER TABLE observations ADD uncertaintyRadiusM REAL;
  UPDATE observations SET uncertaintyRadiusM = 2 * accuracyM WHERE type = 'quick' AND NOT fixStale;

  CREATE TABLE drafts (
    id TEXT PRIMARY KEY NOT NULL, version INTEGER NOT NULL, json TEXT NOT NULL,
    isSetAside INTEGER NOT NULL DEFAULT 0
  );
  INSERT INTO drafts (id, version, json) SELECT id, 1, json FROM draft;
  DROP TABLE draft;

  CREATE TABLE pendingScrub (id INTEGER PRIMARY KEY CHECK (id = 1));

  ALTER TABLE settings ADD azimuthErrorDeg REAL NOT NULL DEFAULT 5;
  ALTER TABLE settings ADD mapLayer TEXT NOT NULL DEFAULT 'terrain';
  ALTER TABLE settings ADD lastExportAt TEXT;`;

/** Their numbers are bound, since SQLite's own reading of JSON may change the last digit. */
async function addSecondStations(db: SQLiteDatabase) {
  type Row = Record<'bearingId' | 'observationId' | 'observedAt' | 'secondStation', string>;
  const columns = COLUMNS.split(/,\s*/) as (keyof ReturnType<typeof bearingRow>)[];
  for (const old of await db.getAllAsync<Row>('SELECT * FROM secondStations')) {
    const station = JSON.parse(old.secondStation) as Version1Station;
    const bearing = secondStationBearing(station, old.bearingId, old.observedAt);
    const row = bearingRow(bearing, old.observationId, 1);
    await db.runAsync(
      `INSERT INTO bearings (${COLUMNS}) VALUES (${columns.map(() => '?').join()})`,
      columns.map((column) => row[column]),
    );
  }
  await db.execAsync('DROP TABLE secondStations');
}

async function addRadii(db: SQLiteDatabase) {
  const rows = await db.getAllAsync<Version1Errors & { id: string }>(
    `SELECT id, observerAccuracyM, azimuthErrorDeg, distanceM, distanceErrorM
     FROM bearings WHERE ordinal = 0`,
  );
  await db.runAsync(
    `UPDATE observations SET uncertaintyRadiusM = value ->> 1
     FROM json_each(?) WHERE bearingId = value ->> 0`,
    JSON.stringify(rows.map((row) => [row.id, radiusOfVersion1(row)])),
  );
}

async function renewKeys(db: SQLiteDatabase) {
  const rows = await db.getAllAsync<{ seqs: string; subject: string }>(
    'SELECT json_group_array(seq) AS seqs, subject FROM observations GROUP BY subject',
  );
  for (const { seqs, subject } of rows) {
    await db.runAsync(
      `UPDATE observations SET subjectKey = ?1, searchKey = ?2
       WHERE seq IN (SELECT value FROM json_each(?3)) AND (subjectKey, searchKey) <> (?1, ?2)`,
      [subjectKey(subject), searchSpellings(subject), seqs],
    );
  }
}

function upgraded(json: string, settings: DeclinationSettings) {
  try {
    return draftOfVersion1(JSON.parse(json) as Version1Draft, settings);
  } catch {
    return null;
  }
}

/** A draft that cannot be read stays at version 1, and is set aside when the app starts. */
async function upgradeDraft(db: SQLiteDatabase) {
  const row = await db.getFirstAsync<{ json: string }>('SELECT json FROM drafts');
  const settings = await db.getFirstAsync<DeclinationSettings>('SELECT * FROM settings');
  const draft = row && upgraded(row.json, settings ?? DEFAULT_SETTINGS);
  if (!draft?.id) return;
  await db.runAsync(
    'UPDATE drafts SET id = ?, version = 2, json = ?',
    draft.id,
    JSON.stringify(draft),
  );
}

export const version2: VersionUpgrade = {
  schema,
  async convert(db) {
    await addSecondStations(db);
    await addRadii(db);
    await renewKeys(db);
    await upgradeDraft(db);
  },
};
