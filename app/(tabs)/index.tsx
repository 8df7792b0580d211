export { CaptureScreen as default } from '@/components/capture/CaptureScreen';
