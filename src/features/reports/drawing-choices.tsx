import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { RegisteredDrawing } from '@/data/queries/drawings/drawings';
import { countOf, drawingReference, joinParts } from '@/domain/records/wording';
import { isNarrowed } from '@/domain/reports/report';
import { Button } from '@/ui/button';
import { Section } from '@/ui/layout';
import { Toggle } from '@/ui/toggle';

import type { Choosing } from './use-report-choices';

const FEW_DRAWINGS = 3;

interface Props {
  drawings: readonly RegisteredDrawing[];
  choosing: Choosing;
}

/** A drawing that is left out takes its welds with it. */
export function DrawingChoices({ drawings, choosing }: Props): ReactElement | null {
  const omitted = choosing.choices.omittedDrawingIds;
  const omit = (omittedDrawingIds: string[]): void => choosing.change({ omittedDrawingIds });
  const hasAll = drawings.every(({ id }) => !omitted.includes(id));
  const empty = drawings.filter(({ id, weldCount }) => weldCount === 0 && !omitted.includes(id));
  if (drawings.length === 0) return null;
  return (
    <Section title="Drawings and their welds">
      {empty.length > 0 && !isNarrowed(choosing.choices) && (
        <Toggle
          role="switch"
          label="Map pages with no welds"
          detail={`${countOf(empty.length, 'drawing')}, otherwise only in the register`}
          isOn={choosing.choices.hasEmptyMaps}
          onChange={(hasEmptyMaps) => choosing.change({ hasEmptyMaps })}
        />
      )}
      {drawings.length > FEW_DRAWINGS && (
        <Button
          label={hasAll ? 'Select none' : 'Select all'}
          onPress={() => omit(hasAll ? drawings.map(({ id }) => id) : [])}
        />
      )}
      <View>
        {drawings.map(({ id, ...drawing }) => (
          <Toggle
            key={id}
            role="checkbox"
            label={drawing.title}
            detail={joinParts(drawingReference(drawing), countOf(drawing.weldCount, 'weld'))}
            isOn={!omitted.includes(id)}
            onChange={(isOn) => omit(isOn ? omitted.filter((o) => o !== id) : [...omitted, id])}
          />
        ))}
      </View>
    </Section>
  );
}
