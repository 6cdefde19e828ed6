export { HostedWarning } from './components/HostedWarning';
export { closeCampfires, openCampfires } from './open-campfires';
export { AddToCampfireScreen } from './screens/AddToCampfireScreen';
export { CampfireDetailsScreen } from './screens/CampfireDetailsScreen';
export { CampfireScreen } from './screens/CampfireScreen';
export { CampfiresScreen } from './screens/CampfiresScreen';
export { wipeCampfires } from './store/stored-queries';
