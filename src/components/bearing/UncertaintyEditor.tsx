import { useState } from 'react';

import { Button, Field, Sheet, Txt } from '@/components/ui';
import { boundsOfDraft, parseBound } from '@/domain/draft/bounds';
import { editDraft } from '@/store/draftStore';

import type { StepProps } from '../draft/draft.types';

export function UncertaintyEditor({ draft, context }: Pick<StepProps, 'draft' | 'context'>) {
  /** What was typed, by label; null while the sheet is closed. */
  const [typed, setTyped] = useState<Record<string, string> | null>(null);
  const [isInsisting, setInsisting] = useState(false);
  const rows = boundsOfDraft(draft, context).map((bound) => {
    const text = typed?.[bound.label];
    return { bound, text, parsed: text === undefined ? null : parseBound(bound, text) };
  });

  function apply() {
    const hasFault = rows.some(({ parsed }) => parsed && 'error' in parsed);
    setInsisting(hasFault);
    if (hasFault) return;
    for (const { bound, parsed } of rows) {
      if (parsed && 'value' in parsed) editDraft((latest) => bound.apply(latest, parsed.value));
    }
    setTyped(null);
  }

  return (
    <>
      <Button icon="options-outline" label="Adjust uncertainty" onPress={() => setTyped({})} />
      {typed && (
        <Sheet onClose={() => setTyped(null)} title="Uncertainty">
          <Txt tone="muted">These are assumptions. Change any that you know better.</Txt>
          {rows.map(({ bound: { label, unit, value }, text, parsed }) => (
            <Field
              error={isInsisting && parsed && 'error' in parsed ? parsed.error : undefined}
              inputMode="decimal"
              key={label}
              label={label}
              onChangeText={(next) => setTyped({ ...typed, [label]: next })}
              unit={unit}
              value={text ?? String(value)}
            />
          ))}
          <Button label="Apply" onPress={apply} variant="primary" />
        </Sheet>
      )}
    </>
  );
}
