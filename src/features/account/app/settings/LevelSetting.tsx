import { useState, type ReactElement } from 'react';
import { Button } from '../../../../shared/app/components/Button';
import { Dialog } from '../../../../shared/app/components/Dialog';
import { useI18n } from '../../../../shared/app/i18n/i18n';
import { commonMessages } from '../../../../shared/app/i18n/messages/common';
import { levelNames } from '../../../../shared/app/i18n/messages/levels';
import { onboardingMessages } from '../../../../shared/app/i18n/messages/onboarding';
import { settingsMessages } from '../../../../shared/app/i18n/messages/settings';
import type { Level } from '../../../../shared/model/levels';
import { LevelChoices } from '../LevelChoices';
import { useChangeProfile, useProfile } from '../profileState';
import { SettingLink } from './SettingRow';

export function LevelSetting(): ReactElement {
  const { t } = useI18n();
  const { defaultLevel } = useProfile();
  const changeProfile = useChangeProfile();
  const [open, setOpen] = useState(false);
  const label = t(settingsMessages.defaultLevel);

  const close = (): void => setOpen(false);
  const choose = (level: Level): void => {
    close();
    void changeProfile({ defaultLevel: level });
  };

  return (
    <>
      <SettingLink label={label} value={t(levelNames[defaultLevel])} onPress={() => setOpen(true)} />
      {open && (
        <Dialog
          title={label}
          body={t(onboardingMessages.levelHelp)}
          onClose={close}
          actions={<Button kind="secondary" label={t(commonMessages.cancel)} onPress={close} />}
        >
          <LevelChoices label={label} value={defaultLevel} onChange={choose} />
        </Dialog>
      )}
    </>
  );
}
