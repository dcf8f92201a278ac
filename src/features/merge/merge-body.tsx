import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLeaveGuard } from '@/app-kit/forms/use-leave-guard';
import type { QuestionKind } from '@/domain/merge/merge';
import { cautionText } from '@/domain/merge/preview-words';
import { answeringAll } from '@/domain/merge/question-kinds';
import { countOf } from '@/domain/records/wording';
import { ActionBar } from '@/ui/action-bar';
import { BarLayout } from '@/ui/bar-layout';
import { Button } from '@/ui/button';
import { layout, Row } from '@/ui/layout';
import { LongList } from '@/ui/long-list';
import { Notice } from '@/ui/notice';
import { space } from '@/ui/tokens';

import type { MergeInput, Previewed } from './merge-result';
import { MergeSummary } from './merge-summary';
import { previewRows, type PreviewRow } from './preview-rows';
import { QuestionCard } from './question-card';
import { QuestionsHeading } from './questions-heading';
import { useMergePreview } from './use-merge-preview';

interface Props {
  input: MergeInput;
  onMerge(seen: Previewed): void;
}

export function MergeBody({ input, onMerge }: Props): ReactElement {
  const { answers, shown, isBehind, failure, answer } = useMergePreview(input);
  const { preview } = shown;
  const [unfolded, setUnfolded] = useState<QuestionKind[]>([]);
  const list = useRef<FlashListRef<PreviewRow>>(null);
  const isFinishedRef = useRef(false);
  useLeaveGuard(Object.keys(answers).length > 0, isFinishedRef);

  function merge(): void {
    if (isFinishedRef.current) return;
    isFinishedRef.current = true;
    onMerge(shown);
  }

  function contentOf(row: PreviewRow): ReactElement {
    switch (row.type) {
      case 'summary':
        return <MergeSummary preview={preview} />;
      case 'heading':
        return (
          <QuestionsHeading
            kind={row.kind}
            questions={row.questions}
            onAnswer={(forAll) => answer((given) => answeringAll(given, row.questions, forAll))}
          />
        );
      case 'question':
        return (
          <QuestionCard
            question={row.question}
            answer={answers[row.key] ?? row.question.answer}
            onAnswer={(value) => answer((given) => ({ ...given, [row.key]: value }))}
          />
        );
      case 'more':
        return (
          <Button
            label={`Show ${countOf(row.count, 'more question')}`}
            onPress={() => setUnfolded([...unfolded, row.kind])}
          />
        );
    }
  }

  const caution = cautionText(preview);
  const bar = (
    <ActionBar>
      <Notice kind="error" message={failure} />
      {caution ? (
        <View role="status" aria-label="What to check">
          <Notice kind="warning" message={caution} />
        </View>
      ) : null}
      <Row style={layout.even}>
        {preview.questions.length > 0 && (
          <Button
            label={countOf(preview.questions.length, 'question')}
            onPress={() => void list.current?.scrollToIndex({ index: 1, animated: false })}
            style={layout.fill}
          />
        )}
        <Button
          kind="main"
          label="Merge"
          disabled={isBehind}
          isBusy={isBehind && !failure}
          onPress={merge}
          style={layout.fill}
        />
      </Row>
    </ActionBar>
  );
  return (
    <BarLayout bar={bar}>
      <LongList
        ref={list}
        data={previewRows(preview.questions, unfolded)}
        keyExtractor={({ key }) => key}
        getItemType={(row) => (row.type === 'question' ? row.question.kind : row.type)}
        renderItem={({ item }) => (
          <View style={[layout.column, styles.row]}>{contentOf(item)}</View>
        )}
        // A preview with no question holds nothing else by which a keyboard could scroll it.
        tabIndex={0}
      />
    </BarLayout>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: space.l, paddingVertical: space.m } });
