import type { Ref } from 'react';
import type { TextInput } from 'react-native';

import { Button, Chip, ChipStrip, Choice, InputField, SideBySide, Txt } from '@/components/ui';
import type { DistanceSource } from '@/domain/bearing/bearing.types';
import { describeRange } from '@/domain/bearing/describe';
import type { DistanceText } from '@/domain/bearing/distance';
import { aimOf, distanceFieldOf, distanceOf } from '@/domain/draft/entry';
import { distanceDigits, formatMetres, parseDistance } from '@/domain/geo';
import { useShownError } from '@/hooks/useShownError';
import { rememberChoice } from '@/jobs/settings';
import { addBearing } from '@/jobs/startDraft';
import { useSettings } from '@/store/settingsStore';

import type { StepProps } from '../draft/draft.types';
import { MethodChooser } from './MethodChooser';

const PRESETS_M = [50, 100, 200, 300, 500, 750, 1000, 2000];

export function DistancePresets({ entry, send }: StepProps) {
  const { source, text } = distanceFieldOf(entry, useSettings());
  return (
    source === 'estimate' && (
      <ChipStrip>
        {PRESETS_M.map((metres) => (
          <Chip
            isOn={text === String(metres)}
            key={metres}
            label={formatMetres(metres)}
            onPress={() => send({ type: 'typeDistance', change: { text: String(metres) } })}
          />
        ))}
      </ChipStrip>
    )
  );
}

type DistanceInputProps = StepProps & { autoFocus: boolean; ref: Ref<TextInput> };

export function DistanceInput(props: DistanceInputProps) {
  const { draft, entry, hasTried, obstacle, send, onNext, autoFocus, ref } = props;
  const typed = distanceFieldOf(entry, useSettings());
  const distance = distanceOf(entry);
  const fault = distance && 'error' in distance ? distance : obstacle;
  const errorIn = (field: string) => (fault?.field === field ? fault.error : undefined);
  const distanceError = useShownError(typed.text, errorIn('distance'), hasTried);
  const angleError = useShownError(typed.angleText, errorIn('angle'), hasTried);
  const parsed = parseDistance(typed.text);
  const pitchDeg = entry.lock?.pitchDeg;
  const isSingle = draft.entries.length === 1;
  const change = (next: Partial<DistanceText>) => send({ type: 'typeDistance', change: next });

  function onMethod(source: DistanceSource) {
    if (source === 'estimate' || source === 'measured') {
      rememberChoice({ typedDistanceSource: source });
      if (source !== typed.source) change({ source });
      // The map and a cross bearing need the azimuth. Without it, Next shows what is missing.
    } else if ('error' in aimOf(entry)) onNext();
    else if (source === 'map') send({ type: 'revise', step: 'mapDistance' });
    else addBearing(draft.id);
  }

  return (
    <>
      <InputField
        autoFocus={autoFocus}
        beside={<MethodChooser offersCross={isSingle} onChoose={onMethod} source={typed.source} />}
        error={distanceError}
        inputMode="decimal"
        isLarge
        label="Distance"
        onChangeText={(text) => change({ text })}
        onSubmitEditing={onNext}
        placeholder={isSingle ? undefined : 'Optional'}
        ref={ref}
        unit="m"
        value={typed.text}
      />
      {distanceError && 'value' in parsed && parsed.alternative !== undefined && (
        <SideBySide>
          {[parsed.value, parsed.alternative].map((metres) => (
            <Button
              key={metres}
              label={formatMetres(metres)}
              onPress={() => change({ text: distanceDigits(metres) })}
            />
          ))}
        </SideBySide>
      )}
      {typed.source === 'measured' && (
        <Choice
          name="Kind of reading"
          onChange={(kind) => change({ isLineOfSight: kind === 'slope' })}
          options={{ flat: 'Horizontal', slope: 'Line of sight' }}
          value={typed.isLineOfSight ? 'slope' : 'flat'}
        />
      )}
      {typed.source === 'measured' && typed.isLineOfSight && (
        <InputField
          beside={
            pitchDeg ? (
              <Chip
                isOn={typed.angleText === String(pitchDeg)}
                label={`Use the tilt at Lock: ${pitchDeg}°`}
                onPress={() => change({ angleText: String(pitchDeg) })}
              />
            ) : null
          }
          error={angleError}
          inputMode="decimal"
          label="Angle up or down"
          onChangeText={(angleText) => change({ angleText })}
          unit="°"
          value={typed.angleText}
        />
      )}
      {distance && 'metres' in distance && (
        <Txt tone="muted" variant="small">
          {`${describeRange(distance)}${distance.slope ? ' horizontally' : ''}`}
        </Txt>
      )}
    </>
  );
}
