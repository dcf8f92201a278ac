import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import type { DrawingInput } from '@/domain/drawings/drawing-input';
import { sameDrawingIn } from '@/domain/drawings/same-drawing';
import type { Drawing } from '@/domain/records';
import { shortDrawingName } from '@/domain/records/wording';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';

interface Props {
  /** The register before this import, or the new drawing would match itself once saved. */
  register: readonly Drawing[];
  details: Partial<DrawingInput>;
  onRevise?: (drawing: Drawing) => void;
}

/** Warns if the project has this drawing already. */
export function AlreadyImported({ register, details, onRevise }: Props): ReactElement | null {
  const same = sameDrawingIn(register, details);
  if (!same) return null;
  const message = `${shortDrawingName(same)} is in this project already. Save adds a second drawing, without its welds.`;
  if (!onRevise)
    return <Notice kind="warning" message={`${message} A new issue goes under its Revisions.`} />;
  return (
    <Notice kind="warning" message={message}>
      <Button label="Add as its revision" onPress={() => onRevise(same)} />
    </Notice>
  );
}

/** `AlreadyImported` for the values of the enclosing form. */
export function FormAlreadyImported(props: Omit<Props, 'details'>): ReactElement {
  return <AlreadyImported {...props} details={useWatch<DrawingInput>()} />;
}
