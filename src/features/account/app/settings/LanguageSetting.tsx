import { useState, type ReactElement } from 'react';
import { Button } from '../../../../shared/app/components/Button';
import { Dialog } from '../../../../shared/app/components/Dialog';
import { FieldError } from '../../../../shared/app/components/FieldError';
import { useI18n } from '../../../../shared/app/i18n/i18n';
import { commonMessages } from '../../../../shared/app/i18n/messages/common';
import { languageNames } from '../../../../shared/app/i18n/messages/languages';
import { onboardingMessages } from '../../../../shared/app/i18n/messages/onboarding';
import { settingsMessages as messages } from '../../../../shared/app/i18n/messages/settings';
import type { Lang } from '../../../../shared/model/languages';
import { languagesClash, type ProfileChange } from '../../model/profile';
import { LanguageChoices } from '../LanguageChoices';
import { useChangeProfile, useProfile } from '../profileState';
import { SettingLink } from './SettingRow';

const HELP = { studyLang: messages.studyLangHelp, nativeLang: onboardingMessages.nativeHelp };

export function LanguageSetting({ field }: { field: keyof typeof HELP }): ReactElement {
  const { t } = useI18n();
  const profile = useProfile();
  const changeProfile = useChangeProfile();
  const [chosen, setChosen] = useState<Lang | null>(null);
  const clashes = (lang: Lang): boolean => languagesClash({ ...profile, [field]: lang });

  const close = (): void => setChosen(null);
  const apply = (change: ProfileChange): void => {
    close();
    void changeProfile(change);
  };
  const swap = (): void => apply({ studyLang: profile.nativeLang, nativeLang: profile.studyLang });

  return (
    <>
      <SettingLink
        label={t(messages[field])}
        value={t(languageNames[profile[field]])}
        onPress={() => setChosen(profile[field])}
      />
      {chosen && (
        <Dialog
          title={t(messages[field])}
          body={t(HELP[field])}
          onClose={close}
          actions={
            <>
              {clashes(chosen) && <FieldError text={t(onboardingMessages.languagesClash)} />}
              {clashes(chosen) && <Button icon="swap-horizontal" label={t(messages.swapLanguages)} onPress={swap} />}
              <Button kind="secondary" label={t(commonMessages.cancel)} onPress={close} />
            </>
          }
        >
          <LanguageChoices
            label={t(messages[field])}
            value={chosen}
            onChange={(lang) => (clashes(lang) ? setChosen(lang) : apply({ [field]: lang }))}
          />
        </Dialog>
      )}
    </>
  );
}
