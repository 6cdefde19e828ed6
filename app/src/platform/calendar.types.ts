import type { DateParts, Language } from '@family/core';

export interface CalendarProps {
  value: DateParts;
  language: Language;
  onPick: (day: DateParts) => void;
  onClose: () => void;
}
