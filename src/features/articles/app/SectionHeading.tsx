import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../shared/app/components/AppText';
import { themedStyles } from '../../../shared/app/theme/theme';
import { SPACE } from '../../../shared/app/theme/tokens';

export function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <View style={useStyles().heading}>
      <AppText heading={2} variant="kicker">
        {title}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  heading: {
    marginHorizontal: SPACE.page,
    paddingTop: SPACE.xl,
    paddingBottom: SPACE.sm,
    borderBottomWidth: 2,
    borderBottomColor: colors.ink,
  },
}));
