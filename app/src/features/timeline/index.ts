export { DateRunScreen } from './screens/DateRunScreen';
export { NeedsDateScreen } from './screens/NeedsDateScreen';
export { PhotoScreen } from './screens/PhotoScreen';
export { PhotosScreen } from './screens/PhotosScreen';
