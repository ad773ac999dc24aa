import dayjs from 'dayjs';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../shared/app/components/AppText';
import { Button } from '../../../../shared/app/components/Button';
import { TextField } from '../../../../shared/app/components/TextField';
import { useBackButton } from '../../../../shared/app/components/useBackButton';
import { useI18n } from '../../../../shared/app/i18n/i18n';
import { welcomeMessages as messages } from '../../../../shared/app/i18n/messages/welcome';
import { SPACE } from '../../../../shared/app/theme/tokens';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '../../model/signIn';
import { digitsOf } from '../../model/typedText';
import { useAttempt } from '../useAttempt';
import { explainFailure, type SentCode } from './signInRequests';

interface CodeFormProps {
  sent: SentCode;
  signIn: (code: string) => Promise<void>;
  sendAgain: () => Promise<void>;
  onChangeEmail: () => void;
}

export function CodeForm({ sent, signIn, sendAgain, onChangeEmail }: CodeFormProps): ReactElement {
  const { t } = useI18n();
  const [code, setCode] = useState('');
  const [resent, setResent] = useState(false);
  const { busy, problem, setProblem, attempt } = useAttempt((error) => explainFailure(error, t));
  const hint = t(messages.codeHint, { digits: CODE_LENGTH, minutes: CODE_LIFETIME_MINUTES });
  useBackButton(onChangeEmail);

  // A code of the wrong length is not sent: it would use up one of the few tries.
  const submit = (): void => {
    if (code.length === CODE_LENGTH) void attempt(() => signIn(code));
    else setProblem(code === '' ? hint : t(messages.codeIncorrect));
  };
  const resend = (): Promise<void> =>
    attempt(async () => {
      await sendAgain();
      setCode('');
      setResent(true);
    });

  return (
    <View style={styles.form}>
      <View style={styles.heading}>
        <AppText heading={2} variant="headline" centred>
          {t(messages.checkMail)}
        </AppText>
        <AppText tone="muted" centred aria-live="polite">
          {t(resent ? messages.sentAgain : messages.codeSentTo)}
        </AppText>
        <AppText variant="label" lang="en" centred>
          {sent.email}
        </AppText>
      </View>
      <TextField
        label={t(messages.code)}
        hint={hint}
        error={problem}
        lang="en"
        value={code}
        onChangeText={(typed) => {
          setCode(digitsOf(typed).slice(0, CODE_LENGTH));
          setProblem(null);
        }}
        onSubmitEditing={submit}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="go"
        style={styles.code}
      />
      <Button label={t(messages.signIn)} busy={busy} onPress={submit} />
      <View>
        <ResendButton key={sent.resendAtMs} resendAtMs={sent.resendAtMs} onPress={resend} />
        <Button kind="plain" label={t(messages.changeEmail)} onPress={onChangeEmail} />
      </View>
    </View>
  );
}

function ResendButton({ resendAtMs, onPress }: { resendAtMs: number; onPress: () => void }): ReactElement {
  const { t } = useI18n();
  const [nowMs, setNowMs] = useState(Date.now);
  const seconds = Math.ceil((resendAtMs - nowMs) / 1000);
  const waiting = seconds > 0;
  useEffect(() => {
    if (!waiting) return;
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [waiting]);

  const time = dayjs().startOf('day').add(seconds, 'second').format('m:ss');
  const label = waiting ? t(messages.sendAgainIn, { time }) : t(messages.sendAgain);
  return <Button kind="plain" label={label} disabled={waiting} onPress={onPress} />;
}

const styles = StyleSheet.create({
  form: { gap: SPACE.md },
  heading: { gap: SPACE.xs, marginBottom: SPACE.md },
  code: { fontSize: 28, fontWeight: '600', letterSpacing: 6, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
