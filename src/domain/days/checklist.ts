import { unanswered, type CheckInput } from './day-input';
import { nameKey } from '../labels/labels';
import type { Id } from '../records';

/** Adds those of the questions that the day does not ask yet. */
export function withQuestions(
  checks: readonly CheckInput[],
  questions: readonly string[],
  newId: () => Id,
): CheckInput[] {
  const asked = new Set(checks.map(({ question }) => nameKey(question)));
  const added = questions.filter((question) => !asked.has(nameKey(question)));
  return [...checks, ...added.map((question) => unanswered(newId(), question))];
}

/** Rewords one question. Each further line, as of a pasted list, becomes a question of its own. */
export function withQuestionTyped(
  checks: readonly CheckInput[],
  id: Id,
  typed: string,
  newId: () => Id,
): CheckInput[] {
  const lines = typed.split(/[\r\n]+/);
  const [question = '', ...more] = lines.length > 1 ? lines.filter((line) => line.trim()) : lines;
  return checks.flatMap((check) =>
    check.id === id
      ? [{ ...check, question }, ...more.map((line) => unanswered(newId(), line))]
      : check,
  );
}

export const isBlankCheck = ({ question, answer, remark }: CheckInput): boolean =>
  !question.trim() && !answer && !remark.trim();
