/** Keeps fields clear of the phone's keyboard. */

import { useKeyboardState } from 'react-native-keyboard-controller';

export {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
} from 'react-native-keyboard-controller';

export const useIsKeyboardOpen = (): boolean => useKeyboardState(({ isVisible }) => isVisible);
