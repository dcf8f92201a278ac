import { isOwnKey, type OwnFieldKey, type OwnFields } from '@/domain/records/own-fields';
import { joinParts } from '@/domain/records/wording';
import { LOG_FIELD_NAMES, type ColumnRole, type LogField } from '@/domain/weld-log/weld-log';
import { fieldLabel, ownFieldsOf } from '@/domain/welds/project-fields';
import { ask } from '@/ui/ask';

const NOT_IMPORTED = 'Not imported';

const BY_METHOD: LogField[] = ['result', 'resultDate', 'reportNumber'];

export const roleName = (role: ColumnRole | null | undefined): string =>
  role
    ? joinParts(
        role.field === 'own' ? role.label : LOG_FIELD_NAMES[role.field],
        role.method,
        role.pass,
      )
    : NOT_IMPORTED;

/** Null for a column to leave out, and undefined when the user backs out. */
export async function chooseRole(
  heading: string,
  methods: readonly string[],
  own: { label: string; ownFields: OwnFields },
): Promise<ColumnRole | null | undefined> {
  const field = await ask<LogField | OwnFieldKey | 'none'>({
    title: `What does ${heading} hold?`,
    answers: [
      { value: 'none', label: NOT_IMPORTED },
      ...Object.entries(LOG_FIELD_NAMES).map(([value, label]) => ({
        value: value as LogField,
        label,
      })),
      ...ownFieldsOf(own).map(({ key, label }) => ({ value: key, label })),
    ],
  });
  if (!field) return undefined;
  if (field === 'none') return null;
  if (field === 'own') return { field, label: own.label };
  if (isOwnKey(field)) return { field: 'own', label: fieldLabel(own, field) };
  if (!BY_METHOD.includes(field)) return { field };
  const method = await ask({
    title: 'Of which method or stage?',
    answers: [
      ...methods.map((value) => ({ value, label: value })),
      { value: '', label: 'Not named, or in another column' },
    ],
  });
  return method === null ? undefined : { field, method: method || undefined };
}
