/**
 * op-sqlite asks for a module worker, though Metro builds it a classic script. Under COOP and COEP
 * headers Expo loads that script with `importScripts`, which a module worker refuses.
 */
export async function withClassicWorker<Result>(start: () => Promise<Result>): Promise<Result> {
  const Usual = Worker;
  globalThis.Worker = class extends Usual {
    constructor(script: string | URL) {
      super(script, { type: 'classic' });
    }
  };
  try {
    return await start();
  } finally {
    globalThis.Worker = Usual;
  }
}
