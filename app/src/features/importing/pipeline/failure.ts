import type { ParkReason } from '@/features/library';

/** As browsers, Android and iOS word them. None gives a code that Expo passes on. */
const DISK_FULL = /QuotaExceeded|ENOSPC|No space left|enough space|out of space/i;
const FILE_GONE = /NotFoundError|NotReadableError/;

export function reasonFor(error: unknown): ParkReason {
  if (DISK_FULL.test(String(error))) return 'device_full';
  return FILE_GONE.test(String(error)) ? 'source_gone' : 'unreadable';
}
