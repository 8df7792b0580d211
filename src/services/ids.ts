import { getRandomValues } from 'expo-crypto';
import { customRandom } from 'nanoid';

// Plain nanoid() needs a global crypto, which phones lack.
const random = (size: number) => getRandomValues(new Uint8Array(size));
const hex = customRandom('0123456789abcdef', 12, random);
const variant = customRandom('89ab', 1, random);

/** A lowercase version 4 UUID. */
export const newUuid = () => `${hex(8)}-${hex(4)}-4${hex(3)}-${variant()}${hex(3)}-${hex(12)}`;
