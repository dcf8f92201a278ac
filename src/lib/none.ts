/** A compile-time check that a union is empty. The error names any members. */
export type None<Members extends never> = Members;
