import { useRef, useState } from 'react';

import type { MergeAnswers } from '@/domain/merge/merge';
import { describeFailure } from '@/lib/failures';

import type { MergeInput, Previewed } from './merge-result';

interface MergeDraft {
  /** The latest, which the radios show at once. */
  answers: MergeAnswers;
  shown: Previewed;
  /** The preview is of earlier answers, and must not be merged. */
  isBehind: boolean;
  failure: string | null;
  answer(change: (answers: MergeAnswers) => MergeAnswers): void;
}

/** Works out one preview at a time, and skips the answers that were overtaken meanwhile. */
export function useMergePreview({ first, previewWith }: MergeInput): MergeDraft {
  const [answers, setAnswers] = useState(first.answers);
  const [shown, setShown] = useState(first);
  const [failure, setFailure] = useState<string | null>(null);
  const latest = useRef(first.answers);
  const queue = useRef(Promise.resolve());

  const answer: MergeDraft['answer'] = (change) => {
    const next = change(latest.current);
    latest.current = next;
    setAnswers(next);
    setFailure(null);
    queue.current = queue.current
      .then(async () => {
        if (latest.current === next) setShown({ answers: next, preview: await previewWith(next) });
      })
      .catch((error: unknown) => setFailure(describeFailure(error)));
  };
  return { answers, shown, isBehind: shown.answers !== answers, failure, answer };
}
