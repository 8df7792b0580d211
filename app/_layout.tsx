export { AppShell as default } from '@/components/shell/AppShell';

export { Crashed as ErrorBoundary } from '@/components/shell/Fallbacks';

/** A link straight to a record still has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };
