import { Button, Field, Notice, Txt } from '@/components/ui';
import type { Place, StationInput } from '@/domain/bearing/bearing.types';
import { placeFromText } from '@/domain/bearing/place';
import { describeHemispheres, parsePosition } from '@/domain/geo';
import { useSettled } from '@/hooks/useSettled';

type CoordinatesFieldProps = {
  station: StationInput;
  /** The user has tried to go on, so an error shows at once. */
  isInsisting: boolean;
  onChange(place: Place | null, text: string): void;
  onSubmit(): void;
};

export function CoordinatesField({
  station,
  isInsisting,
  onChange,
  onSubmit,
}: CoordinatesFieldProps) {
  const text = station.placeText;
  const isSettled = useSettled(text);
  const parsed = text ? parsePosition(text) : null;
  const reading = parsed && 'value' in parsed ? parsed : null;

  function onChangeText(typed: string) {
    const next = parsePosition(typed);
    onChange(
      'value' in next && !next.alternative ? placeFromText(next.value, next.precisionM) : null,
      typed,
    );
  }

  return (
    <>
      <Field
        autoCapitalize="none"
        autoCorrect={false}
        error={parsed && 'error' in parsed && (isSettled || isInsisting) ? parsed.error : undefined}
        label="Coordinates"
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        placeholder="WGS84, LV95 or a map link"
        value={text}
      />
      {reading?.alternative && !station.place && (
        <Notice
          title="This can be read in two ways. Which do you mean?"
          tone={isInsisting ? 'coral' : 'amber'}
        >
          {[reading.value, reading.alternative].map((point) => (
            <Button
              key={describeHemispheres(point)}
              label={describeHemispheres(point)}
              onPress={() => onChange(placeFromText(point, reading.precisionM), text)}
            />
          ))}
        </Notice>
      )}
      {reading?.system === 'lv03' && (
        <Txt tone="muted" variant="small">
          Read as old LV03 and shifted to LV95, which is good to about 2 m.
        </Txt>
      )}
    </>
  );
}
