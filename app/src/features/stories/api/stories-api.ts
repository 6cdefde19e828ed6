import type { Language } from '@family/core';
import type { StoryVersion } from '@family/core/contract';

import { http, serverUrl } from '@/lib/http';

export async function fetchVersions(photoId: string): Promise<StoryVersion[]> {
  const path = `/photos/${photoId}/story-versions`;
  return (await http.get<{ versions: StoryVersion[] }>(path)).data.versions;
}

/** An address that gives the ZIP once, with no sign-in. */
export async function requestExportUrl(language: Language): Promise<string> {
  return serverUrl + (await http.post<{ url: string }>('/export/tickets', { language })).data.url;
}
