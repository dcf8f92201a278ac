import type { ReactElement } from 'react';

import { useAction } from '@/app-kit/actions/use-action';
import type { CodePageSample } from '@/exchange/weld-log/code-pages';
import { ask } from '@/ui/ask';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';

interface Props {
  samples: readonly CodePageSample[];
  onChoose(encoding: string): void;
}

export function CodePageNotice({ samples, onChoose }: Props): ReactElement | null {
  const [inUse, ...others] = samples;
  const choose = useAction(async () => {
    const encoding = await ask({
      title: 'Which is right?',
      answers: others.map((each) => ({
        value: each.encoding,
        label: `${each.words} (${each.name})`,
      })),
    });
    if (encoding) onChoose(encoding);
  });
  if (!inUse) return null;
  return (
    <Notice message={`This file does not name its alphabet. Check these letters: ${inUse.words}`}>
      <Button label="The letters are wrong" onPress={choose} />
    </Notice>
  );
}
