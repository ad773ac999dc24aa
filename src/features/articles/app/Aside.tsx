import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { directionStyle, languageProps } from '../../../shared/app/theme/script';
import { themedStyles } from '../../../shared/app/theme/theme';
import { SPACE } from '../../../shared/app/theme/tokens';
import type { Lang } from '../../../shared/model/languages';

interface AsideProps {
  lang: Lang;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A translation or an example, behind a rule on the side where its language starts. */
export function Aside({ lang, style, children }: AsideProps): ReactElement {
  return (
    <View {...languageProps(lang)} style={[useStyles().aside, directionStyle(lang), style]}>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  aside: { paddingStart: SPACE.md, borderStartWidth: 2, borderStartColor: colors.rule },
}));
