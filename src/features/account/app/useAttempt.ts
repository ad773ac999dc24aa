import { useRef, useState } from 'react';

interface Attempt {
  busy: boolean;
  problem: string | null;
  setProblem(problem: string | null): void;
  /** Ignored while another is under way. */
  attempt(work: () => Promise<void>): Promise<void>;
}

/** One request at a time, with its failure put into words. */
export function useAttempt(explain: (error: unknown) => string): Attempt {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);

  async function attempt(work: () => Promise<void>): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setProblem(null);
    await work().catch((error: unknown) => setProblem(explain(error)));
    running.current = false;
    setBusy(false);
  }

  return { busy, problem, setProblem, attempt };
}
