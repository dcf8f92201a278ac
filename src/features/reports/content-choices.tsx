import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { StatusLabel } from '@/domain/records';
import { openStatusIds } from '@/domain/statuses/fixed-statuses';
import { Toggle } from '@/ui/toggle';

import { StatusChips } from './status-chips';
import type { Choosing } from './use-report-choices';

interface Props {
  lines: readonly StatusLabel[];
  choosing: Choosing;
}

/** How much is printed of each weld. */
export function ContentChoices({ lines, choosing: { choices, change } }: Props): ReactElement {
  const isCompact = choices.layout === 'compact';
  const photos = (
    <Toggle
      role="switch"
      label="Photos"
      detail={choices.hasPhotos && choices.photoSize === 'small' ? 'At 640 px' : null}
      isOn={choices.hasPhotos}
      onChange={(hasPhotos) => change({ hasPhotos })}
    />
  );
  if (choices.preset.kind === 'daily') return photos;
  return (
    <View>
      {photos}
      <Toggle
        role="switch"
        label="Inspection history"
        detail={choices.hasHistory ? 'Every entry of each weld' : 'Each stage’s result only'}
        isOn={choices.hasHistory}
        onChange={(hasHistory) => change({ hasHistory })}
      />
      <Toggle
        role="switch"
        label="Compact layout"
        detail="Fewer pages: plain welds get one line"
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
    </View>
  );
}
