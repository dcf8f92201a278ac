import { useFocusEffect } from 'expo-router';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';

import { getProject } from '@/data/queries/projects/projects';
import type { Id } from '@/domain/records';
import { Button } from '@/ui/button';
import { layout, Row } from '@/ui/layout';
import { Text } from '@/ui/text';

import { asUndoable, onPassedUndo, takeUndo, type Done, type Undoable } from './undoable';
import { showFailure, useAction } from '../actions/use-action';
import { useStore } from '../queries/store-context';
import { useRead } from '../queries/use-read';

export interface UndoOffer extends Partial<Pick<Done, 'message' | 'what'>> {
  offer(done: Done): void;
  /** For a caller that has its own Undo button; null when there is nothing to undo. */
  undo: (() => void) | null;
  /** The line with its Undo button, for an action bar; null when there is nothing to undo. */
  line: ReactElement | null;
}

/** Offers Undo until anything else in the project changes, so that it never reverts later work. */
export function useUndoOffer(projectId: Id, weldId?: Id): UndoOffer {
  const store = useStore();
  const changeCount = useRead(getProject, projectId)?.changeCount ?? 0;
  const [last, setLast] = useState<Undoable>();
  const offer = useAction(async (done: Done) => setLast(await asUndoable(store, projectId, done)));
  useFocusEffect(() => {
    const take = (): void =>
      void takeUndo(weldId ?? projectId).then((passed) => passed && setLast(passed), showFailure);
    take();
    return onPassedUndo(take);
  });
  const undo = useAction(async () => {
    await last?.undo();
    setLast(undefined);
  });
  if (!last || changeCount > last.changeCount) return { offer, undo: null, line: null };
  return {
    offer,
    undo,
    message: last.message,
    what: last.what,
    line: (
      <Row>
        <Text role="status" variant="label" style={layout.fill}>
          {last.message}
        </Text>
        <Button kind="quiet" label="Undo" icon={Undo2} onPress={undo} />
      </Row>
    ),
  };
}
