import { getRandomValues } from 'expo-crypto';

/** Built from random bytes, because browsers offer `randomUUID` only over HTTPS, not on a LAN. */
export function newUuid(): string {
  const nibbles = [...getRandomValues(new Uint8Array(32))].map((byte) => byte & 0xf);
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (slot) => {
    const nibble = nibbles.pop() ?? 0;
    return (slot === 'x' ? nibble : 8 + (nibble % 4)).toString(16);
  });
}
