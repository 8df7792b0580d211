import { unzipSync } from 'fflate';

/** The entries of each archive that reached the share sheet, oldest first. */
export const sharedArchives = () => phone.shared.map(({ bytes }) => unzipSync(bytes));
