import { DIST } from './web-build.mjs';

const DEFAULT_PORT = '8741';

function chosenPort() {
  const text = process.env.PORT || DEFAULT_PORT;
  if (/^[1-9]\d*$/.test(text) && Number(text) <= 65535) return Number(text);
  throw new Error(`PORT must be a number from 1 to 65535, not "${text}".`);
}

/** Serves the built app at its usual address until the process ends. */
export async function openToUser() {
  const port = chosenPort();
  // Imported late, because on a fresh clone its package has only just been installed.
  const { serve } = await import('./server.mjs');
  const { address } = await serve(DIST, port).catch((error) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(
      `Port ${port} is in use. If the app is already running, open http://localhost:${port}. ` +
        'Otherwise stop the other program, or set PORT. The browser keeps records per address, ' +
        'so another port starts with none.',
    );
  });
  console.log(`\nWelding Inspection Report is running at ${address}\nPress Ctrl+C to stop.`);
}
