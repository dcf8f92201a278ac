import type { ReactElement } from 'react';

import type { Inspector } from '@/domain/records';
import { Choices, type Choice } from '@/ui/choices';

import { SignatureView } from '../signatures/signature-view';
import type { Choosing, Signing } from './use-report-choices';

interface Props {
  inspector: Inspector;
  choosing: Choosing;
}

export function SignatureChoice({ inspector, choosing }: Props): ReactElement {
  const { choices, signing, setSigning } = choosing;
  const saved: Choice<Signing>[] = [{ value: 'saved', label: 'Saved signature' }];
  return (
    <>
      {choices.signature && <SignatureView path={choices.signature.path} />}
      <Choices
        label={`For ${inspector.name}`}
        value={signing}
        onChange={setSigning}
        choices={[
          ...(inspector.signaturePath ? saved : []),
          {
            value: 'here',
            label: 'Sign this report',
            detail: signing === 'here' ? 'Tap to sign again' : null,
          },
          { value: 'none', label: 'No signature', detail: 'Leaves a line for a pen' },
        ]}
      />
    </>
  );
}
