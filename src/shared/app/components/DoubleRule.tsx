import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme/theme';

/** The thick and thin line that closes a masthead. */
export function DoubleRule(): ReactElement {
  return <View style={useStyles().rule} />;
}

const useStyles = themedStyles((colors) => ({
  rule: { height: 6, alignSelf: 'stretch', borderTopWidth: 3, borderBottomWidth: 1, borderColor: colors.ink },
}));
