import ipaddr from 'ipaddr.js';
import { codeMail } from '../../features/account/server/codeMail';
import type { DeliverCode } from '../../features/account/server/signInRoutes';
import { OperatorError } from '../../shared/server/errors';
import { smtpMailer } from '../../shared/server/mail';
import type { Settings } from './settings';

const isLoopback = (host: string): boolean =>
  host === 'localhost' || (ipaddr.isValid(host) && ipaddr.process(host).range() === 'loopback');

export async function codeDelivery({ smtpUrl, mailFrom, host, trustProxy }: Settings): Promise<DeliverCode> {
  if (!smtpUrl && (trustProxy || !isLoopback(host))) {
    throw new OperatorError(
      `SMTP_URL is required with ${trustProxy ? 'TRUST_PROXY' : `HOST=${host}`}, as others can reach this server. ` +
        'Set SMTP_URL=console to print sign-in codes here instead.',
    );
  }
  if (!smtpUrl || smtpUrl === 'console')
    return async (email, code) => console.log(`Sign-in code for ${email}: ${code}`);
  const send = await smtpMailer(smtpUrl, mailFrom ?? `NewsVocab <no-reply@${new URL(smtpUrl).hostname}>`);
  return (email, code, lang) => send(codeMail(email, code, lang));
}
