export { TabShell as default } from '@/components/shell/TabShell';
