import type { ColumnRoles } from '@/domain/weld-log/weld-log';

import type { Table } from '../table';
import type { Header } from './header';

export interface Layout {
  table: Table;
  header: Header;
  columns: ColumnRoles;
  /** Set once the user has corrected it, for this file or an earlier one. */
  isCorrected?: boolean;
}
