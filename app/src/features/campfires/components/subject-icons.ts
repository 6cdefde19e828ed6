import type { SubjectType } from '@family/core';

import type { IconName } from '@/components/Icon';

export const subjectIcons: Record<SubjectType, IconName> = {
  person: 'person-outline',
  wedding: 'heart-outline',
  place: 'location-outline',
  year: 'calendar-outline',
  other: 'bookmark-outline',
};
