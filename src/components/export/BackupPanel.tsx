import { router } from 'expo-router';

import { Answer, Button, LabelledValue, Panel } from '@/components/ui';
import { formatStampHere } from '@/domain/observation/time';
import { useAction } from '@/hooks/useAction';
import { allRecordIds } from '@/jobs/exportRecords';
import { chooseArchive } from '@/jobs/restore';
import { useSettings } from '@/store/settingsStore';

import { openExport } from '../shell/navigation';

async function exportAll() {
  const ids = await allRecordIds();
  if (ids.length === 0) throw new Error('There are no saved observations to export yet.');
  openExport(ids);
}

async function restore() {
  if (await chooseArchive()) router.navigate('/restore');
}

export function BackupPanel() {
  const lastExportAt = useSettings((settings) => settings.lastExportAt);
  const { run, error } = useAction();
  return (
    <Panel title="Backup">
      <LabelledValue
        label="Last export of all"
        value={lastExportAt ? formatStampHere(lastExportAt) : 'Never'}
        variant="body"
      />
      <Button icon="share-outline" label="Export all" onPress={() => void run(exportAll)} />
      <Button icon="download-outline" label="Restore from ZIP" onPress={() => void run(restore)} />
      {error && <Answer title={error} />}
    </Panel>
  );
}
