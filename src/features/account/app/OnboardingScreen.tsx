import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../shared/app/components/AppText';
import { Button } from '../../../shared/app/components/Button';
import { FieldError } from '../../../shared/app/components/FieldError';
import { Page } from '../../../shared/app/components/Page';
import { Screen } from '../../../shared/app/components/Screen';
import { useBackButton } from '../../../shared/app/components/useBackButton';
import { I18nProvider, useI18n } from '../../../shared/app/i18n/i18n';
import type { Message } from '../../../shared/app/i18n/message';
import { commonMessages } from '../../../shared/app/i18n/messages/common';
import { onboardingMessages as messages } from '../../../shared/app/i18n/messages/onboarding';
import { useServices } from '../../../shared/app/store/services';
import { directionStyle, languageProps } from '../../../shared/app/theme/script';
import { themedStyles } from '../../../shared/app/theme/theme';
import { SPACE } from '../../../shared/app/theme/tokens';
import type { Lang } from '../../../shared/model/languages';
import { languagesClash, type Profile } from '../model/profile';
import { LanguageChoices } from './LanguageChoices';
import { LevelChoices } from './LevelChoices';
import { changeProfile } from './profileStorage';

type Answers = Pick<Profile, 'studyLang' | 'defaultLevel'> & { nativeLang: Lang };

const STEPS = [
  { field: 'studyLang', question: messages.studyQuestion, help: messages.studyHelp },
  { field: 'nativeLang', question: messages.nativeQuestion, help: messages.nativeHelp },
  { field: 'defaultLevel', question: messages.levelQuestion, help: messages.levelHelp },
] as const;

/** Three questions. The interface takes on the native language as soon as it is chosen. */
export function OnboardingScreen(): ReactElement {
  const styles = useStyles();
  const { lang } = useI18n();
  const [answers, setAnswers] = useState<Answers>({ studyLang: null, nativeLang: lang, defaultLevel: 'beginner' });
  const shownLang = languagesClash(answers) ? lang : answers.nativeLang;
  return (
    <I18nProvider lang={shownLang}>
      <View {...languageProps(shownLang)} style={[styles.fill, directionStyle(shownLang)]}>
        <Questions answers={answers} onAnswer={(answer) => setAnswers({ ...answers, ...answer })} />
      </View>
    </I18nProvider>
  );
}

function Questions(props: { answers: Answers; onAnswer: (answer: Partial<Answers>) => void }): ReactElement {
  const { answers } = props;
  const styles = useStyles();
  const { t } = useI18n();
  const { db } = useServices();
  const [index, setIndex] = useState(0);
  const [problem, setProblem] = useState<Message | null>(null);
  const { field, question, help } = STEPS[index] ?? STEPS[0];
  const isLast = index === STEPS.length - 1;

  const goTo = (next: number): void => {
    setProblem(null);
    setIndex(next);
  };
  const answer = (change: Partial<Answers>): void => {
    setProblem(null);
    props.onAnswer(change);
  };
  const goOn = (): void => {
    const { studyLang } = answers;
    if (!studyLang) setProblem(messages.chooseLanguage);
    else if (field === 'nativeLang' && languagesClash(answers)) setProblem(messages.languagesClash);
    else if (!isLast) goTo(index + 1);
    else changeProfile(db, { ...answers, studyLang }).catch(() => setProblem(commonMessages.saveFailed));
  };
  useBackButton(index > 0 ? () => goTo(index - 1) : null);

  const footer = (
    <>
      {problem && <FieldError text={t(problem)} />}
      <View style={styles.buttons}>
        {index > 0 && <Button kind="secondary" label={t(commonMessages.back)} onPress={() => goTo(index - 1)} />}
        <Button label={t(isLast ? messages.finish : messages.next)} onPress={goOn} style={styles.fill} />
      </View>
    </>
  );

  return (
    <Screen>
      <View style={styles.track}>
        {STEPS.map((step, at) => (
          <View key={step.field} style={[styles.step, at <= index && styles.reached]} />
        ))}
      </View>
      <Page key={field} footer={footer}>
        <View style={styles.heading}>
          <AppText variant="kicker" tone="accent">
            {t(messages.step, { step: index + 1, steps: STEPS.length })}
          </AppText>
          <AppText heading={1} variant="headline">
            {t(question)}
          </AppText>
          <AppText tone="muted">{t(help)}</AppText>
        </View>
        {field === 'defaultLevel' ? (
          <LevelChoices label={t(question)} value={answers[field]} onChange={(level) => answer({ [field]: level })} />
        ) : (
          <LanguageChoices label={t(question)} value={answers[field]} onChange={(lang) => answer({ [field]: lang })} />
        )}
      </Page>
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  track: {
    flexDirection: 'row',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.page,
    paddingTop: SPACE.page,
    paddingBottom: SPACE.xs,
  },
  step: { flex: 1, height: 3, backgroundColor: colors.rule },
  reached: { backgroundColor: colors.accent },
  heading: { gap: SPACE.sm },
  buttons: { flexDirection: 'row', gap: SPACE.sm },
}));
