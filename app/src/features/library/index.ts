export * from './actions';
export { PhotoImage } from './components/PhotoImage';
export { usePhoto } from './hooks/usePhoto';
export { useUnsentWork } from './hooks/useUnsentWork';
export { closeLibrary, openLibrary, wipeLibrary } from './open-library';
export type { DateSetting } from './outbox/edits';
export { awaitedPhotoIds } from './store/awaited-pictures';
export { useLibrary } from './store/library-state';
export type {
  Draft,
  LibraryPhoto,
  ParkReason,
  Receipt,
  StoryBase,
  Upload,
  UploadFacts,
} from './types';
