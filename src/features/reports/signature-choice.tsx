import type { ReactElement } from 'react';

import { useAction } from '@/app-kit/actions/use-action';
import { useStore } from '@/app-kit/queries/store-context';
import { keepSignature } from '@/data/commands/projects/inspectors';
import type { Inspector } from '@/domain/records';
import { Button } from '@/ui/button';
import { Choices, type Choice } from '@/ui/choices';

import { SealChoice } from './seal-choice';
import type { Choosing, Signing } from './use-report-choices';
import { SignatureView } from '../signatures/signature-view';

interface Props {
  inspector: Inspector;
  choosing: Choosing;
  /** What is being signed. */
  noun?: string;
}

export function SignatureChoice({ inspector, choosing, noun = 'report' }: Props): ReactElement {
  const { choices, signing, setSigning } = choosing;
  const saved: Choice<Signing>[] = [{ value: 'saved', label: 'Saved signature' }];
  const store = useStore();
  const keep = useAction(async () => {
    if (!choices.signature) return;
    await keepSignature(store, choices.signature);
    setSigning('saved');
  });
  return (
    <>
      {choices.signature && <SignatureView path={choices.signature.path} />}
      {signing === 'here' && !inspector.signaturePath && (
        <Button label="Keep for later reports" onPress={keep} />
      )}
      <Choices
        label={`For ${inspector.name}`}
        value={signing}
        onChange={setSigning}
        choices={[
          ...(inspector.signaturePath ? saved : []),
          {
            value: 'here',
            label: `Sign this ${noun}`,
            detail: signing === 'here' ? 'Tap to sign again' : null,
          },
          { value: 'none', label: 'No signature', detail: 'Leaves a line for a pen' },
        ]}
      />
      <SealChoice inspector={inspector} choices={choices} onChange={choosing.change} />
    </>
  );
}
