import { FindScreen } from '@/components/bearing/FindScreen';
import { WithRecord } from '@/components/observation/WithRecord';

export default function FindRoute() {
  return <WithRecord screen={FindScreen} />;
}
