import ListChecks from 'lucide-react-native/icons/list-checks';
import { useEffect, useRef, useState, type ReactElement } from 'react';

import { useWithinLimit } from '@/app-kit/actions/use-within-limit';
import { useStepsDraft } from '@/app-kit/drafts/use-draft';
import { useLeaveGuard } from '@/app-kit/forms/use-leave-guard';
import { useRead } from '@/app-kit/queries/use-read';
import { listAwaitedDrawings } from '@/data/queries/drawings/awaited-drawings';
import { detailsOfSet, type TypedDetails } from '@/domain/drawings/drawing-set';
import { namesNothing, suggestTitle } from '@/domain/drawings/drawing-title';
import type { Drawing, Id, StoredPath } from '@/domain/records';
import type { DrawingSource } from '@/jobs/drawings/drawing-source';
import type { OpenPdf } from '@/platform/pdf-pages/types';
import { ActionBar } from '@/ui/action-bar';
import { Button } from '@/ui/button';
import { goBack } from '@/ui/header';
import { layout, Row } from '@/ui/layout';
import { Progress } from '@/ui/progress';
import { Screen } from '@/ui/screen';
import { ScrollBody } from '@/ui/scroll-body';

import { SetForm } from './set-form';
import { useSourceCopy } from './use-source-copy';
import { PagePicker } from '../drawings/page-picker';
import { useTitleBlocks } from '../drawings/use-title-blocks';

/** What the draft of several pages keeps. */
export interface PageSetDraft {
  fileName: string;
  sourcePath?: StoredPath;
  chosen: number[];
  typed: TypedDetails;
}

interface Props {
  projectId: Id;
  source: DrawingSource;
  pdf: OpenPdf;
  register: readonly Drawing[];
  firstShown: number;
  /** Called when a tap chooses one page. Absent when an import of several pages is resumed. */
  onChoose?: (pageNumber: number) => void;
  resumed?: Required<PageSetDraft>;
}

/** The page picker, and the steps that follow it when several pages are wanted. */
export function PageSteps({
  projectId,
  source,
  register,
  onChoose,
  resumed,
  ...picker
}: Props): ReactElement {
  const { pdf } = picker;
  const fileName = source.file.name;
  const withinLimit = useWithinLimit();
  const [step, setStep] = useState<'one' | 'several' | 'reading' | 'details'>(
    resumed ? 'reading' : 'one',
  );
  const [ticked, setTicked] = useState<ReadonlySet<number>>(new Set(resumed?.chosen));
  const [typed, setTyped] = useState<TypedDetails>(resumed?.typed ?? {});
  const bookmarks = useBookmarks(pdf, step !== 'one');
  const chosen = [...ticked].sort((a, b) => a - b);
  const printed = useTitleBlocks(pdf, step === 'reading' ? chosen : []);
  const awaited = useRead(listAwaitedDrawings, projectId);
  const isSaved = useRef(false);
  const stepBack = (): void => setStep(step === 'several' ? 'one' : 'several');
  const isChanged = Object.keys(typed).length > 0;
  useLeaveGuard(isChanged, isSaved, step === (resumed ? 'several' : 'one') ? undefined : stepBack);
  const copy = useSourceCopy(
    source.file,
    !resumed && (isChanged || step === 'reading' || step === 'details'),
  );
  const sourcePath = resumed?.sourcePath ?? copy;
  const saving = useStepsDraft({ fileName, sourcePath, chosen, typed } satisfies PageSetDraft, {
    isChanged: isChanged && sourcePath !== undefined,
    isResumed: resumed !== undefined,
  });

  function tick(page: number): void {
    const next = new Set(ticked);
    if (!next.delete(page)) next.add(page);
    setTicked(next);
  }

  const readCount = chosen.filter((page) => printed[page]).length;
  if (step === 'reading' && readCount < chosen.length) {
    return (
      <Screen title="Reading title blocks" subtitle={fileName}>
        <ScrollBody actions={<Button label="Skip" onPress={() => setStep('details')} />}>
          <Progress
            label={`Page ${readCount + 1} of ${chosen.length}`}
            fraction={readCount / chosen.length}
          />
        </ScrollBody>
      </Screen>
    );
  }
  if (step === 'reading' || step === 'details') {
    const suggestedTitle = (page: number, index: number): string => {
      const bookmark = bookmarks[page] ?? '';
      return namesNothing(bookmark)
        ? suggestTitle(fileName, register.length + 1 + index, page)
        : bookmark;
    };
    const pages = detailsOfSet(chosen, typed, { suggestedTitle, printed, awaited });
    const onSaved = (): void => {
      isSaved.current = true;
      goBack();
    };
    return (
      <SetForm
        {...{ projectId, register, source, pdf, pages, printed, typed, saving, onSaved }}
        onType={setTyped}
      />
    );
  }

  const hasAll = ticked.size === pdf.pageCount;
  const tickAll = (): void =>
    setTicked(new Set(Array.from({ length: hasAll ? 0 : pdf.pageCount }, (_, at) => at + 1)));
  const goOn = (): void =>
    withinLimit({ limit: 'drawings', projectId, count: ticked.size }, () => setStep('reading'));
  const mode = step === 'one' && onChoose ? { onChoose } : { onChoose: tick, ticked };
  return (
    <PagePicker {...picker} {...mode} fileName={fileName}>
      <ActionBar>
        {step === 'one' ? (
          <Button label="Several pages" icon={ListChecks} onPress={() => setStep('several')} />
        ) : (
          <Row style={layout.even}>
            <Button
              label={hasAll ? 'Select none' : 'Select all'}
              onPress={tickAll}
              style={layout.fill}
            />
            <Button
              kind="main"
              label="Continue"
              disabled={ticked.size === 0}
              onPress={goOn}
              style={layout.fill}
            />
          </Row>
        )}
      </ActionBar>
    </PagePicker>
  );
}

function useBookmarks(pdf: OpenPdf, isWanted: boolean): Record<number, string> {
  const [bookmarks, setBookmarks] = useState<Record<number, string>>({});
  useEffect(() => {
    // If the bookmarks cannot be read, the titles come from the file's name.
    if (isWanted) pdf.bookmarks().then(setBookmarks, () => undefined);
  }, [pdf, isWanted]);
  return bookmarks;
}
