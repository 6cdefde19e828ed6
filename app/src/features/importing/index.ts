export { AddPhotosButton } from './components/AddPhotosButton';
export { ImportProgress } from './components/ImportProgress';
export { ImportSummary } from './components/ImportSummary';
export { runImports } from './imports';
export { wipeImports } from './store/imported-assets';
export { useFailureText } from './hooks/useFailureText';
