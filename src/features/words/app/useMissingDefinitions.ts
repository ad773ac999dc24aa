import { useEffect } from 'react';
import { useOnline } from '../../../shared/app/http/connectivity';
import { RequestError } from '../../../shared/app/http/httpClient';
import { useServices, type Services } from '../../../shared/app/store/services';
import type { Lang } from '../../../shared/model/languages';
import { MINUTE_MS } from '../../../shared/model/time';
import { useProfile } from '../../account/app/profileState';
import { loadCardsLackingDefinition } from '../../deck/app/cardTable';
import { fillDefinition } from '../../deck/app/cardWrites';
import { senseForCard } from '../model/savedWord';
import { lookUp } from './lookUp';

/** Long enough to stay out of the way of the tap that changed a card. */
const SETTLE_MS = 1000;
const FIRST_RETRY_MS = 15_000;
const LAST_RETRY_MS = 15 * MINUTE_MS;

interface Filler {
  services: Services;
  nativeLang: Lang;
  /** Cards that the server will never define, such as those of a withdrawn story. */
  hopeless: Set<string>;
  stopped: boolean;
}

/** Tells whether every card that can have a definition now has one. */
async function fillMissing(filler: Filler): Promise<boolean> {
  const { services, nativeLang, hopeless } = filler;
  let complete = true;
  for (const card of await loadCardsLackingDefinition(services.db)) {
    const { id, sourceVersionId: versionId, paragraphIndex: paragraph, tokenIndex: token } = card;
    if (filler.stopped) break;
    if (versionId === null || paragraph === null || token === null || hopeless.has(id)) continue;
    try {
      const sense = await lookUp(services, { versionId, nativeLang, paragraph, token });
      if (!filler.stopped) await fillDefinition(services.db, id, senseForCard(sense));
    } catch (error) {
      const status = error instanceof RequestError ? error.status : undefined;
      if (status === undefined || status === 429) return false;
      if (status < 500) hopeless.add(id);
      else complete = false;
    }
  }
  return complete;
}

function keepFilling(services: Services, nativeLang: Lang): () => void {
  const filler: Filler = { services, nativeLang, hopeless: new Set(), stopped: false };
  let timer: ReturnType<typeof setTimeout> | undefined;
  let rounds = Promise.resolve();
  let retryMs = FIRST_RETRY_MS;

  function schedule(delayMs: number): void {
    if (timer !== undefined || filler.stopped) return;
    timer = setTimeout(() => void (rounds = rounds.then(fillRound)), delayMs);
  }
  async function fillRound(): Promise<void> {
    timer = undefined;
    if (await fillMissing(filler).catch(() => false)) {
      retryMs = FIRST_RETRY_MS;
      return;
    }
    // A change during the round does not cut the wait short.
    clearTimeout(timer);
    timer = undefined;
    schedule(retryMs);
    retryMs = Math.min(retryMs * 2, LAST_RETRY_MS);
  }

  schedule(SETTLE_MS);
  const stopListening = services.db.onChange((topics) => topics.includes('cards') && schedule(SETTLE_MS));
  return () => {
    filler.stopped = true;
    clearTimeout(timer);
    stopListening();
  };
}

/** Gives the cards that were saved without a definition one, whenever the server can be reached. */
export function useMissingDefinitions(): void {
  const services = useServices();
  const { nativeLang } = useProfile();
  const online = useOnline();
  useEffect(() => (online ? keepFilling(services, nativeLang) : undefined), [services, nativeLang, online]);
}
