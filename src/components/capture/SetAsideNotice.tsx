import { Button, Notice } from '@/components/ui';
import { countOf } from '@/domain/observation/record';
import { useDraftStore } from '@/store/draftStore';

export function SetAsideNotice() {
  const count = useDraftStore((state) => state.setAsideCount);
  return (
    count > 0 && (
      <Notice
        text="What was stored of it is set aside, not deleted. Your saved records are whole."
        title={`${countOf(count, 'unfinished observation')} could not be read`}
      >
        <Button label="OK" onPress={() => useDraftStore.setState({ setAsideCount: 0 })} />
      </Notice>
    )
  );
}
