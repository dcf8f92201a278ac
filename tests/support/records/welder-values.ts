import type { WelderInput } from '@/domain/welders/welder-input';

export const welderValues = (stamp: string, values: Partial<WelderInput> = {}): WelderInput => ({
  stamp,
  name: '',
  company: '',
  qualifications: [],
  spellings: [],
  attachments: [],
  ...values,
});

export const qualificationValues = (process: string, expiresOn = '', description = '') => ({
  id: '',
  process,
  description,
  expiresOn,
});
