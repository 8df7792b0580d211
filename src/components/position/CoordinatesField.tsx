import { Keyboard } from 'react-native';

import { Answer, Button, InputField, Notice, Txt } from '@/components/ui';
import type { Place } from '@/domain/bearing/bearing.types';
import { placeFromText } from '@/domain/bearing/place';
import { describeChoices, formatRadius, parsePosition, type TextPlace } from '@/domain/geo';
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

function placeOf({ value, precisionM, isAccuracyUnknown }: TextPlace): Place {
  const place = placeFromText(value, precisionM);
  return isAccuracyUnknown ? { ...place, accuracyM: null } : place;
}

function ReadingNotes({ reading }: { reading: TextPlace }) {
  return (
    <>
      {reading.isMapCentre && (
        <Notice
          text={`It counts as ${formatRadius(reading.precisionM)}. For an exact place, drop a pin in that map and share the pin.`}
          title="This link marks no place: this is the middle of a map"
        />
      )}
      {reading.system === 'lv03' && (
        <Txt tone="muted" variant="small">
          Read as old LV03 and shifted to LV95, which is good to about 2 m.
        </Txt>
      )}
    </>
  );
}

export function CoordinatesField({
  text,
  place,
  hasTried,
  onChange,
  onSubmit,
}: CoordinatesFieldProps) {
  const parsed = text ? parsePosition(text) : null;
  const choices = parsed && 'choices' in parsed ? parsed.choices : [];
  const unread = parsed && 'unread' in parsed ? parsed.unread : null;
  const chosen = choices.find(({ value }) => value.lat === place?.lat && value.lon === place.lon);

  function onChangeText(typed: string) {
    const next = parsePosition(typed);
    onChange('value' in next && !next.alternative ? placeOf(next) : null, typed);
  }

  function choose(choice: TextPlace) {
    Keyboard.dismiss();
    onChange(placeOf(choice), text);
  }

  return (
    <>
      <InputField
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
        placeholder="WGS84, LV95, a link or a message"
        value={text}
      />
      {unread && (
        <Answer
          text={`“${unread.text}” was not read. ${unread.advice} Check that the place below is the one you mean.`}
          title="This text may hold another place"
        />
      )}
      {choices.length > 1 && !place && (
        <Answer
          title={`This can mean ${choices.length} places. Which is it?`}
          tone={hasTried ? 'coral' : 'amber'}
        >
          {describeChoices(choices).map(({ choice, name }) => (
            <Button key={name} label={name} onPress={() => choose(choice)} />
          ))}
        </Answer>
      )}
      {choices.length > 1 && chosen && (
        <Button
          icon="swap-vertical"
          label={chosen.label ? `Chosen: ${chosen.label}. Choose again` : 'Choose again'}
          onPress={() => onChange(null, text)}
          undoes
        />
      )}
      {chosen && <ReadingNotes reading={chosen} />}
    </>
  );
}
