import { Directory, File, Paths } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode as Representation,
  type ImagePickerAsset,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { LOW_STORAGE, Refusal } from '@/lib/failures';
import { unlessCancelled } from '@/lib/watch-job';

import { AccessDenied, type Pictures } from './types';
import { pickedCopy } from '../files/picked-copy';
import type { PickedFile } from '../files/types';

/** The picker copies all before it returns any, and Android refuses more than 100. */
const MOST_AT_ONCE = 50;

/** Anything else is re-encoded, which loses the camera's time and turns transparency black. */
const ORIGINALS: ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 1,
  preferredAssetRepresentationMode: Representation.Current,
};

// Both systems drop the whole selection for one bad picture, and do not say which.
const UNREADABLE =
  'A picture could not be read, so none was added. It may be damaged, or not on this device yet. Try them one at a time.';

const REFUSALS: Record<string, string> = {
  // iOS
  ERR_FAILED_TO_READ_IMAGE:
    'A picture could not be fetched, so none was added. One that is only in iCloud needs a connection. Connect and try again, or leave it out.',
  ERR_FAILED_CREATING_UI_IMAGE: UNREADABLE,
  ERR_FAILED_TO_WRITE_IMAGE: LOW_STORAGE,
  // Android. Despite its name, the first is what a picture that cannot be opened gives.
  ERR_FAILED_TO_WRITE_FILE: UNREADABLE,
  ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT:
    'This device has no camera that the app can use. Choose a picture instead.',
  ERR_USER_REJECTED_PERMISSIONS:
    'On Android 9 and older the camera also needs Storage. Allow it for this app in the system settings, then try again.',
};

function listCopies(): (File | Directory)[] {
  const folder = new Directory(Paths.cache, 'ImagePicker');
  return folder.exists ? folder.list() : [];
}

function pickedFrom({ type, uri, fileName }: ImagePickerAsset, index: number): PickedFile {
  // Android does not copy a file of unknown type: its URI is that of the user's own file.
  if (type !== 'image') throw new Refusal(UNREADABLE);
  // Android's picker names a picture by a number, which tells the user nothing.
  return pickedCopy(new File(uri), (Platform.OS === 'ios' && fileName) || `Picture ${index + 1}`);
}

async function openCamera(): Promise<ImagePickerResult> {
  if (!(await requestCameraPermissionsAsync()).granted) throw new AccessDenied();
  return launchCameraAsync(ORIGINALS);
}

/** The system's own picker, which needs no permission. */
const openLibrary = (multiple: boolean): Promise<ImagePickerResult> =>
  launchImageLibraryAsync({
    ...ORIGINALS,
    allowsMultipleSelection: multiple,
    orderedSelection: multiple,
    selectionLimit: MOST_AT_ONCE,
  });

async function receive(
  open: () => Promise<ImagePickerResult>,
  signal: AbortSignal | undefined,
): Promise<PickedFile[]> {
  const inUse = new Set(listCopies().map(({ name }) => name));
  try {
    const { assets } = await unlessCancelled(open(), signal);
    return assets?.map(pickedFrom) ?? [];
  } catch (error) {
    // The picker leaves what it had copied so far, which may be what filled the disk. What it
    // copies after Cancel goes at the next launch.
    for (const copy of listCopies()) if (!inUse.has(copy.name)) copy.delete();
    const refusal = REFUSALS[(error as { code?: string }).code ?? ''];
    throw refusal ? new Refusal(refusal) : error;
  }
}

/** The picker closes before it fetches and copies, so the app waits: a Save now would miss the pictures. */
export const pickOnPhone: Pictures['pick'] = async (source, multiple, showWait) => {
  const open = source === 'camera' ? openCamera : () => openLibrary(multiple);
  return (await showWait(({ signal }) => receive(open, signal))) ?? [];
};
