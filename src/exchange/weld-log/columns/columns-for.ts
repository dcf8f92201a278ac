import type { ColumnRoles, LogField } from '@/domain/weld-log/weld-log';

export const columnsFor = (roles: ColumnRoles, fields: readonly LogField[]): number[] =>
  roles.flatMap((role, column) => (role && fields.includes(role.field) ? column : []));
