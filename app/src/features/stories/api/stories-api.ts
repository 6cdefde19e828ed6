import type { Language } from '@family/core';
import type { ExportTicket, StoryVersion } from '@family/core/contract';

import { http, serverUrl } from '@/lib/http';

export async function fetchVersions(photoId: string): Promise<StoryVersion[]> {
  const path = `/photos/${photoId}/story-versions`;
  return (await http.get<{ versions: StoryVersion[] }>(path)).data.versions;
}

/** An address that gives the ZIP once, with no sign-in. */
export async function requestExport(language: Language): Promise<ExportTicket> {
  const { data } = await http.post<ExportTicket>('/export/tickets', { language });
  return { ...data, url: serverUrl + data.url };
}
