export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const corner = { sm: 8, md: 12, lg: 14, xl: 18, round: 999 } as const;

export const TOUCH_PX = 48;
/** In a wide browser window the app keeps a phone's proportions. */
export const MAX_WIDTH_PX = 520;

export const shadow = {
  card: '0 6px 16px rgba(15, 23, 42, 0.06)',
  raised: '0 8px 18px rgba(13, 27, 42, 0.16)',
} as const;
