import type { VersionUpgrade } from './migration.types';

export const version1: VersionUpgrade = {
  schema: `CREATE TABLE bearings (
     id TEXT PRIMARY KEY NOT NULL,
     observerLat REAL NOT NULL, observerLon REAL NOT NULL, observerE REAL, observerN REAL,
     observerAccuracyM REAL, observerSource TEXT NOT NULL,
     observerFixAt TEXT, observerFixStale INTEGER NOT NULL,
     azimuthDeg REAL NOT NULL, azimuthSource TEXT NOT NULL, azimuthErrorDeg REAL NOT NULL,
     magneticAzimuthDeg REAL, compassAccuracy TEXT NOT NULL,
     declinationDeg REAL NOT NULL, declinationSource TEXT NOT NULL,
     distanceM REAL NOT NULL, distanceErrorM REAL NOT NULL, distanceSource TEXT NOT NULL,
     slopeDistanceM REAL, slopeAngleDeg REAL, secondStation TEXT
   );
   CREATE INDEX bearings_by_distance ON bearings (distanceM);

   CREATE TABLE observations (
     seq INTEGER PRIMARY KEY,
     id TEXT NOT NULL UNIQUE,
     type TEXT NOT NULL CHECK (type IN ('bearing', 'quick')),
     subject TEXT NOT NULL, count INTEGER NOT NULL, behaviour TEXT, notes TEXT NOT NULL,
     observedAt TEXT NOT NULL, createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL,
     targetLat REAL NOT NULL, targetLon REAL NOT NULL, targetE REAL, targetN REAL,
     bearingId TEXT UNIQUE REFERENCES bearings (id),
     positionSource TEXT, accuracyM REAL, fixAt TEXT, fixStale INTEGER NOT NULL,
     observedMs INTEGER NOT NULL, localDate TEXT NOT NULL,
     subjectKey TEXT NOT NULL, searchKey TEXT NOT NULL,
     CHECK ((type = 'bearing') = (bearingId IS NOT NULL))
   );
   CREATE INDEX observations_by_time ON observations (observedMs, seq, type, localDate, searchKey);
   CREATE INDEX observations_by_date ON observations (localDate, targetLat, targetLon);
   CREATE INDEX observations_by_subject ON observations (subjectKey);

   CREATE TABLE media (
     id TEXT PRIMARY KEY NOT NULL,
     observationId TEXT NOT NULL REFERENCES observations (id) ON DELETE CASCADE,
     kind TEXT NOT NULL, fileUri TEXT NOT NULL, mimeType TEXT NOT NULL,
     durationS REAL, sizeBytes INTEGER NOT NULL, createdAt TEXT NOT NULL
   );
   CREATE INDEX media_by_observation ON media (observationId);

   CREATE TABLE settings (
     id INTEGER PRIMARY KEY CHECK (id = 1),
     coordDisplay TEXT NOT NULL, declinationMode TEXT NOT NULL, manualDeclinationDeg REAL NOT NULL,
     typedNorth TEXT NOT NULL, typedDistanceSource TEXT NOT NULL
   );
   CREATE TABLE draft (id INTEGER PRIMARY KEY CHECK (id = 1), json TEXT NOT NULL);
   CREATE TABLE pendingDeletions (fileUri TEXT PRIMARY KEY NOT NULL, lastError TEXT);`,
};
