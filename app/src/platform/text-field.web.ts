export const isTextField = (target: EventTarget | null): boolean =>
  target instanceof Element && target.matches('input, textarea');
