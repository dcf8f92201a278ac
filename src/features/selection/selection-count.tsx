import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { showFailure } from '@/app-kit/actions/use-action';
import type { Id } from '@/domain/records';
import { layout } from '@/ui/layout';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';

import type { Selection } from './use-selection';

interface Props {
  selection: Selection;
  listAll: () => Promise<readonly Id[]> | readonly Id[];
}

/** How many welds are selected. With exactly two, a tap on it selects the range between them. */
export function SelectionCount({ selection, listAll }: Props): ReactElement {
  const { ids } = selection;
  const [run, setRun] = useState<{ ends: Selection['ids']; ids: readonly Id[] }>();
  const list = useEffectEvent(async () => listAll());
  useEffect(() => {
    if (ids?.size !== 2) return;
    list().then((all) => {
      const [first = -1, last = -1] = [...ids].map((id) => all.indexOf(id)).sort((a, b) => a - b);
      setRun({ ends: ids, ids: first < 0 ? [] : all.slice(first, last + 1) });
    }, showFailure);
  }, [ids]);

  const between = run?.ends === ids ? run.ids.length - 2 : 0;
  const offer = `Add ${between} between`;
  const count = (
    <Text variant="strong" aria-live="polite">
      {ids?.size ?? 0} selected
    </Text>
  );
  if (!run || between <= 0) return <View style={layout.fill}>{count}</View>;
  return (
    <Tappable aria-label={offer} onPress={() => selection.set(run.ids)} style={styles.offer}>
      {count}
      <Text variant="label" tone="action">
        {offer}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({ offer: { flex: 1, justifyContent: 'center' } });
