import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { RegisteredDrawing } from '@/data/queries/drawings';
import { countOf, drawingReference, joinParts } from '@/domain/wording';
import { ask } from '@/ui/ask';
import { IconButton } from '@/ui/icon-button';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { color } from '@/ui/tokens';

import { openQueue } from '../map/open-queue';
import { useStore } from '../store/store-context';
import { StoredImage } from '../store/stored-image';
import { useAction } from '../store/use-action';
import { confirmDeleteDrawing } from './confirm-delete-drawing';

export function DrawingRow({ drawing }: { drawing: RegisteredDrawing }): ReactElement {
  const store = useStore();
  const reference = drawingReference(drawing);
  const { unplacedCount } = drawing;
  const toPlace = unplacedCount > 0 && countOf(unplacedCount, 'to place', 'to place');
  const welds = joinParts(countOf(drawing.weldCount, 'weld'), toPlace);

  const openMenu = useAction(async () => {
    const choice = await ask({
      title: drawing.title,
      answers: [
        ...(toPlace ? [{ value: 'place', label: 'Place welds', icon: MapPin }] : []),
        { value: 'edit', label: 'Edit drawing', icon: Pencil },
        { value: 'delete', label: 'Delete drawing', icon: Trash, kind: 'danger' },
      ],
    });
    if (choice === 'place') await openQueue([drawing]);
    if (choice === 'edit') router.navigate(`/drawings/${drawing.id}/edit`);
    if (choice === 'delete') await confirmDeleteDrawing(store, drawing);
  });

  return (
    <ListRow
      aria-label={[drawing.title, reference, welds].filter(Boolean).join(', ')}
      title={drawing.title}
      detail={reference}
      leading={
        <StoredImage
          path={drawing.thumbnailPath}
          alt=""
          contentFit="contain"
          style={styles.thumbnail}
        />
      }
      action={
        <IconButton label={`Options for ${drawing.title}`} icon={Ellipsis} onPress={openMenu} />
      }
      onPress={() => router.navigate(`/drawings/${drawing.id}`)}
    >
      <Text variant="small" tone="inkSoft">
        {welds}
      </Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 96,
    height: 72,
    borderWidth: 1,
    borderColor: color.border,
    backgroundColor: color.ground,
  },
});
