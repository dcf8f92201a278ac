// The Navigation API, which TypeScript's DOM types do not have yet.
declare const navigation: EventTarget | undefined;
type NavigateEvent = Event & { userInitiated?: boolean; navigationType?: string };

/**
 * The browser's Back button and closing the tab go around the navigator. Until released, the
 * first calls `onBack` instead, and the second makes the browser ask.
 */
export function holdPage(onBack: () => void): () => void {
  const listeners = new AbortController();
  const options = { signal: listeners.signal };

  function turnBack(event: NavigateEvent): void {
    if (!event.userInitiated || event.navigationType !== 'traverse' || !event.cancelable) return;
    event.preventDefault();
    onBack();
  }

  if (typeof navigation !== 'undefined') navigation.addEventListener('navigate', turnBack, options);
  window.addEventListener('beforeunload', (event) => event.preventDefault(), options);
  return () => listeners.abort();
}
