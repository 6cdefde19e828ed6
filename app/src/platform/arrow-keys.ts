/** Phones have no arrow keys. Returns the function that stops listening. */
export const onArrowKey: (listener: (step: 1 | -1) => void) => () => void = () => () => undefined;
