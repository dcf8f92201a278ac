import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { useStore } from '@/app-kit/queries/store-context';
import { signatureFromSvg } from '@/domain/inspectors/signature';
import type { StoredPath } from '@/domain/records';
import { Text } from '@/ui/text';
import { color, space } from '@/ui/tokens';

import { InkPath } from './signature-pad';

export function SignatureView({ path }: { path: StoredPath }): ReactElement {
  const { files } = useStore();
  const { data: signature, isError } = useQuery({
    queryKey: ['signature', path],
    queryFn: async () => signatureFromSvg(await files.read(path)),
    staleTime: 'static',
  });
  return (
    <View
      role="img"
      aria-label={isError ? 'Signature missing or damaged' : 'Saved signature'}
      style={styles.box}
    >
      {isError && <Text tone="danger">This signature is missing or damaged. Sign again.</Text>}
      {signature && (
        <Svg width="100%" height={72} viewBox={`0 0 ${signature.width} ${signature.height}`}>
          <InkPath path={signature.path} width={signature.strokeWidth} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 98,
    padding: space.m,
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: color.border,
  },
});
