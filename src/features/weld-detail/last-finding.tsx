import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { StageStrip } from '@/app-kit/labels/stage-strip';
import type { WeldDetail } from '@/data/queries/weld-detail';
import { dayPerformed } from '@/domain/entries/imported-entries';
import type { StatusSummary } from '@/domain/records';
import { joinParts } from '@/domain/records/wording';
import { currentResults, isHandStatus } from '@/domain/statuses/stage-results';
import { awaitingWords, openItemName } from '@/domain/statuses/status-words';
import { formatDate } from '@/lib/dates';
import { Button } from '@/ui/button';
import { IS_TEXT_LARGE } from '@/ui/large-text';
import { layout, Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { size, space } from '@/ui/tokens';

import type { QuickResult } from './quick-results';

/** An open item is shown in preference to any later entry. */
function findingOf({ weld, history, rules }: WeldDetail): string {
  const { openItems, handStatus, results } = currentResults(history, rules.openStatusIds);
  const line = openItems[0] ?? handStatus ?? results.at(-1);
  const owed = openItems.length === 0 && awaitingWords(weld);
  if (!line) return owed || 'No inspection yet';
  if (isHandStatus(line)) return joinParts(owed, openItemName(line));
  const day = dayPerformed(line);
  return joinParts(
    owed,
    `${line.method} ${line.dispositionName ?? 'with no disposition'}`,
    line.discontinuities.join(', '),
    line.observation,
    day && formatDate(day),
  );
}

const STATE_WORDS = { saving: 'Saving…', saved: 'Saved', failed: 'Not saved' };

interface Props {
  weld: Pick<StatusSummary, 'stages'>;
  detail: WeldDetail | undefined;
  /** Just recorded on this card. */
  result: QuickResult | undefined;
  onUndo: () => void;
}

/** It has a fixed height, so that the buttons under it stay put from weld to weld. */
export function LastFinding({ weld, detail, result, onUndo }: Props): ReactElement {
  return (
    <Row style={styles.row}>
      <Stack gap="xs" style={layout.fill}>
        <StageStrip stages={weld.stages} />
        <Text
          aria-live="polite"
          variant={result ? 'label' : 'small'}
          tone={result?.state === 'failed' ? 'danger' : 'text'}
          numberOfLines={IS_TEXT_LARGE ? 2 : 1}
        >
          {result
            ? joinParts(STATE_WORDS[result.state], result.name)
            : detail
              ? findingOf(detail)
              : '\u00a0'}
        </Text>
      </Stack>
      {result?.state === 'saved' && (
        <Button kind="quiet" label="Undo" icon={Undo2} onPress={onUndo} style={styles.undo} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.target },
  undo: { marginRight: -space.m },
});
