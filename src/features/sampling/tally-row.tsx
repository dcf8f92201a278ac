import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COUNT_NAMES, rejectRate, type CountName } from '@/domain/sampling/counts';
import { targetText } from '@/domain/sampling/sampling-words';
import { layout } from '@/ui/layout';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { TEXT_SCALE } from '@/ui/text-scale';
import { color, size, space } from '@/ui/tokens';

import type { TallyLine } from './tally-lines';

export type Figure = CountName | 'toPick';

const BEFORE_RESULTS = ['welds', 'examined', 'requested', 'toPick'] as const;
const ALL = [...BEFORE_RESULTS, 'rejects', 'tracers', 'reshots'] as const;

/** Four labels fit a small phone only at the usual text size. */
const IS_CRAMPED = TEXT_SCALE > 1.05;

interface Props {
  line: TallyLine;
  /** All its figures stand on one line, beside its name. */
  isWide: boolean;
  onOpen: (line: TallyLine, figure: Figure) => void;
}

function Cell({ line, figure, isWide, onOpen }: Props & { figure: Figure }): ReactElement {
  const { lot, name, counts } = line;
  const count = counts[figure];
  const rate = figure === 'rejects' && rejectRate(counts);
  const value = rate ? `${count} of ${counts.examinedWithTracers} · ${rate}` : count;
  const isShort = figure === 'toPick' && count > 0;
  // More can be picked than the target asks for.
  const opens = count > 0 || (figure === 'toPick' && counts.unexamined > 0);
  const [single, double] =
    isWide && !IS_CRAMPED ? [styles.eighth, styles.twoEighths] : [styles.quarter, styles.half];
  const style = [styles.cell, figure === 'rejects' ? double : single, isShort && styles.short];
  const words = (
    <>
      <Text variant="caption" tone={isShort ? 'paper' : 'textMuted'} style={styles.label}>
        {COUNT_NAMES[figure]}
      </Text>
      <Text
        variant={opens ? 'strong' : 'body'}
        tone={isShort ? 'paper' : opens ? 'action' : 'textMuted'}
      >
        {value}
      </Text>
    </>
  );
  if (!opens) return <View style={style}>{words}</View>;
  return (
    <Tappable
      aria-label={`${name}, ${lot.method}, ${lot.name}: ${COUNT_NAMES[figure]}, ${value}`}
      onPress={() => onOpen(line, figure)}
      style={style}
      pressedStyle={isShort ? styles.shortPressed : undefined}
    >
      {words}
    </Tappable>
  );
}

/** A welder's or a lot's figures in ruled cells. A phone leaves out those that need a result until there is one. */
export const TallyRow = memo(function TallyRow({ line, isWide, onOpen }: Props): ReactElement {
  const { lot, name, counts, startsLot } = line;
  const figures = isWide || counts.examinedWithTracers + counts.tracers > 0 ? ALL : BEFORE_RESULTS;
  return (
    <View style={styles.line}>
      {startsLot && (
        <View style={[styles.pair, styles.lot, layout.stackedIfLarge]}>
          <Text role="heading" aria-level={2} variant="title" style={layout.grow}>
            {lot.name}
          </Text>
          <Text variant="label">{targetText(lot)}</Text>
        </View>
      )}
      <View style={isWide && styles.wide}>
        <View style={isWide ? styles.wideName : [styles.pair, styles.name]}>
          <Text variant="strong" style={!isWide && layout.fill}>
            {name}
          </Text>
          {counts.target !== null && (
            <Text variant="small" tone="textMuted">
              Target {counts.target}
            </Text>
          )}
        </View>
        <View style={[styles.cells, isWide && layout.fill]}>
          {figures.map((figure) => (
            <Cell key={figure} {...{ line, figure, isWide, onOpen }} />
          ))}
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.l },
  pair: { flexDirection: 'row', alignItems: 'baseline', columnGap: space.s },
  lot: {
    paddingTop: space.xl,
    paddingBottom: space.xs,
    borderBottomWidth: 1,
    borderColor: color.text,
  },
  name: { paddingTop: space.m, paddingBottom: space.xs },
  wide: { flexDirection: 'row', marginTop: -1 },
  wideName: { width: 132, paddingRight: space.s, justifyContent: 'center' },
  cells: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderTopWidth: 1,
    borderLeftWidth: 1,
    borderColor: color.border,
  },
  cell: {
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: color.border,
  },
  quarter: { flexGrow: 1, flexBasis: IS_CRAMPED ? '48%' : '24%' },
  half: { flexGrow: 2, flexBasis: IS_CRAMPED ? '96%' : '48%' },
  eighth: { flexGrow: 1, flexBasis: '12%' },
  twoEighths: { flexGrow: 2, flexBasis: '24%' },
  label: { letterSpacing: 0 },
  short: { backgroundColor: color.action },
  shortPressed: { backgroundColor: color.actionPressed },
});
