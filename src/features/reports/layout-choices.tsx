import type { ReactElement } from 'react';

import { joinParts } from '@/domain/records/wording';
import { Fold } from '@/ui/fold';

import { ChipChoices } from './chip-choices';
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

export function PaperSizeChoice({
  choosing: { choices, change },
}: {
  choosing: Pick<Choosing, 'choices' | 'change'>;
}): ReactElement {
  return (
    <ChipChoices
      label="Paper"
      choices={PAPERS}
      value={choices.paper}
      onChange={(paper) => change({ paper })}
    />
  );
}

export function LayoutChoices({
  choosing: { choices, change },
}: {
  choosing: Choosing;
}): ReactElement {
  return (
    <Fold
      title="Paper and layout"
      summary={joinParts(
        labelOf(PAPERS, choices.paper),
        choices.mapPaper !== 'same' && `Maps on ${labelOf(MAP_PAPERS, choices.mapPaper)}`,
        choices.hasPhotos && `${labelOf(PHOTOS_PER_ROW, choices.photosPerRow)} to a row`,
      )}
    >
      <PaperSizeChoice choosing={{ choices, change }} />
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
    </Fold>
  );
}
