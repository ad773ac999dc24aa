import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/app/components/AppText';
import { Choice } from '../../../shared/app/components/Choice';
import { useI18n } from '../../../shared/app/i18n/i18n';
import { levelNames } from '../../../shared/app/i18n/messages/levels';
import { onboardingMessages } from '../../../shared/app/i18n/messages/onboarding';
import { SPACE } from '../../../shared/app/theme/tokens';
import { CEFR_RANGE, LEVELS, type Level } from '../../../shared/model/levels';

interface LevelChoicesProps {
  label: string;
  value: Level;
  onChange: (level: Level) => void;
}

export function LevelChoices({ label, value, onChange }: LevelChoicesProps): ReactElement {
  const { t } = useI18n();
  return (
    <View role="radiogroup" aria-label={label} style={styles.list}>
      {LEVELS.map((level) => (
        <Choice key={level} chosen={level === value} onChoose={() => onChange(level)} style={styles.row}>
          <View style={styles.name}>
            <AppText variant="title" sizePt={21} tone={level}>
              {t(levelNames[level])}
            </AppText>
            <AppText variant="kicker" tone="muted" lang="en">
              {CEFR_RANGE[level]}
            </AppText>
          </View>
          <AppText sizePt={15} tone="muted">
            {t(onboardingMessages[level])}
          </AppText>
        </Choice>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.sm },
  row: { paddingStart: SPACE.lg, paddingVertical: SPACE.lg },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
});
