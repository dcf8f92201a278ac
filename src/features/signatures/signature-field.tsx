import Signature from 'lucide-react-native/icons/signature';
import type { ReactElement } from 'react';

import { useAction } from '@/app-kit/actions/use-action';
import { useStagedFiles } from '@/app-kit/files/use-staged-files';
import type { StoredPath } from '@/domain/records';
import { Button } from '@/ui/button';
import { Field, type FieldProps } from '@/ui/field';
import { layout, Row, Stack } from '@/ui/layout';

import { captureSignature } from './capture-signature';
import { SignatureView } from './signature-view';

interface Props extends FieldProps {
  path: StoredPath | null;
  /** A new signature is a staged file, kept while this field is on screen. */
  onChange: (path: StoredPath | null) => void;
}

export function SignatureField({ path, onChange, ...field }: Props): ReactElement {
  const hold = useStagedFiles();
  const sign = useAction(async () => {
    const signed = await captureSignature();
    if (!signed) return;
    hold(signed);
    onChange(signed);
  });
  return (
    <Field {...field}>
      <Stack gap="s">
        {path && <SignatureView path={path} />}
        <Row style={layout.wrap}>
          <Button
            icon={Signature}
            label={path ? 'Sign again' : 'Add signature'}
            onPress={sign}
            style={layout.share}
          />
          {path && (
            <Button
              kind="quiet"
              label="Remove signature"
              onPress={() => onChange(null)}
              style={layout.share}
            />
          )}
        </Row>
      </Stack>
    </Field>
  );
}
