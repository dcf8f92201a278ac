import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { deleteWeld } from '@/data/commands/welds';
import type { WeldDetail } from '@/data/queries/weld-detail';
import type { Weld } from '@/domain/records';
import { DISCLAIMER } from '@/domain/statuses/fixed-statuses';
import { factText, WELD_FACT_KEYS, WELD_FACT_NAMES } from '@/domain/weld-facts';
import { countOf, drawingReference } from '@/domain/wording';
import { confirm } from '@/ui/ask';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { Later } from '@/ui/later';
import { layout } from '@/ui/layout';
import { ScrollBody } from '@/ui/scroll-body';
import { Text } from '@/ui/text';
import { TitleBlock } from '@/ui/title-block';

import { openEntryForm } from '../inspections/open-entry-form';
import { Timeline } from '../inspections/timeline';
import { useStore } from '../store/store-context';
import { useAction } from '../store/use-action';
import { CurrentStatus } from './current-status';
import { CutOutButton, Lineage } from './lineage';
import { WeldAmendments } from './weld-amendments';

export function EditWeldButton({ weld }: { weld: Weld }): ReactElement {
  return (
    <IconButton
      label="Edit weld"
      icon={Pencil}
      onPress={() => router.navigate(`/welds/${weld.id}/edit`)}
    />
  );
}

interface Props {
  detail: WeldDetail;
  onDeleted: () => void;
  isBesideMap?: boolean;
}

/** The body of Weld detail. */
export function WeldRecord({ detail, onDeleted, isBesideMap }: Props): ReactElement {
  const store = useStore();
  const { weld, history, drawing, amendments } = detail;
  const entryCount = history.entries.length;

  const remove = useAction(async () => {
    const lost =
      entryCount > 0
        ? `Its pin and ${countOf(entryCount, 'entry', 'entries')}, with any photos, go`
        : 'Its pin goes';
    if (
      !(await confirm(
        `Delete weld ${weld.code}?`,
        `${lost} with it. This cannot be undone.`,
        'Delete',
      ))
    )
      return;
    await deleteWeld(store, weld.id);
    onDeleted();
  });

  const isPinned = weld.pinX !== null;
  return (
    <ScrollBody
      // A cut-out is asked for at the foot, and shows at the top.
      key={weld.cutOutOn}
      actions={
        <Button
          kind="main"
          icon={Plus}
          label={entryCount > 0 ? 'Add reinspection' : 'Add inspection'}
          onPress={() => openEntryForm(weld.id)}
        />
      }
    >
      <CurrentStatus {...detail} />
      <Lineage {...detail} />
      <TitleBlock
        facts={[
          ...WELD_FACT_KEYS.map((key) => [WELD_FACT_NAMES[key], factText(weld, key)] as const),
          [
            'Drawing',
            drawing
              ? `${drawing.title}\n${drawingReference(drawing)}`.trimEnd()
              : weld.loggedDrawing && `${weld.loggedDrawing} (not imported yet)`,
          ],
        ]}
      />
      <Later>
        {drawing && !isBesideMap && (
          <Button
            icon={MapPin}
            label={isPinned ? 'Show on map' : 'Place on map'}
            onPress={() =>
              router.push(`/drawings/${drawing.id}?${isPinned ? 'show' : 'place'}=${weld.id}`)
            }
          />
        )}
        <Timeline weld={weld} history={history} />
        <WeldAmendments amendments={amendments} />
        <Text variant="small" tone="inkSoft">
          {DISCLAIMER}
        </Text>
        <CutOutButton weld={weld} />
        <Button kind="danger" label="Delete weld" onPress={remove} style={layout.apart} />
      </Later>
    </ScrollBody>
  );
}
