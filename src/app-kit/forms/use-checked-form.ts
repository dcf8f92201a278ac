import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

/** A form validated by its command's schema. It submits the values as typed, not as parsed. */
export function useCheckedForm<Values extends FieldValues>(
  schema: z.ZodType<unknown, Values>,
  initial: Values,
): UseFormReturn<Values> {
  return useForm<Values>({
    resolver: zodResolver(schema, undefined, { raw: true }),
    defaultValues: initial as DefaultValues<Values>,
  });
}

/** Records hold null for "nothing"; form fields hold empty text. */
export function asFormText<Key extends string>(
  record: Partial<Record<Key, string | null>> | null | undefined,
  keys: readonly Key[],
): Record<Key, string> {
  return Object.fromEntries(keys.map((key) => [key, record?.[key] ?? ''])) as Record<Key, string>;
}
