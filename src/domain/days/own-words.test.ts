import { withQuestions, withQuestionTyped } from './checklist';
import { holdsStatement, toggleStatement, unsavedPart } from './statements';

const newId = () => 'new';
const answered = { id: 'a', question: 'Preheat?', answer: 'yes', remark: '150 °F' } as const;

test('a pasted list becomes one unanswered question for each line', () => {
  expect(withQuestionTyped([answered], 'a', 'Preheat?\r\n\r\nWind?\n \n', newId)).toEqual([
    answered,
    { id: 'new', question: 'Wind?', answer: null, remark: '' },
  ]);
});

test('a saved checklist adds only the questions that are missing', () => {
  const checks = withQuestions([answered], ['preheat?', 'Wind?'], newId);
  expect(checks).toMatchObject([answered, { question: 'Wind?', answer: null }]);
});

test('a saved statement goes in and out whole, and leaves typed words alone', () => {
  const text = toggleStatement('Except W-7:', 'The work conforms.');
  expect(text).toBe('Except W-7:\nThe work conforms.');
  expect(unsavedPart(text, ['The work conforms.'])).toBe('Except W-7:');
  expect(holdsStatement('Not all of: The work conforms.', 'The work conforms.')).toBe(false);
});
