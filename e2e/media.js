import path from 'node:path';

export const PHOTO = path.join(__dirname, '../assets/icon.png');
/** A test pattern. */
export const VIDEO = path.join(__dirname, 'fixtures/ten-seconds.webm');
