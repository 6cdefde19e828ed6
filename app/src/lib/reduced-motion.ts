import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const useMotion = create(() => ({ isReduced: false }));

const follow = (isReduced: boolean): void => useMotion.setState({ isReduced });
void AccessibilityInfo.isReduceMotionEnabled().then(follow);
AccessibilityInfo.addEventListener('reduceMotionChanged', follow);

/** The person has asked their device for less movement. */
export function useReducedMotion(): boolean {
  return useMotion((state) => state.isReduced);
}
