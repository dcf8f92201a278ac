import { diskJobs } from './browser-disk-jobs';
import { batchedPosts, type Answer, type Call } from './browser-messages';

const LONGEST_WAIT_MS = 16;

const post = batchedPosts<Answer>(
  (answers, transfer) => self.postMessage(answers, { transfer }),
  (send) => setTimeout(send, LONGEST_WAIT_MS),
);

let running = 0;

async function run({ id, name, args }: Call): Promise<void> {
  const answer: Answer = { id };
  running++;
  try {
    answer.result = await Reflect.apply(diskJobs[name], diskJobs, args);
  } catch (error) {
    answer.error = { name: (error as Error).name, message: (error as Error).message };
  }
  post(answer, --running === 0);
}

self.onmessage = ({ data }: MessageEvent<Call[]>) => data.forEach(run);
