import type { LetterInput } from '@/domain/letter/letter';

export const letterValues = (values: Partial<LetterInput> = {}): LetterInput => ({
  addressee: 'Building Official\nCity of Sampleton',
  subject: '',
  statement: 'I inspected the welding of Bay 3.',
  copiesTo: '',
  ...values,
});
