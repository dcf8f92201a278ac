import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAction } from '@/app-kit/actions/use-action';
import type { Drawing, WeldFacts } from '@/domain/records';
import type { WeldFieldKey } from '@/domain/records/weld-fields';
import { joinParts } from '@/domain/records/wording';
import { factText, PERSONAL_FACTS, WELD_FACT_KEYS } from '@/domain/welds/weld-facts';
import { Glyph } from '@/ui/glyph';
import { layout } from '@/ui/layout';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { color, size, space } from '@/ui/tokens';

import { LARGEST_STRIP_TEXT } from '../map-strip';
import { nextWeldScreen } from './next-weld-result';
import type { NextWeld, PinRun } from './pin-run';

const PERSONAL: readonly WeldFieldKey[] = PERSONAL_FACTS;
const SHARED = WELD_FACT_KEYS.filter((key) => !PERSONAL.includes(key));
const LEAD: Partial<Record<WeldFieldKey, string>> = { welders: 'welder ', heatNumbers: 'heat ' };

const wordsFor = (facts: WeldFacts, keys: readonly WeldFieldKey[]): string =>
  joinParts(...keys.map((key) => factText(facts, key) && (LEAD[key] ?? '') + factText(facts, key)));

const oneLine = { numberOfLines: 1, maxFontSizeMultiplier: LARGEST_STRIP_TEXT };

interface Props {
  drawing: Drawing;
  run: PinRun;
  next: NextWeld;
}

/** Shows what the next tap records, so that no value is carried over without the user seeing it. */
export function NextWeldStrip({ drawing: { id, projectId }, run, next }: Props): ReactElement {
  const change = useAction(async () => {
    const changed = await nextWeldScreen.open(`/drawings/${id}/next-weld`, { projectId, next });
    if (changed) run.setNext(changed);
  });
  const personal = wordsFor(next.facts, PERSONAL);
  return (
    <Tappable aria-label="Change next weld" onPress={change} style={styles.strip}>
      <View style={layout.fill}>
        <Text variant="strong" {...oneLine}>
          Next {next.code}
          {personal !== '' && (
            <Text variant="small" {...oneLine}>
              {' '}
              · {personal}
            </Text>
          )}
        </Text>
        <Text variant="small" tone="textMuted" {...oneLine}>
          {joinParts(wordsFor(next.facts, SHARED), ...Object.values(next.facts.ownValues)) ||
            'Tap here to set joint type, process, size'}
        </Text>
      </View>
      <Glyph icon={Pencil} color={color.action} size={size.icon} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  strip: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingLeft: space.m,
    paddingRight: space.l,
    backgroundColor: color.actionTint,
  },
});
