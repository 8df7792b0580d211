import { DetailScreen } from '@/components/observation/DetailScreen';
import { WithRecord } from '@/components/observation/WithRecord';

export default function DetailRoute() {
  return <WithRecord screen={DetailScreen} />;
}
