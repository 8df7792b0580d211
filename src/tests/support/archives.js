import fs from 'node:fs';

import { unzipSync } from 'fflate';

/** The entries of each archive that reached the share sheet, oldest first. */
export const sharedArchives = () =>
  phone.shared.map((url) =>
    unzipSync(new Uint8Array(fs.readFileSync(decodeURIComponent(url.pathname)))),
  );
