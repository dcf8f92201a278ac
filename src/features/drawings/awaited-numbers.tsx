import type { ReactElement } from 'react';

import { useRead } from '@/app-kit/queries/use-read';
import { listAwaitedDrawings } from '@/data/queries/drawings/awaited-drawings';
import type { Id } from '@/domain/records';
import { countOf } from '@/domain/records/wording';
import { weldIdKey } from '@/domain/welds/weld-ids';
import { Chip, ChipRow } from '@/ui/chip';
import { Stack } from '@/ui/layout';
import { Text } from '@/ui/text';

const MOST_OFFERED = 8;

interface Props {
  projectId: Id;
  /** The drawing number typed so far. */
  number: string;
  onChoose: (number: string) => void;
}

/** Says which logged welds this drawing number will get, or offers numbers that have welds waiting. */
export function AwaitedNumbers({ projectId, number, onChoose }: Props): ReactElement | null {
  const awaited = useRead(listAwaitedDrawings, projectId);
  if (!awaited?.length) return null;
  const sought = weldIdKey(number);
  const match = awaited.find(({ key }) => key === sought);
  if (match) {
    return (
      <Text variant="small" tone="textMuted">
        Gets {countOf(match.weldCount, 'weld')} from the weld log.
      </Text>
    );
  }
  const alike = awaited.filter(({ key }) => key.includes(sought));
  return (
    <Stack gap="xs">
      <Text variant="small" tone="textMuted">
        The weld log’s welds wait for these numbers:
      </Text>
      <ChipRow>
        {(alike.length > 0 ? alike : awaited).slice(0, MOST_OFFERED).map((drawing) => (
          <Chip key={drawing.key} label={drawing.number} onPress={() => onChoose(drawing.number)} />
        ))}
      </ChipRow>
    </Stack>
  );
}
