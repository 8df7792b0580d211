import { KIND_NAMES } from '../media/media';
import type { MediaItem } from '../media/media.types';
import type { Observation } from '../observation/observation.types';
import { formatStamp } from '../observation/time';

type Named = Pick<Observation, 'subject' | 'observedAt'>;

/** How the reports of an export and a restore point to a record. */
export const describeRecord = ({ subject, observedAt }: Named) =>
  `${subject}, ${formatStamp(observedAt)}`;

export const describeMediaOf = (record: Named, item: Pick<MediaItem, 'kind'>) =>
  `${KIND_NAMES[item.kind]} of ${describeRecord(record)}`;

/** Version 1 could store an empty subject, which a restore would refuse. */
export const subjectOrUnnamed = (subject: string) => (subject.trim() ? subject : 'Unnamed');
