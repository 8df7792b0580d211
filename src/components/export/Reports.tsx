import { Meter, Notice, Panel } from '@/components/ui';
import { groupDigits } from '@/domain/geo';

const MAX_LISTED = 20;

type ListNoticeProps = { title: string; lines: string[] };

/** Nothing for an empty list. */
export function ListNotice({ title, lines }: ListNoticeProps) {
  if (lines.length === 0) return null;
  const unlisted = lines.length - MAX_LISTED;
  const rest = unlisted > 0 ? [`and ${groupDigits(unlisted)} more`] : [];
  return <Notice text={[...lines.slice(0, MAX_LISTED), ...rest].join('\n')} title={title} />;
}

type ProgressPanelProps = { title: string; name: string; fraction: number };

export function ProgressPanel({ title, name, fraction }: ProgressPanelProps) {
  return (
    <Panel title={`${title}: ${Math.round(fraction * 100)} %`}>
      <Meter name={name} fraction={fraction} tone="action" />
    </Panel>
  );
}
