import { Button, Field, Notice, Txt } from '@/components/ui';
import type { Place } from '@/domain/bearing/bearing.types';
import { placeFromText } from '@/domain/bearing/place';
import { describeHemispheres, parsePosition } from '@/domain/geo';
import { useShownError } from '@/hooks/useShownError';

type CoordinatesFieldProps = {
  text: string;
  /** What the text was read as, or which of its readings was chosen. */
  place: Place | null;
  /** The user has tried to go on, so an error shows at once. */
  hasTried: boolean;
  onChange(place: Place | null, text: string): void;
  onSubmit(): void;
};

export function CoordinatesField({
  text,
  place,
  hasTried,
  onChange,
  onSubmit,
}: CoordinatesFieldProps) {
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
        error={useShownError(
          text,
          parsed && 'error' in parsed ? parsed.error : undefined,
          hasTried,
        )}
        label="Coordinates"
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        placeholder="WGS84, LV95 or a map link"
        value={text}
      />
      {reading?.alternative && !place && (
        <Notice
          title="This can be read in two ways. Which do you mean?"
          tone={hasTried ? 'coral' : 'amber'}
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
