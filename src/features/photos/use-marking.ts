import { useState } from 'react';

import type { Mark, MarkColor, MarkTool } from '@/domain/records/photo-marks';

import type { Pen } from './use-pen';

export interface Marking {
  /** Null while the photo is only being looked at. */
  pen: Pen | null;
  begin(): void;
  finish(): void;
  setTool(tool: MarkTool): void;
  setColor(color: MarkColor): void;
  /** Null while there is nothing to undo. */
  undo: (() => void) | null;
  clear: (() => void) | null;
}

/** Every change goes straight to `onChange`, so no way out of the viewer loses a mark. */
export function useMarking(marks: Mark[], onChange: (marks: Mark[]) => void): Marking {
  const [tool, setTool] = useState<MarkTool>('arrow');
  const [color, setColor] = useState<MarkColor>('red');
  const [earlier, setEarlier] = useState<Mark[][] | null>(null);

  function change(next: Mark[]): void {
    setEarlier([...(earlier ?? []), marks]);
    onChange(next);
  }

  function undo(): void {
    setEarlier(earlier?.slice(0, -1) ?? []);
    // With no history from this visit, Undo removes the last saved mark.
    onChange(earlier?.at(-1) ?? marks.slice(0, -1));
  }

  return {
    pen: earlier && { tool, color, onDraw: (mark) => change([...marks, mark]) },
    begin: () => setEarlier([]),
    finish: () => setEarlier(null),
    setTool,
    setColor,
    undo: earlier?.length || marks.length > 0 ? undo : null,
    clear: marks.length > 0 ? () => change([]) : null,
  };
}
