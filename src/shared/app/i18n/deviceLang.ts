import { getLocales } from 'expo-localization';
import { isLang, type Lang } from '../../model/languages';

/** The first of the device's languages that we have. */
export const deviceLang = (): Lang =>
  getLocales()
    .map(({ languageCode }) => languageCode)
    .find(isLang) ?? 'en';
