import { useState } from 'react';
import { useToast } from '../../../shared/app/components/Toast';
import { useI18n } from '../../../shared/app/i18n/i18n';
import { commonMessages } from '../../../shared/app/i18n/messages/common';
import { useServices } from '../../../shared/app/store/services';
import type { Card } from '../../deck/model/card';
import { turnOf, withoutTurns, type Queue } from '../model/queue';
import type { Rating } from '../model/reviewLog';
import { rateCard, undoRating, type Review } from './reviewWrites';

export interface ReviewSession {
  queue: Queue;
  card: Card | undefined;
  flipped: boolean;
  flip(): void;
  /** Does nothing until the card is flipped. */
  rate(rating: Rating): void;
  undo: (() => void) | undefined;
}

interface SessionState {
  /** Rated here, though the stored queue may not show it yet. */
  ratedTurns: string[];
  /** Stays in front, even when another card becomes due before it. */
  shownTurn?: string;
  flippedTurn?: string;
  last?: { turn: string; written: Promise<Review> };
}

/** Works through the stored queue. The next card appears at once; the rating is written behind it. */
export function useReviewSession(stored: Queue): ReviewSession {
  const { db } = useServices();
  const { t } = useI18n();
  const toast = useToast();
  const [state, setState] = useState<SessionState>({ ratedTurns: [] });
  const queue = withoutTurns(stored, state.ratedTurns);
  const card = queue.cards.find((queued) => turnOf(queued) === state.shownTurn) ?? queue.cards[0];
  const turn = card && turnOf(card);
  const flipped = turn !== undefined && turn === state.flippedTurn;

  const reportFailure = (): void => toast({ text: t(commonMessages.saveFailed) });
  const bringBack = (back: string): void =>
    setState(({ ratedTurns }) => ({ ratedTurns: ratedTurns.filter((rated) => rated !== back), shownTurn: back }));

  function rate(rating: Rating): void {
    if (!card || !flipped) return;
    const written = rateCard(db, card.id, rating);
    const waitingTurns = queue.cards.map(turnOf);
    setState({
      ratedTurns: [turn, ...stored.cards.map(turnOf).filter((queued) => !waitingTurns.includes(queued))],
      shownTurn: waitingTurns.find((queued) => queued !== turn),
      last: { turn, written },
    });
    written.catch(() => {
      bringBack(turn);
      reportFailure();
    });
  }

  const { last } = state;
  const undo =
    last &&
    ((): void => {
      bringBack(last.turn);
      last.written.then(({ log }) => undoRating(db, log)).catch(reportFailure);
    });

  return { queue, card, flipped, flip: () => setState({ ...state, shownTurn: turn, flippedTurn: turn }), rate, undo };
}
