export type ExportTotals = {
  records: number;
  bearings: number;
  /** Of what users typed, as UTF-8. */
  textBytes: number;
  mediaItems: number;
  mediaBytes: number;
};

/** What each adds, typically, to all the text files together. */
const BYTES_PER = { record: 1_150, bearing: 1_050, mediaItem: 700 };
/** Typed text stands in the JSON, the CSV and the GPX. */
const TEXT_COPIES = 3;

/** Before compression. */
export const exportSizeOf = (totals: ExportTotals) => ({
  textBytes:
    totals.records * BYTES_PER.record +
    totals.bearings * BYTES_PER.bearing +
    totals.mediaItems * BYTES_PER.mediaItem +
    totals.textBytes * TEXT_COPIES,
  mediaBytes: totals.mediaBytes,
});
