import type { RefObject } from 'react';
import type { View } from 'react-native';

/** Only for browsers. */
export const useKeyboardScrolling = (_content: RefObject<View | null>): void => undefined;
