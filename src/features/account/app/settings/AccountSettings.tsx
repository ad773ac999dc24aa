import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../shared/app/components/AppText';
import { Button } from '../../../../shared/app/components/Button';
import { Dialog } from '../../../../shared/app/components/Dialog';
import { FieldError } from '../../../../shared/app/components/FieldError';
import { Section } from '../../../../shared/app/components/Section';
import { RequestError } from '../../../../shared/app/http/httpClient';
import { useI18n } from '../../../../shared/app/i18n/i18n';
import { commonMessages } from '../../../../shared/app/i18n/messages/common';
import { settingsMessages as messages } from '../../../../shared/app/i18n/messages/settings';
import { SPACE } from '../../../../shared/app/theme/tokens';
import { useAttempt } from '../useAttempt';

export interface AccountProps {
  email: string;
  syncStatus: ReactNode;
  /** Resolves with the number of changes that kept it from signing out. */
  signOut(options: { discardChanges: boolean }): Promise<{ waiting: number }>;
  deleteAccount(): Promise<void>;
}

export function AccountSettings({ email, syncStatus, signOut, deleteAccount }: AccountProps): ReactElement {
  const { t } = useI18n();
  const [deleting, setDeleting] = useState(false);
  return (
    <Section title={t(messages.account)}>
      <View style={styles.identity}>
        <AppText variant="label" lang="en" style={styles.email}>
          {email}
        </AppText>
        {syncStatus}
      </View>
      <View style={styles.actions}>
        <SignOut signOut={signOut} />
        <Button kind="danger" label={t(messages.deleteAccount)} onPress={() => setDeleting(true)} />
      </View>
      {deleting && <DeletionDialog deleteAccount={deleteAccount} onClose={() => setDeleting(false)} />}
    </Section>
  );
}

function SignOut({ signOut }: Pick<AccountProps, 'signOut'>): ReactElement {
  const { t } = useI18n();
  const [waiting, setWaiting] = useState(0);
  const { busy, problem, attempt } = useAttempt(() => t(messages.failed));
  const stay = (): void => setWaiting(0);
  const leave = (discardChanges: boolean): Promise<void> =>
    attempt(async () => {
      stay();
      setWaiting((await signOut({ discardChanges })).waiting);
    });
  return (
    <>
      <Button kind="secondary" label={t(messages.signOut)} busy={busy} onPress={() => leave(false)} />
      {problem && <FieldError text={problem} />}
      {waiting > 0 && (
        <Dialog
          title={t(messages.unsyncedTitle, { count: waiting })}
          body={t(messages.unsyncedBody)}
          onClose={stay}
          actions={
            <>
              <Button label={t(messages.staySignedIn)} onPress={stay} />
              <Button kind="danger" label={t(messages.signOutAnyway)} onPress={() => leave(true)} />
            </>
          }
        />
      )}
    </>
  );
}

function DeletionDialog(props: Pick<AccountProps, 'deleteAccount'> & { onClose: () => void }): ReactElement {
  const { t } = useI18n();
  const { busy, problem, attempt } = useAttempt((error) =>
    t(error instanceof RequestError && error.offline ? messages.deleteOffline : messages.failed),
  );
  return (
    <Dialog
      title={t(messages.deleteTitle)}
      body={t(messages.deleteBody)}
      onClose={() => busy || props.onClose()}
      actions={
        <>
          {problem && <FieldError text={problem} />}
          <Button label={t(commonMessages.cancel)} disabled={busy} onPress={props.onClose} />
          <Button
            kind="danger"
            label={t(messages.deleteConfirm)}
            busy={busy}
            onPress={() => attempt(props.deleteAccount)}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  identity: { gap: SPACE.xs, paddingVertical: SPACE.lg },
  email: { alignSelf: 'flex-start', maxWidth: '100%' },
  actions: { gap: SPACE.md },
});
