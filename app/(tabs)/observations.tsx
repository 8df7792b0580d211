export { ListScreen as default } from '@/components/observation/ListScreen';
