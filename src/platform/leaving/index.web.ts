// The Navigation API, which TypeScript's DOM types do not have yet.
declare const navigation: EventTarget | undefined;
type NavigateEvent = Event & { userInitiated?: boolean; navigationType?: string };

/** The browser's Back button bypasses the navigator. Until released, this makes it call `onBack`. */
export function interceptBrowserBack(onBack: () => void): () => void {
  const listeners = new AbortController();
  const options = { signal: listeners.signal };

  function turnBack(event: NavigateEvent): void {
    if (!event.userInitiated || event.navigationType !== 'traverse' || !event.cancelable) return;
    event.preventDefault();
    onBack();
  }

  if (typeof navigation !== 'undefined') navigation.addEventListener('navigate', turnBack, options);
  return () => listeners.abort();
}
