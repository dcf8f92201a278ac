import { BLANK_INSPECTOR } from '@/domain/inspectors/inspector-input';
import type { ProjectInput } from '@/domain/projects/project-input';

export const projectValues = (values: Partial<ProjectInput> = {}): ProjectInput => ({
  name: 'Bay 3 Columns',
  client: '',
  site: '',
  jobNumber: '',
  permitNumber: '',
  inspectorId: '',
  newInspector: { ...BLANK_INSPECTOR, name: 'Dana Ortiz', certNumber: 'CWI 1' },
  startDate: '',
  scopeNotes: '',
  examination: {},
  weldIdScope: 'project',
  ...values,
});
