/** A view that is out of sight gets no animation frames and slow timers, but does get messages. */
export function afterOtherEvents(resume: () => void): void {
  const { port1, port2 } = new MessageChannel();
  port1.onmessage = () => {
    port1.close();
    resume();
  };
  port2.postMessage(null);
}

/** Yields to other events, since in a browser the engine shares the screen's thread. */
export const otherEvents = (): Promise<void> => new Promise((resume) => afterOtherEvents(resume));
