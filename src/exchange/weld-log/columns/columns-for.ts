import type { ColumnRole, ColumnRoles, LogField } from '@/domain/weld-log/weld-log';

export const columnsFor = (roles: ColumnRoles, fields: readonly LogField[]): number[] =>
  roles.flatMap((role, column) => (role && fields.includes(role.field) ? column : []));

/** A column that is only kept says nothing of whether a row is a weld, or of which. */
export const isUnderstood = (role: ColumnRole | null | undefined): boolean =>
  Boolean(role) && role?.field !== 'own';
