import { useRef, useState } from 'react';
import { useI18n } from '../../../../shared/app/i18n/i18n';
import { explainFailure } from './signInRequests';

interface Attempt {
  busy: boolean;
  problem: string | null;
  setProblem(problem: string | null): void;
  /** Ignored while another is under way. */
  attempt(work: () => Promise<void>): Promise<void>;
}

/** One sign-in request at a time, with its failure put into words. */
export function useAttempt(): Attempt {
  const { t } = useI18n();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);

  async function attempt(work: () => Promise<void>): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setProblem(null);
    await work().catch((error: unknown) => setProblem(explainFailure(error, t)));
    running.current = false;
    setBusy(false);
  }

  return { busy, problem, setProblem, attempt };
}
