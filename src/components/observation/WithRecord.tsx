import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';

import { Page } from '@/components/ui';
import type { ObservationRecord } from '@/domain/observation/observation.types';
import { useRecord } from '@/hooks/useRecords';

import { LoadFailure, NotFound } from '../shell/Fallbacks';
import { leavePage } from '../shell/navigation';

export type RecordProps = { record: ObservationRecord };
type WithRecordProps = { screen: ComponentType<RecordProps> };

/** Loads the record that the route's `id` names. */
export function WithRecord({ screen: Content }: WithRecordProps) {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const { data, error, retry } = useRecord(id);
  if (data === null) return <NotFound what="observation" />;
  if (data?.id === id) return <Content record={data} />;
  return (
    <Page onBack={leavePage} title="Observation">
      {error !== undefined && <LoadFailure error={error} retry={retry} />}
    </Page>
  );
}
