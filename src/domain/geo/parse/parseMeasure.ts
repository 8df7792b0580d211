export { parseAngle, parseAzimuth, parseDeclination } from './parseAngle';
export { parseDistance } from './parseDistance';
