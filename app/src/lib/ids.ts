import { bytesToHex } from '@noble/hashes/utils.js';
import { getRandomValues } from 'expo-crypto';

/** A version 4 UUID. Browsers have no `randomUUID` on a plain-http address, such as a home server's. */
export function newId(): string {
  const hex = bytesToHex(getRandomValues(new Uint8Array(15)));
  return hex.replace(/^(.{8})(.{4})(.{3})(.{3})/, '$1-$2-4$3-8$4-');
}
