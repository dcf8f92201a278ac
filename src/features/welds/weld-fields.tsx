import type { ReactElement } from 'react';

import { PICK_LISTS } from '@/domain/pick-lists';
import type { Id } from '@/domain/records';

import { FormText } from '../forms/form-fields';
import { DrawingPicker } from './drawing-picker';
import { RememberedText } from './remembered-text';

export function WeldFields({ projectId }: { projectId: Id }): ReactElement {
  return (
    <>
      <FormText name="code" label="Weld ID" isCode />
      <RememberedText
        projectId={projectId}
        name="jointType"
        label="Joint type"
        pickList={PICK_LISTS.jointType}
      />
      <RememberedText
        projectId={projectId}
        name="process"
        label="Process"
        pickList={PICK_LISTS.process}
        isCode
      />
      <RememberedText projectId={projectId} name="welderId" label="Welder ID" isCode />
      <RememberedText projectId={projectId} name="specRef" label="Specification reference" />
      <RememberedText projectId={projectId} name="size" label="Size / length" />
      <DrawingPicker projectId={projectId} />
    </>
  );
}
