export { BulkDating } from './components/BulkDating';
export { DateField } from './components/DateField';
export { DatePrompt } from './components/DatePrompt';
export { UndoBar } from './components/UndoBar';
export { useDateDraft } from './hooks/useDateDraft';
export { useUndoableDating } from './hooks/useUndoableDating';
