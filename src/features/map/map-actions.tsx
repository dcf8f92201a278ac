import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Layers from 'lucide-react-native/icons/layers';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { useAction } from '@/app-kit/actions/use-action';
import type { MapDrawing } from '@/data/queries/drawings/drawings';
import type { Id } from '@/domain/records';
import { fullDrawingName } from '@/domain/records/wording';
import { ask } from '@/ui/ask';
import { IconButton } from '@/ui/icon-button';

interface Props {
  drawing: MapDrawing;
  hasPins: boolean;
  /** False on an upright phone, whose header holds three buttons. */
  hasRoom: boolean;
  onShow: (drawingId: Id) => void;
}

/** The buttons of the map's header. Previous and Next push the others into a menu where room is short. */
export function MapActions({ drawing, hasPins, hasRoom, onShow }: Props): ReactElement {
  const { id, projectId, previousId, nextId } = drawing;
  const isInSet = previousId !== null || nextId !== null;
  const hasMenu = isInSet && !hasRoom;
  const canCopy = hasPins && (isInSet || hasRoom);
  const options = [
    { label: 'Daily report', icon: NotebookText, value: `/projects/${projectId}/daily` },
    { label: 'Revisions', icon: Layers, value: `/drawings/${id}/revisions` },
    { label: 'Edit drawing', icon: Pencil, value: `/drawings/${id}/edit` },
    ...(canCopy
      ? [{ label: 'Copy pins', icon: Copy, value: `/drawings/${id}/copy-pins` } as const]
      : []),
  ] as const;
  const openMenu = useAction(async () => {
    const href = await ask({ title: fullDrawingName(drawing), answers: options });
    if (href) router.push(href);
  });
  return (
    <>
      {!hasMenu &&
        options.map(({ value, ...button }) => (
          <IconButton key={button.label} {...button} onPress={() => router.push(value)} />
        ))}
      {isInSet && (
        <>
          <IconButton
            label="Previous sheet"
            repeats
            icon={ChevronLeft}
            disabled={!previousId}
            onPress={() => previousId && onShow(previousId)}
          />
          <IconButton
            label="Next sheet"
            repeats
            icon={ChevronRight}
            disabled={!nextId}
            onPress={() => nextId && onShow(nextId)}
          />
        </>
      )}
      {hasMenu && <IconButton label="Drawing options" icon={Ellipsis} onPress={openMenu} />}
    </>
  );
}
