export function onNetworkChange(listener: () => void): () => void {
  const listening = new AbortController();
  window.addEventListener("online", listener, listening);
  window.addEventListener("offline", listener, listening);
  return () => listening.abort();
}
