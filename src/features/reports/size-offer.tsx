import type { ReactElement } from 'react';

import { fileSize } from '@/domain/records/wording';
import { EMAIL_BYTES } from '@/domain/reports/report-size';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';

import type { Estimate } from './use-estimate';
import type { Choosing } from './use-report-choices';

interface Props {
  estimate: Estimate | undefined;
  choosing: Choosing;
}

export function SizeOffer({ estimate, choosing }: Props): ReactElement | null {
  if (!estimate || choosing.choices.photoSize === 'small') return null;
  const { full, small } = estimate.bytes;
  if (full <= EMAIL_BYTES || small >= full) return null;
  return (
    <Notice
      kind="warning"
      message={`About ${fileSize(full)} is too large for most email. Smaller photos make it about ${fileSize(small)}.`}
    >
      <Button label="Use 640 px photos" onPress={() => choosing.change({ photoSize: 'small' })} />
    </Notice>
  );
}
