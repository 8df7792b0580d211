import { Chip, ChipStrip } from '@/components/ui';
import { suggestSubjects } from '@/domain/observation/subject';
import { useRecentSubjects } from '@/hooks/useRecords';

type SubjectChipsProps = { typed: string; onChoose(subject: string): void };

export function SubjectChips({ typed, onChoose }: SubjectChipsProps) {
  const suggestions = suggestSubjects(useRecentSubjects() ?? [], typed);
  return (
    suggestions.length > 0 && (
      <ChipStrip>
        {suggestions.map((subject) => (
          <Chip key={subject} label={subject} onPress={() => onChoose(subject)} />
        ))}
      </ChipStrip>
    )
  );
}
