import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, type ReactElement, type ReactNode } from 'react';
import { Modal } from 'react-native';

import { useReducedMotion } from '@/lib/reduced-motion';

import { Unpinned } from './Pinned';

interface Props {
  label: string;
  /** Escape, Android's Back, or the screen beneath going away, as by a browser's Back. */
  onClose: () => void;
  children: ReactNode;
}

/** Lies over the whole app, and holds the keyboard's focus while it is mounted. */
export function Overlay({ label, onClose, children }: Props): ReactElement {
  const navigation = use(NavigationContext);
  useEffect(() => navigation?.addListener('blur', onClose), [navigation, onClose]);
  return (
    <Modal
      transparent
      animationType={useReducedMotion() ? 'none' : 'fade'}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <Unpinned>{children}</Unpinned>
    </Modal>
  );
}
