export { AppShell as default } from '@/components/shell/AppShell';

/** A link straight to a record still has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };
