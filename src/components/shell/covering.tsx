import type { Covering } from './covering.types';

export const covering: Covering = { presentation: 'card' };
