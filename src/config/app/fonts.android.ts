import { NotoSerifJP_400Regular } from '@expo-google-fonts/noto-serif-jp/400Regular';
import { loadAsync } from 'expo-font';
import { BUNDLED_JAPANESE_FONT } from '../../shared/app/theme/script';

/** Android draws kanji in Chinese shapes unless the phone is set to Japanese. Without the font they are still legible. */
export const loadFonts = (): Promise<void> =>
  loadAsync({ [BUNDLED_JAPANESE_FONT]: NotoSerifJP_400Regular }).catch(() => undefined);
