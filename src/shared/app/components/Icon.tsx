import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useI18n } from '../i18n/i18n';
import { useTheme } from '../theme/theme';
import type { Tone } from './AppText';

export type IconName = IoniconsIconName;

const POINTS_ALONG_THE_TEXT = /^(chevron|arrow)-(back|forward|undo)/;

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 22, tone = 'ink' }: { name: IconName; size?: number; tone?: Tone }): ReactElement {
  const { colors } = useTheme();
  const mirrored = useI18n().direction === 'rtl' && POINTS_ALONG_THE_TEXT.test(name);
  return <Ionicons aria-hidden name={name} size={size} color={colors[tone]} style={mirrored && styles.mirrored} />;
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
