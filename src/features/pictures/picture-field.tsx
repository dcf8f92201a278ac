import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAction } from '@/app-kit/actions/use-action';
import { StoredImage } from '@/app-kit/files/stored-image';
import { useStagedFiles } from '@/app-kit/files/use-staged-files';
import { useStore } from '@/app-kit/queries/store-context';
import { stageFile } from '@/data/files/staged-files';
import type { Store } from '@/data/store';
import type { StoredPath } from '@/domain/records';
import { shrinkPicture } from '@/jobs/pictures/shrink-picture';
import { describeFailure } from '@/lib/failures';
import type { PickedFile } from '@/platform/files/types';
import { pictures } from '@/platform/pictures';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { layout, Row, Stack } from '@/ui/layout';
import { color, size } from '@/ui/tokens';

import { pickPictures } from './pick-pictures';

/** Sized for 300 dpi on paper. */
const KINDS = {
  logo: {
    label: 'Logo',
    hint: 'Printed at the head of each report, on white.',
    folder: 'branding',
    longestSide: 1200,
  },
  seal: {
    label: 'Stamp or seal',
    hint: 'A picture of it on white paper, cropped close. Printed only beside this inspector’s signature.',
    folder: 'signatures',
    longestSide: 600,
  },
} as const;
type Kind = keyof typeof KINDS;

/** Keeps lettering clean. */
const QUALITY = 0.95;

async function stagePicture(store: Store, kind: Kind, file: PickedFile): Promise<StoredPath> {
  const { folder, longestSide } = KINDS[kind];
  try {
    const { copies } = await shrinkPicture(pictures, file, [{ longestSide, quality: QUALITY }]);
    return await stageFile(store, folder, 'jpg', copies[0].bytes);
  } finally {
    await file.release();
  }
}

interface Props {
  kind: Kind;
  path: StoredPath | null;
  onChange: (path: StoredPath | null) => void;
  /** Receives the processing of a picked file, so that Save can wait for it. */
  onWork: (work: Promise<void>) => void;
}

/** A picture that reports print. Each choice is a new file, so none ever changes. */
export function PictureField({ kind, path, onChange, onWork }: Props): ReactElement {
  const { label, hint } = KINDS[kind];
  const noun = label.toLowerCase();
  const store = useStore();
  const hold = useStagedFiles();
  const [state, setState] = useState<{ isBusy?: boolean; error?: string }>({});

  const choose = useAction(async () => {
    const [file] = await pickPictures('library');
    if (!file) return;
    setState({ isBusy: true });
    const work = stagePicture(store, kind, file).then((staged) => {
      hold(staged);
      onChange(staged);
    });
    onWork(work);
    await work.then(
      () => setState({}),
      (error: unknown) => setState({ error: describeFailure(error) }),
    );
    onWork(Promise.resolve());
  });

  return (
    <Field label={label} hint={hint} error={state.error}>
      <Stack gap="s">
        {path && (
          <StoredImage
            path={path}
            alt={`Your ${noun}`}
            contentFit="contain"
            style={styles.picture}
          />
        )}
        <Row style={layout.wrap}>
          <Button
            label={`Choose ${noun}`}
            icon={ImagePlus}
            isBusy={state.isBusy}
            onPress={choose}
            style={layout.share}
          />
          {path && (
            <Button label={`Remove ${noun}`} onPress={() => onChange(null)} style={layout.share} />
          )}
        </Row>
      </Stack>
    </Field>
  );
}

const styles = StyleSheet.create({
  picture: { height: 140, borderWidth: 1, borderColor: color.rule, borderRadius: size.radius },
});
