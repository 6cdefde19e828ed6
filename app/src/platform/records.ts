import AsyncStorage from '@react-native-async-storage/async-storage';

import { pagedRecords } from '@/lib/paged-records';

import type { Records } from './records.types';

export function openRecords(namespace: string): Records {
  return pagedRecords(AsyncStorage, namespace);
}

/** Calls `onTurn` once this is the only copy of the app that should send. A phone runs one copy. */
export function awaitSoleTurn(_name: string, onTurn: () => void): () => void {
  onTurn();
  return () => undefined;
}
