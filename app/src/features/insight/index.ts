export { InsightScreen } from './screens/InsightScreen';
