import type { MergeAnswers, MergeQuestion, QuestionKind } from './merge';

export interface AnswerForAll {
  label: string;
  /** Undefined leaves the question at its default. */
  answerTo(question: MergeQuestion): string | undefined;
}

interface KindWords {
  title: string;
  advice: string;
  forAll: AnswerForAll[];
}

const always = (answer: string | undefined, label: string): AnswerForAll => ({
  label,
  answerTo: () => answer,
});

const DEFAULTS = always(undefined, 'Go back to the first answers');

/** In the preview's order: an answer can raise questions only of a later kind. */
export const QUESTION_KINDS: Record<QuestionKind, KindWords> = {
  deletion: {
    title: 'Deleted on one device',
    advice: 'What you do not keep goes to Recently deleted.',
    forAll: [always('keep', 'Keep all'), always('delete', 'Put all in Recently deleted'), DEFAULTS],
  },
  revision: {
    title: 'Two new revisions',
    advice: 'Pins follow their joints. The other sheet stays among the drawing’s revisions.',
    forAll: [
      always('here', 'This device’s are current'),
      always('there', 'The other device’s are current'),
      DEFAULTS,
    ],
  },
  'same ID': {
    title: 'One ID, used twice',
    advice: 'Join two only if they are the same joint, since each then takes the other’s results.',
    forAll: [
      {
        label: 'Join those pinned at the same spot',
        answerTo: ({ twins }) => (twins?.isSameSpot ? 'same' : undefined),
      },
      always('same', 'Join every pair'),
      always('here', 'Renumber this device’s'),
      always('there', 'Renumber the other device’s'),
      DEFAULTS,
    ],
  },
  field: {
    title: 'Changed on both devices',
    advice: 'The value that you do not choose goes to Recently deleted.',
    forAll: [
      always('here', 'Use this device’s'),
      always('there', 'Use the other device’s'),
      DEFAULTS,
    ],
  },
  closing: {
    title: 'Open, or closed?',
    advice: 'An open item stays open unless you say that it was closed.',
    forAll: [always('open', 'All stay open'), always('closed', 'Close all of these')],
  },
};

export function answeringAll(
  answers: MergeAnswers,
  questions: readonly MergeQuestion[],
  { answerTo }: AnswerForAll,
): MergeAnswers {
  const given = { ...answers };
  for (const question of questions) {
    const answer = answerTo(question);
    if (answer) given[question.id] = answer;
    else delete given[question.id];
  }
  return given;
}
