import type { ReactElement, ReactNode } from 'react';

import { FormText } from '@/app-kit/forms/form-fields';
import { ENTRY_FIELDS } from '@/domain/entries/entry-fields';
import { Stack } from '@/ui/layout';

/** The fields of `technicianInput`. `children` go under the name. */
export function TechnicianFields({ children }: { children?: ReactNode }): ReactElement {
  return (
    <>
      <Stack gap="s">
        <FormText
          name="technicianName"
          label={ENTRY_FIELDS.technician.label}
          autoCapitalize="words"
          autoCorrect={false}
        />
        {children}
      </Stack>
      <FormText name="technicianCert" label="Level and company" autoCorrect={false} />
    </>
  );
}
