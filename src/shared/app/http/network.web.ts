export function watchNetwork(listener: (connected: boolean) => void): () => void {
  const watching = new AbortController();
  window.addEventListener('online', () => listener(true), { signal: watching.signal });
  window.addEventListener('offline', () => listener(false), { signal: watching.signal });
  return () => watching.abort();
}
