import { createResultScreen } from '@/app-kit/navigation/screen-result';
import type { MergeAnswers, MergePreview } from '@/domain/merge/merge';

/** A preview, and the answers that it was worked out from. */
export interface Previewed {
  answers: MergeAnswers;
  preview: MergePreview;
}

export interface MergeInput {
  first: Previewed;
  previewWith(answers: MergeAnswers): Promise<MergePreview>;
}

/** Its result is what the user saw on pressing Merge. */
export const mergeScreen = createResultScreen<MergeInput, Previewed>();
