/** A browser moves the page for its keyboard itself, so it is spared the library's download. */

export { Fragment as KeyboardProvider } from 'react';
export { View as KeyboardAvoidingView, ScrollView as KeyboardAwareScrollView } from 'react-native';

export const useIsKeyboardOpen = (): boolean => false;
