import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { themedStyles, useTheme } from '../../../shared/app/theme/theme';
import { SPACE } from '../../../shared/app/theme/tokens';
import { engravingOf, PLATE } from '../model/engravings';
import type { Story } from '../model/story';

export const StoryPicture = memo(function StoryPicture({ id, category }: Pick<Story, 'id' | 'category'>): ReactElement {
  const { colors } = useTheme();
  const ink = colors.scheme === 'dark' ? colors.accent : colors.onAccent;
  const {
    fine,
    bold,
    spot: [cx, cy],
  } = engravingOf(category, id);
  return (
    <View aria-hidden style={useStyles().plate}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${PLATE.width} ${PLATE.height}`}>
        <Path d={fine} fill="none" stroke={ink} strokeOpacity={0.4} strokeWidth={0.6} />
        <Path d={bold} fill="none" stroke={ink} strokeWidth={1.8} strokeLinecap="round" strokeLinejoin="round" />
        <Circle cx={cx} cy={cy} r={11} fill={ink} fillOpacity={0.25} />
        <Circle cx={cx} cy={cy} r={4.5} fill={ink} />
      </Svg>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  plate: {
    aspectRatio: PLATE.width / PLATE.height,
    marginBottom: SPACE.xs,
    overflow: 'hidden',
    backgroundColor: colors.scheme === 'dark' ? colors.accentWash : colors.accent,
  },
}));
