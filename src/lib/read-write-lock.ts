type Turn = <Result>(work: () => Promise<Result>) => Promise<Result>;

const nothing = (): void => undefined;
const ended = (work: Promise<unknown>): Promise<void> => work.then(nothing, nothing);

/**
 * One connection serves all, and a statement sent during another's transaction would join it. So a
 * write has its turn alone, and reads share theirs. Turns come in the order they were asked for.
 */
export function createReadWriteLock(): { write: Turn; read: Turn } {
  let lastAlone = Promise.resolve();
  let all = Promise.resolve();
  return {
    write(work) {
      const turn = all.then(work);
      all = lastAlone = ended(turn);
      return turn;
    },
    read(work) {
      const turn = lastAlone.then(work);
      const turnEnded = ended(turn);
      all = all.then(() => turnEnded);
      return turn;
    },
  };
}
