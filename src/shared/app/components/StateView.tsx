import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme/theme';
import { SPACE } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface StateViewProps {
  icon: IconName;
  title: string;
  body?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

/** An empty, finished, offline or failed state. */
export function StateView({ icon, title, body, children }: StateViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.emblem}>
        <Icon name={icon} size={30} tone="accent" />
      </View>
      <AppText heading={2} variant="title" sizePt={22} centred style={styles.text}>
        {title}
      </AppText>
      {body ? (
        <AppText tone="muted" centred style={styles.text}>
          {body}
        </AppText>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.sm, padding: SPACE.xl },
  emblem: {
    width: 64,
    height: 64,
    borderRadius: 32,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACE.sm,
    backgroundColor: colors.accentWash,
  },
  text: { maxWidth: 340 },
  actions: { minWidth: 200, marginTop: SPACE.md, gap: SPACE.sm },
}));
