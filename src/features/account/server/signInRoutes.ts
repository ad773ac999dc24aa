import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { z } from 'zod';
import { langSchema, type Lang } from '../../../shared/model/languages';
import type { Db } from '../../../shared/server/database/schema';
import { HttpError, messageOf } from '../../../shared/server/errors';
import {
  forgetEndedAllowances,
  refundAllowance,
  spendAllowance,
  type Allowance,
} from '../../../shared/server/rateLimit';
import type { Routes } from '../../../shared/server/routes';
import { codeSchema, emailSchema, RESEND_AFTER_SECONDS, signInReplySchema } from '../model/signIn';
import { forgetExpiredCodes, issueCode, keyedHash, redeemCode } from './codes';
import { loadProfile } from './profiles';
import { startSession } from './sessions';
import { findOrCreateUser } from './users';

export type DeliverCode = (email: string, code: string, lang: Lang) => Promise<void>;

interface SignInNeeds {
  db: Db;
  secret: string;
  deliverCode: DeliverCode;
}

/** One IPv6 client holds a whole /64, so that is what counts. */
function networkOf({ ip }: FastifyRequest): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address.toByteArray().slice(0, 8).join('.');
}

export function signInRoutes({ db, secret, deliverCode }: SignInNeeds): Routes {
  const fromNetwork = (request: FastifyRequest): Allowance => ({
    key: `sign-in-network:${keyedHash(secret, networkOf(request))}`,
    limit: 120,
    windowSeconds: 600,
    what: 'sign-in requests from this network',
  });
  const sends = (email: string): Allowance => ({
    key: `sign-in-sends:${keyedHash(secret, email)}`,
    limit: 1,
    windowSeconds: RESEND_AFTER_SECONDS,
    what: 'codes for this address',
  });
  const failures = (email: string): Allowance => ({
    key: `sign-in-failures:${keyedHash(secret, email)}`,
    limit: 10,
    windowSeconds: 3600,
    what: 'incorrect codes for this address',
  });

  return async (server) => {
    server.post(
      '/auth/code',
      {
        config: { public: true },
        schema: {
          summary: 'Send a one-time code, in `lang`, to an address',
          body: z.object({ email: emailSchema, lang: langSchema.default('en') }),
          response: { 200: z.object({ sent: z.literal(true) }) },
        },
      },
      async (request) => {
        const { email, lang } = request.body;
        const nowMs = Date.now();
        await spendAllowance(db, fromNetwork(request));
        await spendAllowance(db, sends(email));
        await forgetExpiredCodes(db, nowMs);
        await forgetEndedAllowances(db, nowMs);
        const code = await issueCode(db, secret, email, nowMs);
        try {
          await deliverCode(email, code, lang);
        } catch (error) {
          console.error(`Cannot send mail through SMTP_URL: ${messageOf(error).replaceAll(code, '…')}`);
          await refundAllowance(db, sends(email));
          throw new HttpError(503, 'mail_failed', 'The code could not be sent. Check the address, or try again later.');
        }
        return { sent: true as const };
      },
    );

    server.post(
      '/auth/verify',
      {
        config: { public: true },
        schema: {
          summary: 'Exchange the code for a session token',
          body: z.object({ email: emailSchema, code: codeSchema }),
          response: { 200: signInReplySchema },
        },
      },
      async (request) => {
        const { email, code } = request.body;
        const nowMs = Date.now();
        await spendAllowance(db, fromNetwork(request));
        // Counted before the code is tried, so that guesses sent all at once cannot outrun the limit.
        await spendAllowance(db, failures(email));
        const signedIn = await db.transaction().execute(async (transaction) => {
          if (!(await redeemCode(transaction, secret, email, code, nowMs))) return null;
          await refundAllowance(transaction, failures(email));
          const user = await findOrCreateUser(transaction, email, nowMs);
          const token = await startSession(transaction, user.id);
          return { token, user, profile: await loadProfile(transaction, user.id) };
        });
        if (!signedIn) throw new HttpError(401, 'code_incorrect', 'Code incorrect');
        return signedIn;
      },
    );
  };
}
