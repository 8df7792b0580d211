import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

const light = {
  page: '#F4F6F8',
  card: '#FFFFFF',
  /** What stands on the hero card takes the dark palette in both schemes. */
  hero: '#0D1B2A',
  well: '#EBEFF4',
  border: '#E1E7EE',
  outline: '#7D8A9C',
  text: '#0D1B2A',
  muted: '#55647A',
  /** Coral, deepened so that white text on it has a contrast of 4.5. */
  action: '#D9352A',
  onAction: '#FFFFFF',
  coral: '#C22B21',
  coralTint: '#FFECEA',
  blue: '#2A55D0',
  blueTint: '#EAF0FE',
  amber: '#805000',
  amberTint: '#FFF3D6',
  green: '#0B6E46',
  greenTint: '#E3F7EC',
  scrim: 'rgba(5, 12, 20, 0.55)',
};

export type Palette = typeof light;

const dark: Palette = {
  ...light,
  page: '#0D1B2A',
  card: '#18283A',
  hero: '#14335A',
  well: '#24374C',
  border: '#2A3D53',
  outline: '#71849B',
  text: '#FFFFFF',
  muted: '#AAB8CA',
  coral: '#FF8C82',
  coralTint: '#43262C',
  blue: '#94B3FF',
  blueTint: '#1E3259',
  amber: '#FFC95C',
  amberTint: '#3B3019',
  green: '#62DDA6',
  greenTint: '#143A33',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const palettes = { light, dark };
export type Tone = 'coral' | 'blue' | 'amber' | 'green';

export const useSystemScheme = () => (useColorScheme() === 'dark' ? 'dark' : 'light');

/** The window provides the system's palette, and a surface that is always dark its own. */
export const PaletteContext = createContext(light);
export const usePalette = () => use(PaletteContext);
