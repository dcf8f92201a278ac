import type { ClosingInput, NoticeInput, ResponseInput } from '@/domain/notices/notice-input';

export const noticeValues = (
  weldIds: string[],
  values: Partial<NoticeInput> = {},
): NoticeInput => ({
  weldIds,
  addressee: 'Acme Steel',
  responsibleParty: '',
  description: 'Undersize fillet.',
  requirement: '',
  toldWhom: '',
  toldHow: '',
  toldAt: '2027-01-05T10:30:00+00:00',
  responseDue: '',
  ...values,
});

export const responseValues = (values: Partial<ResponseInput> = {}): ResponseInput => ({
  response: 'Agreed.',
  respondedBy: '',
  respondedOn: '',
  correctiveAction: 'Second pass added.',
  disposition: '',
  ...values,
});

export const closingValues = (values: Partial<ClosingInput> = {}): ClosingInput => ({
  remarks: 'Seen on site.',
  inspectorId: '',
  signaturePath: null,
  ...values,
});

/** The choices that make a notice's own paper. */
export const paperOf = (recordId: string) => ({ preset: { kind: 'notice', recordId } }) as const;
