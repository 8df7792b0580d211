import { corner, space, TOUCH_PX, type Palette } from '@/theme';

export const whenBoxStyle = (palette: Palette) =>
  ({
    backgroundColor: palette.card,
    borderColor: palette.outline,
    borderRadius: corner.md,
    borderStyle: 'solid',
    borderWidth: 1,
    boxSizing: 'border-box',
    minHeight: TOUCH_PX + 2,
    paddingLeft: space.md,
    paddingRight: space.md,
  }) as const;
