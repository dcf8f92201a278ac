import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { FormChoices, FormText } from '@/app-kit/forms/form-fields';
import { FormScreen } from '@/app-kit/forms/form-screen';
import { useCheckedForm } from '@/app-kit/forms/use-checked-form';
import { AbsentScreen } from '@/app-kit/navigation/absent-screen';
import { useStore } from '@/app-kit/queries/store-context';
import { useRead, useReadKeepingLast } from '@/app-kit/queries/use-read';
import { keepResumedUndo } from '@/app-kit/undo/undoable';
import { copyPins, type CopiedPins } from '@/data/commands/drawings/copy-pins';
import { listDrawings, type RegisteredDrawing } from '@/data/queries/drawings/drawings';
import { planPinCopy, type PinCopy } from '@/data/queries/drawings/pin-copy';
import { pieceName, pinCopyInput, type PinCopyInput } from '@/domain/pins/pin-copy';
import type { Drawing } from '@/domain/records';
import { countOf, firstFew, fullDrawingName, numberOrTitle } from '@/domain/records/wording';
import { haveSameShape } from '@/domain/revisions/alignment';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';

import { DrawingChoices } from './drawing-choices';

const TARGETS = [
  { value: 'piece', label: 'The next piece', detail: 'This sheet again, under a new mark' },
  { value: 'drawing', label: 'Another drawing', detail: 'Each pin at the same place on its sheet' },
];

function warningFor(from: Drawing, to: RegisteredDrawing): string | null {
  if (to.weldCount > 0)
    return `${numberOrTitle(to)} has ${countOf(to.weldCount, 'weld')} already. The copies come on top of that.`;
  return haveSameShape(from, to)
    ? null
    : 'That sheet has another shape, so check each pin afterwards.';
}

export function CopyPinsScreen(): ReactElement {
  const { drawingId } = useLocalSearchParams<{ drawingId: string }>();
  const plan = useRead(planPinCopy, drawingId, null);
  const register = useRead(listDrawings, plan?.from.projectId ?? '');
  if (!plan || !register) return <AbsentScreen noun="drawing" record={plan && undefined} />;
  return <CopyForm plan={plan} others={register.filter(({ id }) => id !== drawingId)} />;
}

function CopyForm({ plan, others }: { plan: PinCopy; others: RegisteredDrawing[] }): ReactElement {
  const { from, marks, nextMark } = plan;
  const store = useStore();
  const form = useCheckedForm<PinCopyInput>(pinCopyInput, {
    target: 'piece',
    pieceMark: nextMark,
    drawingId: '',
  });
  const { target, pieceMark, drawingId } = useWatch({ control: form.control });
  const to = target === 'drawing' ? others.find(({ id }) => id === drawingId) : undefined;
  const { copies } = useReadKeepingLast(planPinCopy, from.id, to?.id ?? null) ?? plan;
  const codes = firstFew(
    copies.map(({ code }) => code),
    2,
  );
  const mark = pieceMark?.trim();
  const name = mark ? numberOrTitle(pieceName(from, marks, mark)) : 'a drawing of its own';

  function showCopies({ drawingId: copyId, count, undo }: CopiedPins): void {
    const message = `Copied ${countOf(count, 'pin')}.`;
    keepResumedUndo(store, from.projectId, {
      message,
      what: 'copy',
      undo() {
        // The map that offers it may be that of the piece which it deletes.
        router.setParams({ drawingId: from.id });
        return undo();
      },
    });
    toast(message);
    router.dismissTo(`/drawings/${copyId}`);
  }

  return (
    <FormScreen
      title="Copy pins"
      subtitle={fullDrawingName(from)}
      form={form}
      footer={
        <>
          <Notice kind="warning" message={to && warningFor(from, to)} />
          <Text variant="label">{`${countOf(copies.length, 'new weld')}: ${codes}`}</Text>
        </>
      }
      onSave={(values, store) => copyPins(store, from.id, values)}
      onSaved={showCopies}
    >
      {others.length > 0 && <FormChoices name="target" label="Copy to" choices={TARGETS} />}
      {target === 'piece' ? (
        <FormText
          name="pieceMark"
          label="Piece mark"
          hint={`The next piece is listed as ${name}.`}
          isCode
          selectTextOnFocus
        />
      ) : (
        <DrawingChoices drawings={others} />
      )}
      <Text variant="small" tone="textMuted">
        Each copy takes the joint’s type, size, WPS and required stages. Inspections, statuses,
        welders, heat numbers and dates are not copied.
      </Text>
    </FormScreen>
  );
}
