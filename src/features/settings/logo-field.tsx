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

import { pickPictures } from '../pictures/pick-pictures';

/** Four inches at 300 dpi, and a quality that keeps lettering clean. */
const LOGO_SIZE = { longestSide: 1200, quality: 0.95 };

async function stageLogo(store: Store, file: PickedFile): Promise<StoredPath> {
  try {
    const { copies } = await shrinkPicture(pictures, file, [LOGO_SIZE]);
    return await stageFile(store, 'branding', 'jpg', copies[0].bytes);
  } finally {
    await file.release();
  }
}

interface Props {
  path: StoredPath | null;
  onChange: (path: StoredPath | null) => void;
  /** Receives the processing of a picked file, so that Save can wait for it. */
  onWork: (work: Promise<void>) => void;
}

export function LogoField({ path, onChange, onWork }: Props): ReactElement {
  const store = useStore();
  const hold = useStagedFiles();
  const [state, setState] = useState<{ isBusy?: boolean; error?: string }>({});

  const choose = useAction(async () => {
    const [file] = await pickPictures('library');
    if (!file) return;
    setState({ isBusy: true });
    const work = stageLogo(store, file).then((staged) => {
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
    <Field label="Logo" hint="Printed on the cover, on white." error={state.error}>
      <Stack gap="s">
        {path && (
          <StoredImage path={path} alt="Your logo" contentFit="contain" style={styles.logo} />
        )}
        <Row style={layout.wrap}>
          <Button
            label="Choose logo"
            icon={ImagePlus}
            isBusy={state.isBusy}
            onPress={choose}
            style={layout.share}
          />
          {path && (
            <Button label="Remove logo" onPress={() => onChange(null)} style={layout.share} />
          )}
        </Row>
      </Stack>
    </Field>
  );
}

const styles = StyleSheet.create({
  logo: { height: 140, borderWidth: 1, borderColor: color.rule, borderRadius: size.radius },
});
