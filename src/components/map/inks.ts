import { palettes } from '@/theme';

const { action, blue, text, muted, outline, card } = palettes.light;

/** Shared by both renderers. */
export const INKS = {
  ground: '#E9EEF3',
  grid: '#C3CDD9',
  label: muted,
  target: action,
  observer: blue,
  cluster: text,
  rim: card,
  wedge: 'rgba(217, 53, 42, 0.16)',
  line: {
    measure: { color: action, width: 3, dashes: undefined },
    ray: { color: blue, width: 1.5, dashes: undefined },
    leftOut: { color: outline, width: 1.5, dashes: [6, 6] },
  },
};
