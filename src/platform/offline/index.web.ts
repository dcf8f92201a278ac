/** How long to wait for an update's reload before opening the records anyway. */
const UPDATE_TIMEOUT_MS = 10_000;

const reload = (): void => location.reload();

/**
 * Keeps the app and its records in the browser, and takes a downloaded update at launch.
 *
 * An update removes the old build's files, so it must not happen under a page that is in use.
 * `opening` settles once this tab alone holds the database: then no other tab is running, and this
 * one shows nothing yet.
 */
export async function keepOffline<Database>(opening: Promise<Database>): Promise<Database> {
  if (__DEV__ || !('serviceWorker' in navigator)) return opening;
  const workers = navigator.serviceWorker;

  // A tab that is still waiting for the database starts over in the new build too.
  if (workers.controller) workers.addEventListener('controllerchange', reload);
  const database = await opening;
  const update = workers.controller && (await workers.getRegistration())?.waiting;
  if (update) {
    update.postMessage({ type: 'SKIP_WAITING' });
    await new Promise((giveUp) => setTimeout(giveUp, UPDATE_TIMEOUT_MS));
  }
  workers.removeEventListener('controllerchange', reload);

  // Neither holds up the launch, and each is asked for again at the next one.
  workers.register('/sw.js').catch(console.warn);
  navigator.storage.persist().catch(console.warn);
  return database;
}

export const isStorageLasting = (): Promise<boolean> => navigator.storage.persisted();
