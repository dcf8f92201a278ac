export const CASCADE = { onDelete: 'cascade' } as const;
export const BOOLEAN = { mode: 'boolean' } as const;
export const JSON_TEXT = { mode: 'json' } as const;
