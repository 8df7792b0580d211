import type { ExportText } from '@/domain/export/exportTexts';
import type { ObservationRecord } from '@/domain/observation/observation.types';
import { archives } from '@/services/files/archives';
import type { WorkFile } from '@/services/files/archives.types';
import { workFiles } from '@/services/files/workFiles';

/** `missing` holds the ids of the media whose files are lost. */
export type Batch = { records: ObservationRecord[]; missing: Set<string> };

/** Writes all the texts into a work folder in one pass over the records. Resolves to their number. */
export async function writeTexts(
  texts: ExportText[],
  batches: AsyncIterable<Batch>,
  folder: string,
): Promise<number> {
  const laterFolder = `${folder}/later`;
  const open = new Set<WorkFile>();
  async function create(path: string) {
    const file = await workFiles.create(path);
    open.add(file);
    return file;
  }
  const close = (file: WorkFile) => open.delete(file) && file.close();

  try {
    const outputs = [];
    for (const text of texts) {
      const file = await create(`${folder}/${text.name}`);
      await file.append(text.start);
      outputs.push({
        text,
        file,
        later: text.laterRows && (await create(`${laterFolder}/${text.name}`)),
      });
    }

    let count = 0;
    for await (const { records, missing } of batches) {
      if (records.length === 0) continue;
      const facts = { missing, isFirst: count === 0 };
      await Promise.all(
        outputs.flatMap(({ text, file, later }) => [
          file.append(text.rows(records, facts)),
          later?.append(text.laterRows?.(records) ?? ''),
        ]),
      );
      count += records.length;
    }

    for (const { text, file, later } of outputs) {
      if (later) {
        await close(later);
        for await (const chunk of workFiles.read(`${laterFolder}/${text.name}`))
          await file.append(chunk);
      }
      await file.append(text.end(count));
      await close(file);
    }
    await archives.remove(laterFolder);
    return count;
  } finally {
    // In a browser, an open file keeps its folder from being removed.
    await Promise.allSettled([...open].map(close));
  }
}
