import type { AxiosInstance } from 'axios';
import { RequestError } from '../../../../shared/app/http/httpClient';
import type { I18n } from '../../../../shared/app/i18n/i18n';
import { welcomeMessages as messages } from '../../../../shared/app/i18n/messages/welcome';
import type { Lang } from '../../../../shared/model/languages';
import { RESEND_AFTER_SECONDS, signInReplySchema, type SignInReply } from '../../model/signIn';

export interface SentCode {
  email: string;
  resendAtMs: number;
}

export async function requestCode(http: AxiosInstance, email: string, lang: Lang): Promise<SentCode> {
  const sent = (waitSeconds: number): SentCode => ({ email, resendAtMs: Date.now() + waitSeconds * 1000 });
  try {
    await http.post('/auth/code', { email, lang });
    return sent(RESEND_AFTER_SECONDS);
  } catch (error) {
    // A code went out moments ago, as before a reload, and it still works.
    const waitSeconds = error instanceof RequestError && error.status === 429 ? error.retryAfterSeconds : undefined;
    if (waitSeconds !== undefined && waitSeconds <= RESEND_AFTER_SECONDS) return sent(waitSeconds);
    throw error;
  }
}

export async function verifyCode(http: AxiosInstance, email: string, code: string): Promise<SignInReply> {
  const { data } = await http.post('/auth/verify', { email, code });
  return signInReplySchema.parse(data);
}

export function explainFailure(error: unknown, t: I18n['t']): string {
  if (!(error instanceof RequestError)) return t(messages.signInFailed);
  if (error.code === 'mail_failed') return t(messages.mailFailed);
  if (error.offline) return t(messages.connect);
  if (error.status === 401) return t(messages.codeIncorrect);
  if (error.status !== 429) return t(messages.signInFailed);
  return t(messages.tooManyTries, { minutes: Math.ceil((error.retryAfterSeconds ?? 1) / 60) });
}
