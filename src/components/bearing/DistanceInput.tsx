import type { Ref } from 'react';
import type { TextInput } from 'react-native';

import { Button, Chip, ChipStrip, Choice, Cluster, Field, Txt } from '@/components/ui';
import type { RangeInput } from '@/domain/bearing/bearing.types';
import { describeRange } from '@/domain/bearing/describe';
import { resolveTypedRange } from '@/domain/bearing/resolve';
import { distanceDigits, formatMetres, parseDistance } from '@/domain/geo';
import { useSettled } from '@/hooks/useSettled';
import { editRange, typeDistance } from '@/jobs/editRange';

const PRESETS_M = [50, 100, 200, 300, 500, 750, 1000, 2000];

export function DistancePresets({ range }: { range: RangeInput }) {
  return (
    <ChipStrip>
      {PRESETS_M.map((metres) => (
        <Chip
          isOn={range.text === String(metres)}
          key={metres}
          label={formatMetres(metres)}
          onPress={() => typeDistance(String(metres), 'estimate')}
        />
      ))}
    </ChipStrip>
  );
}

type DistanceInputProps = {
  range: RangeInput;
  method: React.ReactNode;
  isInsisting: boolean;
  autoFocus: boolean;
  ref: Ref<TextInput>;
  onSubmit(): void;
};

export function DistanceInput({
  range,
  method,
  isInsisting,
  autoFocus,
  ref,
  onSubmit,
}: DistanceInputProps) {
  const isSettled = useSettled(range.text + range.angleText);
  const resolved = resolveTypedRange(range);
  const parsed = parseDistance(range.text);
  const faultIn = (field: string, text: string) =>
    'error' in resolved && resolved.field === field && (isInsisting || (isSettled && text !== ''))
      ? resolved.error
      : undefined;

  return (
    <>
      <Field
        autoFocus={autoFocus}
        beside={method}
        error={faultIn('distance', range.text)}
        inputMode="decimal"
        isLarge
        label="Distance"
        onChangeText={(text) => typeDistance(text)}
        onSubmitEditing={onSubmit}
        ref={ref}
        unit="m"
        value={range.text}
      />
      {'value' in parsed && parsed.alternative !== undefined && (isSettled || isInsisting) && (
        <Cluster>
          {[parsed.value, parsed.alternative].map((metres) => (
            <Button
              key={metres}
              label={formatMetres(metres)}
              onPress={() => typeDistance(distanceDigits(metres))}
            />
          ))}
        </Cluster>
      )}
      {range.source === 'measured' && (
        <Choice
          name="Kind of reading"
          onChange={(kind) => editRange({ isLineOfSight: kind === 'slope' })}
          options={{ flat: 'Horizontal', slope: 'Line of sight' }}
          value={range.isLineOfSight ? 'slope' : 'flat'}
        />
      )}
      {range.source === 'measured' && range.isLineOfSight && (
        <Field
          error={faultIn('angle', range.angleText)}
          inputMode="decimal"
          label="Angle up or down"
          onChangeText={(angleText) => editRange({ angleText })}
          unit="°"
          value={range.angleText}
        />
      )}
      {!('error' in resolved) && (
        <Txt tone="muted" variant="small">
          {`${describeRange(resolved)}${resolved.slopeDistanceM ? ' horizontally' : ''}`}
        </Txt>
      )}
    </>
  );
}
