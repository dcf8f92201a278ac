import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAction } from '@/app-kit/actions/use-action';
import { useStore } from '@/app-kit/queries/store-context';
import { tickSheets } from '@/data/commands/drawing-sets/review';
import { baseName } from '@/domain/drawing-sets/incoming-sheet';
import { SET_TAGS, type SetLine } from '@/domain/drawing-sets/set-list';
import { firstFew } from '@/domain/records/wording';
import { Chip, ChipRow } from '@/ui/chip';
import { layout, Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Toggle } from '@/ui/toggle';
import { color, space } from '@/ui/tokens';

const MOST_NAMED = 3;

interface Props {
  lines: readonly SetLine[];
  shown: readonly SetLine[];
  tag: string | null;
  onChoose: (tag: string | null) => void;
}

/** Heads the list: the bad files, a chip for each mark, and one tick for the lines shown. */
export function SetFilters({ lines, shown, tag, onChoose }: Props): ReactElement | null {
  const store = useStore();
  const counts = SET_TAGS.map((label) => ({
    label,
    count: lines.filter(({ tags }) => tags.includes(label)).length,
  })).filter(({ count }) => count > 0);
  const failed = lines.flatMap(({ kind, source, heading }) =>
    kind === 'failed' ? baseName(source ?? heading) : [],
  );
  const tickable = shown.filter(({ kind }) => kind === 'reviewed');
  const isAnyTicked = tickable.some(({ isTicked }) => isTicked);
  // Ticking restores each line's own default, so that no duplicate comes in unless asked for by name.
  const tickAll = useAction((isOn: boolean) =>
    tickSheets(
      store,
      tickable.map(({ id }) => id),
      isOn ? null : false,
    ),
  );
  const hasChips = counts.some(({ count }) => count < lines.length);
  const hasNew = tickable.some(({ isNew }) => isNew);
  if (failed.length === 0 && !hasChips && !hasNew) return null;
  return (
    <Stack gap="s" style={[layout.column, styles.head]}>
      {failed.length > 0 && (
        <Notice kind="error" message={`${firstFew(failed, MOST_NAMED)} could not be imported.`} />
      )}
      {hasChips && (
        <ChipRow>
          {counts.map(({ label, count }) => (
            <Chip
              key={label}
              {...{ label, count }}
              isOn={label === tag}
              onPress={() => onChoose(label === tag ? null : label)}
            />
          ))}
        </ChipRow>
      )}
      {hasNew && (
        <Toggle
          role="checkbox"
          label="New sheets"
          detail="Tap a sheet to see, correct or rotate it."
          isOn={isAnyTicked}
          onChange={tickAll}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  head: {
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderBottomWidth: 1,
    borderColor: color.rule,
  },
});
