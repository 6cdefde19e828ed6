import type * as phone from './arrow-keys';
import { isTextField } from './text-field.web';

export const onArrowKey: typeof phone.onArrowKey = (listener) => {
  const handle = ({ key, target, altKey, metaKey, ctrlKey }: KeyboardEvent): void => {
    const isTyping = isTextField(target);
    if (isTyping || altKey || metaKey || ctrlKey || document.querySelector('[aria-modal]')) return;
    if (key === 'ArrowLeft') listener(-1);
    if (key === 'ArrowRight') listener(1);
  };
  document.addEventListener('keydown', handle);
  return () => document.removeEventListener('keydown', handle);
};
