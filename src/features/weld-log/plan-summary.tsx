import type { ReactElement } from 'react';

import { resultText } from '@/domain/entries/imported-entries';
import { countOf, firstFew } from '@/domain/records/wording';
import { ONLY_AN_ID } from '@/exchange/weld-log/rows/weld-rows';
import type { KnownLog } from '@/jobs/weld-log/known-log';
import { Section } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { TitleBlock, type Fact } from '@/ui/title-block';
import { Toggle } from '@/ui/toggle';

import type { LogDraft } from './use-log-draft';

const count = (label: string, amount: number, noun: string): Fact => [
  label,
  amount > 0 ? countOf(amount, noun) : null,
];

const firstOf = (names: string[]): string =>
  firstFew([...new Set(names)], 3, { formatCount: String });

function outcome({ reading, plan, openQuestions }: LogDraft): string | null {
  if (reading.welds.length === 0)
    return 'No row holds a weld. Check the sheet and its columns below.';
  const hasNothingToDo = plan.added.length + plan.changed.length + openQuestions === 0;
  return hasNothingToDo ? 'Nothing to import: the project has all that this log can add.' : null;
}

export function PlanSummary({ draft, log }: { draft: LogDraft; log: KnownLog }): ReactElement {
  const { layout, reading, plan, options, choices } = draft;
  const touched = [...plan.added, ...plan.changed];
  const edited = [...plan.changed, ...plan.unchanged].filter((weld) => weld.edited.length > 0);
  const corrected = plan.changed
    .flatMap(({ changedEntries }) => changedEntries)
    .filter(({ before, after }) => resultText(before) !== resultText(after));
  const awaited = touched.flatMap(({ placement }) =>
    placement?.drawingId ? [] : (placement?.loggedDrawing ?? []),
  );
  const { layouts, together } = log;
  const parts = together?.table.parts ?? [];
  const otherLogs = layouts.filter(({ table, weldCount }) => {
    return (
      table !== layout.table && weldCount > 0 && !table.isHidden && !parts.includes(table.name)
    );
  });
  const bare = reading.skipped.filter(({ reason }) => reason === ONLY_AN_ID).length;
  const hasBlankDrawings =
    reading.welds.some(({ drawing }) => drawing) && reading.welds.some(({ drawing }) => !drawing);
  return (
    <Section title="What will happen">
      <Notice message={outcome(draft)} />
      <TitleBlock
        facts={[
          count('Added', plan.added.length, 'weld'),
          count('Changed', plan.changed.length, 'weld'),
          count('Unchanged', plan.unchanged.length, 'weld'),
          count(
            'Imported entries',
            touched.reduce((sum, { newEntries }) => sum + newEntries.length, 0),
            'result',
          ),
          count('Corrected entries', corrected.length, 'result'),
          count('Skipped', reading.skipped.length + plan.skipped.length, 'row'),
          ['Drawings to import later', firstOf(awaited)],
          [
            'New weld fields',
            Object.values(plan.newFields)
              .map(({ label }) => label)
              .join(', '),
          ],
          ['Weld IDs', plan.makesIdsPerDrawing ? 'Become unique per drawing' : null],
          [
            'Required of every weld',
            plan.requiredStages &&
              `${plan.requiredStages.join(', ') || 'No stage'}, as in the exported project`,
          ],
        ]}
      />
      {together && (
        <Toggle
          role="switch"
          label={`Read all ${parts.length} sheets with these headings`}
          detail={layout.table.parts ? firstOf(parts) : `Only ${layout.table.name} is read now`}
          isOn={layout.table === together.table}
          onChange={(isOn) => draft.setLayout(isOn ? together : layouts[0]!)}
        />
      )}
      {otherLogs.length > 0 && (
        <Notice
          message={`${layout.table.parts ? '' : `This is the sheet ${layout.table.name}. `}Weld IDs are also on ${firstOf(otherLogs.map(({ table }) => table.name))}: choose another sheet under Columns.`}
        />
      )}
      {edited.length > 0 && (
        <Toggle
          role="switch"
          label="Keep my edits"
          detail={`On ${countOf(edited.length, 'weld')} the log differs from what you entered`}
          isOn={!choices.overwritesEdits}
          onChange={(isOn) => draft.setChoices({ overwritesEdits: !isOn })}
        />
      )}
      {(bare > 0 || options.takesBareIds) && (
        <Toggle
          role="switch"
          label="Add rows that hold only a number"
          detail={bare > 0 ? `${countOf(bare, 'such row is', 'such rows are')} skipped` : null}
          isOn={options.takesBareIds ?? false}
          onChange={(takesBareIds) => draft.setOptions({ takesBareIds })}
        />
      )}
      {(hasBlankDrawings || options.fillsDrawingDown) && (
        <Toggle
          role="switch"
          label="A blank drawing means the one above"
          isOn={options.fillsDrawingDown ?? false}
          onChange={(fillsDrawingDown) => draft.setOptions({ fillsDrawingDown })}
        />
      )}
    </Section>
  );
}
