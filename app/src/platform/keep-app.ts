/** A browser keeps the app's files here, to open with no connection. A phone has them installed. */
export const keepApp = async (): Promise<void> => undefined;
