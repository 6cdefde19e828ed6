export * from './actions';
export { PhotoImage } from './components/PhotoImage';
export { usePhoto } from './hooks/usePhoto';
export { useUnsentWork, type UnsentWork } from './hooks/useUnsentWork';
export { closeLibrary, openLibrary, wipeLibrary } from './open-library';
export type { DateSetting } from './outbox/edits';
export { useLibrary, type LibraryState } from './store/library-state';
export type {
  Draft,
  LibraryPhoto,
  ParkReason,
  PickedPhoto,
  Receipt,
  StoryBase,
  Upload,
  UploadFacts,
} from './types';
