import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';

import { StatusChangeList } from '@/app-kit/labels/status-change-list';
import { statusesOf } from '@/app-kit/labels/statuses';
import { filesText } from '@/domain/backup/missing-files';
import { DELETED, type MergeLine, type MergePreview } from '@/domain/merge/merge';
import {
  hasNothingNew,
  incomingText,
  lackedFilesText,
  missingFilesText,
  passingChanges,
  repeatedNumbersText,
} from '@/domain/merge/preview-words';
import { CUT_OUT } from '@/domain/statuses/fixed-statuses';
import { formatInstant } from '@/lib/dates';
import { EmptyState } from '@/ui/empty-state';
import { Section, Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { TitleBlock, type Fact } from '@/ui/title-block';

import { Paged } from '../weld-log/paged';

function Lines({ title, lines }: { title: string; lines: MergeLine[] }): ReactElement | null {
  if (lines.length === 0) return null;
  return (
    <Section title={title}>
      <Paged items={lines} first={5}>
        {({ subject, detail }) => (
          <Stack gap="xs">
            <Text variant="strong">{subject}</Text>
            <Text variant="small">{detail}</Text>
          </Stack>
        )}
      </Paged>
    </Section>
  );
}

function Statuses({ preview }: { preview: MergePreview }): ReactElement {
  const { statusChanges, newWelds, statuses } = preview;
  const changes = [...new Set([...passingChanges(preview), ...statusChanges, ...newWelds])];
  // The preview goes by names, and some of its statuses may not be on this device yet.
  const byName = statusesOf(
    [...statuses, { ...CUT_OUT, name: DELETED }].map((each) => ({ ...each, id: each.name })),
  );
  return (
    <Section title="Statuses">
      {changes.length > 0 ? (
        <StatusChangeList changes={changes} statuses={byName} />
      ) : (
        <Text>No weld’s status changes.</Text>
      )}
    </Section>
  );
}

const incomingFacts = ({ incoming, entriesBy, foundFiles }: MergePreview): Fact[] => [
  ...incoming.map((count): Fact => [count.name, incomingText(count)]),
  ['New entries by', entriesBy.map(({ name, count }) => `${name} (${count})`).join(', ')],
  ['Missing until now', foundFiles.length > 0 ? filesText(foundFiles) : null],
];

export function MergeSummary({ preview }: { preview: MergePreview }): ReactElement {
  return (
    <Stack>
      <TitleBlock
        facts={[
          ['From', preview.from],
          ['Made', formatInstant(preview.madeAt)],
        ]}
      />
      {hasNothingNew(preview) ? (
        <EmptyState
          icon={CheckCheck}
          title="Nothing new"
          advice="This device already has everything in this file. Merging it changes no record."
        />
      ) : (
        <>
          <Statuses preview={preview} />
          <Lines title="Open items that end" lines={preview.endedItems} />
          <Lines title="Deletions" lines={preview.deletions} />
          <Lines title="Weld IDs that change" lines={preview.renumbered} />
          <Section title="What comes in">
            <TitleBlock facts={incomingFacts(preview)} />
            {preview.incoming.length + preview.foundFiles.length === 0 && (
              <Text>Nothing, with the answers below.</Text>
            )}
          </Section>
        </>
      )}
      <Notice kind="warning" message={repeatedNumbersText(preview)} />
      <Notice kind="warning" message={missingFilesText(preview)} />
      <Notice message={lackedFilesText(preview)} />
    </Stack>
  );
}
