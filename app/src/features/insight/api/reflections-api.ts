import type { Language } from '@family/core';
import type { NewReflection, ReflectionList } from '@family/core/contract';
import { getCalendars } from 'expo-localization';

import { http } from '@/lib/http';

/** Longer than the server waits for its model. */
const GENERATE_TIMEOUT_MS = 120_000;

const timeZone = (): string => getCalendars()[0]?.timeZone ?? 'UTC';

export async function fetchReflections(): Promise<ReflectionList> {
  return (await http.get<ReflectionList>('/reflections', { params: { timeZone: timeZone() } }))
    .data;
}

export async function requestReflection(language: Language): Promise<NewReflection> {
  return (
    await http.post<NewReflection>(
      '/reflections',
      { timeZone: timeZone(), language },
      { timeout: GENERATE_TIMEOUT_MS },
    )
  ).data;
}
