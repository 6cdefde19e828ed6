export { HostedWarning } from './components/HostedWarning';
export { closeCampfires, openCampfires, wipeCampfires } from './open-campfires';
export { AddToCampfireScreen } from './screens/AddToCampfireScreen';
export { CampfireDetailsScreen } from './screens/CampfireDetailsScreen';
export { CampfireScreen } from './screens/CampfireScreen';
export { CampfiresScreen } from './screens/CampfiresScreen';
export { useUnsentEntryCount } from './store/drafts';
