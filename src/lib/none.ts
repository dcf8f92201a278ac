/** A check for the compiler: it fails, naming them, if the union has any members. */
export type None<Members extends never> = Members;
