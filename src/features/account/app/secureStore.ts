import { ACCESSIBLE, getGenericPassword, setGenericPassword } from 'react-native-keychain';

const service = 'newsvocab';

export async function readSecurely(): Promise<string | null> {
  const kept = await getGenericPassword({ service });
  return kept ? kept.password : null;
}

export async function writeSecurely(text: string): Promise<void> {
  await setGenericPassword(service, text, { service, accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY });
}
