import Settings from 'lucide-react-native/icons/settings';

import type { PickedFile } from '@/platform/files/types';
import { pictures } from '@/platform/pictures';
import { AccessDenied, type PictureSource } from '@/platform/pictures/types';
import { ask } from '@/ui/ask';

import { keepDraftsNow } from '../drafts/use-draft-writer';

const DENIED = {
  camera: {
    title: 'The camera is not allowed',
    allow: 'Allow Camera for this app in the system settings, then try again.',
    instead: 'You can still choose pictures from your library.',
  },
  library: {
    title: 'Photos are not allowed',
    allow: 'Allow Photos for this app in the system settings, then try again.',
    instead: 'It is enough to share only the pictures that you need.',
  },
};

const ALLOW_IN_BROWSER =
  'Open the site settings from the icon beside the address, set Camera to Allow, then try again.';

async function explainDenial(source: PictureSource): Promise<void> {
  const { title, allow, instead } = DENIED[source];
  const { openSettings } = pictures;
  const wantsSettings = await ask({
    title,
    message: `${openSettings ? allow : ALLOW_IN_BROWSER} ${instead}`,
    answers: openSettings ? [{ value: true, label: 'Open settings', icon: Settings }] : [],
    cancelLabel: 'Close',
  });
  if (wantsSettings) await openSettings?.();
}

/**
 * Empty when the user cancels, or after explaining that access is denied. The caller releases
 * each file when done with it.
 */
export async function pickPictures(
  source: PictureSource,
  { multiple = false }: { multiple?: boolean } = {},
): Promise<PickedFile[]> {
  await keepDraftsNow();
  try {
    return await pictures.pick(source, multiple);
  } catch (error) {
    if (!(error instanceof AccessDenied)) throw error;
    await explainDenial(error.source);
    return [];
  }
}
