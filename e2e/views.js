const phone = (width, height, textPercent) => ({
  viewport: { width, height },
  isMobile: true,
  textPercent,
});

export const VIEWS = {
  '390x844': phone(390, 844, 100),
  '390x844-dark': { ...phone(390, 844, 100), colorScheme: 'dark' },
  '360x640': phone(360, 640, 100),
  '360x640-large-text': phone(360, 640, 150),
};

/** Runs in the page. Scales text as a phone's setting does, which spares icons and what opts out. */
export function scaleText(percent) {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(`
    body, input, textarea { text-size-adjust: ${percent}% }
    svg, [style*=ionicons], [data-testid=fixed-size] { text-size-adjust: 100% }`);
  document.adoptedStyleSheets = [sheet];
}
