import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Layers from 'lucide-react-native/icons/layers';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAction } from '@/app-kit/actions/use-action';
import { StatusCounts } from '@/app-kit/labels/status-tally';
import { useStore } from '@/app-kit/queries/store-context';
import type { RegisteredDrawing } from '@/data/queries/drawings/drawings';
import { distinctTitle } from '@/domain/pins/pin-copy';
import {
  countOf,
  joinParts,
  numberOrTitle,
  revisionText,
  shortDrawingName,
  spokenDrawingName,
  unbroken,
} from '@/domain/records/wording';
import { earlierRevisions, type PastRevision } from '@/domain/revisions/revisions';
import type { Tally } from '@/domain/statuses/tally';
import { ask } from '@/ui/ask';
import { IconButton } from '@/ui/icon-button';
import { layout, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';

import { confirmDeleteDrawing } from '../drawings/confirm-delete-drawing';
import { openQueue } from '../drawings/open-queue';
import { SheetThumbnail } from '../drawings/sheet-thumbnail';

interface Props {
  drawing: RegisteredDrawing;
  /** All the project's past revisions, so that a row does not re-render when another changes. */
  past: readonly PastRevision[] | undefined;
  tally: Tally | undefined;
}

/** In `memo`, since the list calls `renderItem` for every row as it scrolls. */
export const DrawingRow = memo(function DrawingRow({
  drawing,
  past = [],
  tally,
}: Props): ReactElement {
  const store = useStore();
  const { unplacedCount } = drawing;
  const toPlace = unplacedCount > 0 && countOf(unplacedCount, 'to place', 'to place');
  const welds = joinParts(countOf(drawing.weldCount, 'weld'), toPlace);
  const earlier = earlierRevisions(past.filter(({ drawingId }) => drawingId === drawing.id));

  const openMenu = useAction(async () => {
    const choice = await ask({
      title: shortDrawingName(drawing),
      answers: [
        ...(toPlace ? [{ value: 'place', label: 'Place welds', icon: MapPin }] : []),
        { value: 'revisions', label: 'Revisions', icon: Layers },
        { value: 'edit', label: 'Edit drawing', icon: Pencil },
        ...(drawing.weldCount > unplacedCount
          ? [{ value: 'copy', label: 'Copy pins', icon: Copy }]
          : []),
        { value: 'delete', label: 'Delete drawing', icon: Trash, kind: 'danger' },
      ],
    });
    if (choice === 'place') await openQueue([drawing]);
    if (choice === 'revisions') router.navigate(`/drawings/${drawing.id}/revisions`);
    if (choice === 'edit') router.navigate(`/drawings/${drawing.id}/edit`);
    if (choice === 'copy') router.navigate(`/drawings/${drawing.id}/copy-pins`);
    if (choice === 'delete') await confirmDeleteDrawing(store, drawing);
  });

  return (
    <ListRow
      aria-label={[spokenDrawingName(drawing), welds, earlier].filter(Boolean).join(', ')}
      title={joinParts(numberOrTitle(drawing), unbroken(revisionText(drawing.revision) ?? ''))}
      leading={<SheetThumbnail sheet={drawing} />}
      action={
        <IconButton
          label={`Options for ${distinctTitle(drawing)}`}
          icon={Ellipsis}
          onPress={openMenu}
        />
      }
      onPress={() => router.navigate(`/drawings/${drawing.id}`)}
    >
      {drawing.number !== null && <Text numberOfLines={2}>{drawing.title}</Text>}
      <Row gap="m" style={[layout.wrap, styles.counts]}>
        <Text variant="small" tone="textMuted">
          {welds}
        </Text>
        {tally && <StatusCounts tally={tally} />}
      </Row>
      {earlier && (
        <Text variant="small" tone="textMuted" numberOfLines={2}>
          {earlier}
        </Text>
      )}
    </ListRow>
  );
});

const styles = StyleSheet.create({ counts: { rowGap: 0 } });
