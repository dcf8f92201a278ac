/** On a phone, the navigator itself reports every way out of a screen. */
export function interceptBrowserBack(_onBack: () => void): () => void {
  return () => undefined;
}
