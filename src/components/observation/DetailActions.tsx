import { router } from 'expo-router';
import { useState } from 'react';

import { Answer, Button, ConfirmSheet, SideBySide } from '@/components/ui';
import { messageOf } from '@/domain/errors';
import type { LatLon } from '@/domain/geo';
import { positionOf } from '@/domain/observation/record';
import { shareText } from '@/domain/observation/shareText';
import { useAction } from '@/hooks/useAction';
import { deleteRecord } from '@/jobs/deletion';
import { system } from '@/services/system/system';
import { useRecordsStore } from '@/store/recordsStore';

import { leavePage, openExport } from '../shell/navigation';
import { OpenInMaps } from './OpenInMaps';
import type { RecordProps } from './WithRecord';

type DetailActionsProps = RecordProps & {
  /** What "Show on map" frames. */
  extent: LatLon[];
};

export function DetailActions({ record, extent }: DetailActionsProps) {
  const { id } = record;
  const [isAsking, setAsking] = useState(false);
  const [shareNote, setShareNote] = useState<string | null>(null);
  const deletion = useAction();

  function showOnMap() {
    useRecordsStore.setState({ mapFocus: { id, points: extent } });
    router.dismissTo('/map');
  }

  async function remove() {
    await deleteRecord(record);
    setAsking(false);
    leavePage();
  }

  return (
    <>
      <SideBySide>
        <Button icon="map-outline" label="Show on map" onPress={showOnMap} />
        <Button
          icon="share-outline"
          label="Share"
          onPress={() =>
            void system.shareText(shareText(record)).catch(messageOf).then(setShareNote)
          }
        />
      </SideBySide>
      {shareNote && <Answer title={shareNote} tone="blue" />}
      <OpenInMaps point={positionOf(record)} />
      <SideBySide>
        <Button
          icon="archive-outline"
          label="Export this record"
          onPress={() => openExport([id])}
        />
        <Button
          icon="trash-outline"
          label="Delete"
          onPress={() => setAsking(true)}
          variant="danger"
        />
      </SideBySide>
      {isAsking && (
        <ConfirmSheet
          confirmLabel="Delete"
          error={deletion.error}
          onCancel={() => setAsking(false)}
          onConfirm={() => void deletion.run(remove)}
          text={`“${record.subject}” and its media will be removed from this phone for good.`}
          title="Delete this observation?"
        />
      )}
    </>
  );
}
