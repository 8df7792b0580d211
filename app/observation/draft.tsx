export { DraftFlow as default } from '@/components/draft/DraftFlow';
