/** A phone has no page to close or reload. */
export const useWarnBeforeUnload = (_unsaved: boolean): void => undefined;
