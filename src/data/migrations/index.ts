import { version1 } from './version1';
import { version2 } from './version2';

/** Entry n takes the database from version n to n + 1. A released entry never changes. */
export const MIGRATIONS = [version1, version2];
