import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme/theme';

/** A thin bar, filled to `share` (0 to 1). Decoration only: the figure stands beside it. */
export function Meter({ share }: { share: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.track}>{share > 0 && <View style={[styles.filled, { width: `${share * 100}%` }]} />}</View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 4, flexDirection: 'row', borderRadius: 2, backgroundColor: colors.sunken },
  filled: { minWidth: 4, borderRadius: 2, backgroundColor: colors.accent },
}));
