import { clientsClaim } from 'workbox-core';
import { matchPrecache, precache, addRoute } from 'workbox-precaching';
import { registerRoute } from 'workbox-routing';

declare const RELEASE_FILES: { url: string; revision: string | null }[];
declare const self: { skipWaiting(): Promise<void> };

const PAGE_TIMEOUT_MS = 3000;

// The network comes first for the page, so that any reload picks up a new release.
registerRoute(
  ({ request }) => request.mode === 'navigate',
  async ({ request }) => {
    const reply = await fetch(request, { signal: AbortSignal.timeout(PAGE_TIMEOUT_MS) }).catch(() => undefined);
    if (reply && reply.status < 500) return reply;
    return (await matchPrecache('/index.html')) ?? Response.error();
  },
);
precache(RELEASE_FILES);
addRoute();

void self.skipWaiting();
clientsClaim();
