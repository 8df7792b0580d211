import { NotFound } from '@/components/shell/Fallbacks';

export default function NotFoundRoute() {
  return <NotFound what="page" />;
}
