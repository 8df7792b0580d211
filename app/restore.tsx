export { RestoreScreen as default } from '@/components/export/RestoreScreen';
