import type { MergeQuestion, QuestionKind } from '@/domain/merge/merge';
import { QUESTION_KINDS } from '@/domain/merge/question-kinds';
import { groupBy } from '@/lib/group-by';

/** Of each kind, so that hundreds of one do not bury the next. */
const SHOWN_AT_FIRST = 5;

export type PreviewRow = { key: string } & (
  | { type: 'summary' }
  | { type: 'heading'; kind: QuestionKind; questions: MergeQuestion[] }
  | { type: 'question'; question: MergeQuestion }
  | { type: 'more'; kind: QuestionKind; count: number }
);

export function previewRows(
  all: readonly MergeQuestion[],
  unfolded: readonly QuestionKind[],
): PreviewRow[] {
  const byKind = groupBy(all, ({ kind }) => kind);
  const rows: PreviewRow[] = [{ key: 'summary', type: 'summary' }];
  for (const kind of Object.keys(QUESTION_KINDS) as QuestionKind[]) {
    const questions = byKind.get(kind);
    if (!questions) continue;
    rows.push({ key: kind, type: 'heading', kind, questions });
    const shown = unfolded.includes(kind) ? questions : questions.slice(0, SHOWN_AT_FIRST);
    for (const question of shown) rows.push({ key: question.id, type: 'question', question });
    const count = questions.length - shown.length;
    if (count > 0) rows.push({ key: `more ${kind}`, type: 'more', kind, count });
  }
  return rows;
}
