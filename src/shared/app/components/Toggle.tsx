import type { ReactElement } from 'react';
import { Platform, Switch } from 'react-native';
import { useTheme } from '../theme/theme';

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The platform's switch in the theme's colours. */
export function Toggle({ label, value, onChange }: ToggleProps): ReactElement {
  const { colors } = useTheme();
  const thumb = colors.scheme === 'dark' ? colors.ink : colors.raised;
  return (
    <Switch
      aria-label={label}
      // A phone's switch does not know the ARIA name.
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      trackColor={{ false: colors.outline, true: colors.accent }}
      thumbColor={thumb}
      {...(Platform.OS === 'web' && { activeThumbColor: thumb, style: { height: 28 } })}
    />
  );
}
