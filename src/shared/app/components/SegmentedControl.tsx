import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles, useTheme } from '../theme/theme';
import { SPACE } from '../theme/tokens';
import { AppText, type Tone } from './AppText';
import { Touchable } from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  /** A second line, such as why it is disabled. */
  note?: string;
  tone?: Tone;
  disabled?: boolean;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
  /** For long labels on a narrow screen. */
  compact?: boolean;
}

/** One choice among a few, set like a newspaper's section tabs. */
export function SegmentedControl<Value extends string | number>(props: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={props.label} style={[styles.row, props.style]}>
      {props.segments.map(({ value, label, note, tone = 'accent', disabled }) => {
        const chosen = value === props.value;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => props.onChange(value)}
            style={[styles.segment, props.compact && styles.compact, chosen && { borderBottomColor: colors[tone] }]}
          >
            <AppText
              variant="label"
              sizePt={props.compact ? 12 : 14}
              tone={chosen ? tone : 'muted'}
              centred
              numberOfLines={1}
            >
              {label}
            </AppText>
            {note ? (
              <AppText variant="caption" sizePt={11} tone="muted" centred numberOfLines={1}>
                {note}
              </AppText>
            ) : null}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(() => ({
  row: { flexDirection: 'row' },
  compact: { paddingHorizontal: 2 },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
}));
