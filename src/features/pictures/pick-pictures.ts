import Settings from 'lucide-react-native/icons/settings';

import { flushDrafts } from '@/app-kit/drafts/use-draft-writer';
import type { PickedFile } from '@/platform/files/types';
import { pictures } from '@/platform/pictures';
import { AccessDenied, type PictureSource } from '@/platform/pictures/types';
import { ask } from '@/ui/ask';
import { runLongJob } from '@/ui/long-job';

const ALLOW_ON_PHONE = 'Allow Camera for this app in the system settings, then try again.';
const ALLOW_IN_BROWSER =
  'Open the site settings from the icon beside the address, set Camera to Allow, then try again.';

async function explainDenial(): Promise<void> {
  const { openSettings } = pictures;
  const wantsSettings = await ask({
    title: 'The camera is not allowed',
    message: `${openSettings ? ALLOW_ON_PHONE : ALLOW_IN_BROWSER} You can still choose pictures from your library.`,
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
  await flushDrafts();
  try {
    return await pictures.pick(source, multiple, (work) =>
      runLongJob('Waiting for the pictures', work),
    );
  } catch (error) {
    if (!(error instanceof AccessDenied)) throw error;
    await explainDenial();
    return [];
  }
}
