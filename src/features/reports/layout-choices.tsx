import type { ReactElement } from 'react';

import type { StatusLabel } from '@/domain/records';
import { openStatusIds } from '@/domain/report';
import { joinParts } from '@/domain/wording';
import { Fold } from '@/ui/fold';
import { Toggle } from '@/ui/toggle';

import { ChipChoices } from './chip-choices';
import { StatusChips } from './status-chips';
import type { Choosing } from './use-report-choices';

const PAPERS = [
  ['letter', 'US Letter'],
  ['a4', 'A4'],
] as const;
const MAP_PAPERS = [
  ['same', 'Same paper'],
  ['tabloid', '11×17'],
  ['a3', 'A3'],
] as const;
const PHOTOS_PER_ROW = [
  [1, 'One'],
  [2, 'Two'],
  [4, 'Up to four'],
] as const;
const PHOTO_SIZES = [
  ['full', '1600 px'],
  ['small', '640 px'],
] as const;

const labelOf = <Value,>(choices: readonly (readonly [Value, string])[], value: Value): string =>
  choices.find(([each]) => each === value)?.[1] ?? '';

interface Props {
  lines: readonly StatusLabel[];
  choosing: Choosing;
}

export function LayoutChoices({ lines, choosing: { choices, change } }: Props): ReactElement {
  const isCompact = choices.layout === 'compact';
  return (
    <Fold
      title="Paper and layout"
      summary={joinParts(
        labelOf(PAPERS, choices.paper),
        choices.mapPaper !== 'same' && `Maps on ${labelOf(MAP_PAPERS, choices.mapPaper)}`,
        choices.hasPhotos && `${labelOf(PHOTOS_PER_ROW, choices.photosPerRow)} to a row`,
        isCompact && 'Compact',
      )}
    >
      <ChipChoices
        label="Paper"
        choices={PAPERS}
        value={choices.paper}
        onChange={(paper) => change({ paper })}
      />
      <ChipChoices
        label="Paper for maps"
        choices={MAP_PAPERS}
        value={choices.mapPaper}
        onChange={(mapPaper) => change({ mapPaper })}
      />
      {choices.hasPhotos && (
        <>
          <ChipChoices
            label="Photos to a row"
            choices={PHOTOS_PER_ROW}
            value={choices.photosPerRow}
            onChange={(photosPerRow) => change({ photosPerRow })}
          />
          <ChipChoices
            label="Photo size"
            choices={PHOTO_SIZES}
            value={choices.photoSize}
            onChange={(photoSize) => change({ photoSize })}
          />
        </>
      )}
      <Toggle
        role="switch"
        label="Compact layout"
        detail="Full records only for welds with photos, notes or chosen statuses"
        isOn={isCompact}
        onChange={(isOn) =>
          change({ layout: isOn ? 'compact' : 'full', recordStatusIds: openStatusIds(lines) })
        }
      />
      {isCompact && (
        <StatusChips
          label="Statuses with a full record"
          lines={lines}
          chosen={choices.recordStatusIds}
          onChange={(recordStatusIds) => change({ recordStatusIds })}
        />
      )}
    </Fold>
  );
}
