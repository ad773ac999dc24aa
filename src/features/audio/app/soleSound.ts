let silenceCurrent: (() => void) | undefined;

/** One thing sounds at a time: this silences whatever does now, and `silence` is called when the next one starts. */
export function becomeSoleSound(silence: () => void): void {
  const earlier = silenceCurrent;
  silenceCurrent = silence;
  if (earlier !== silence) earlier?.();
}
