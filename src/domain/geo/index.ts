export * from './angles';
export * from './format';
export type * from './geo.types';
export { fromLv95, toLv95 } from './lv95';
export * from './parse/parseMeasure';
export { parsePosition } from './parse/parsePosition';
export * from './sphere';
export * from './uncertainty';
