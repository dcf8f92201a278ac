import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SetLine } from '@/domain/drawing-sets/set-list';
import { IconButton } from '@/ui/icon-button';
import { layout, Row } from '@/ui/layout';
import { Tag } from '@/ui/tag';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { CheckBox } from '@/ui/toggle';
import { color, space } from '@/ui/tokens';

interface Props extends Record<'onOpen' | 'onTick' | 'onDiscard', (line: SetLine) => void> {
  line: SetLine;
}

export const SetLineRow = memo(function SetLineRow({
  line,
  onOpen,
  onTick,
  onDiscard,
}: Props): ReactElement {
  const { kind, heading, title, source, tags, note, warning, isTicked } = line;
  const words = (
    <>
      <Row style={[layout.wrap, styles.heading]}>
        <Text variant="strong" style={styles.name}>
          {heading}
        </Text>
        {tags.map((tag) => (
          <Tag key={tag} label={tag} />
        ))}
      </Row>
      {title !== null && <Text variant="small">{title}</Text>}
      {note !== null && <Text variant="small">{note}</Text>}
      {warning !== null && (
        <Text variant="label" tone={kind === 'failed' ? 'danger' : 'warning'}>
          {warning}
        </Text>
      )}
      {source !== null && (
        <Text variant="small" tone="textMuted">
          {source}
        </Text>
      )}
    </>
  );
  const body = [styles.words, kind !== 'reviewed' && styles.inset];
  return (
    <View style={[layout.column, styles.row]}>
      {kind === 'reviewed' && (
        <Tappable
          role="checkbox"
          aria-label={`Import ${heading}`}
          aria-checked={isTicked}
          onPress={() => onTick(line)}
          style={styles.tick}
        >
          <CheckBox isOn={isTicked} />
        </Tappable>
      )}
      {kind === 'failed' ? (
        <View style={body}>{words}</View>
      ) : (
        <Tappable
          aria-label={[heading, title, ...tags, note, warning, source].filter(Boolean).join(', ')}
          onPress={() => onOpen(line)}
          style={body}
        >
          {words}
        </Tappable>
      )}
      {kind !== 'reviewed' && (
        <IconButton label={`Discard ${heading}`} icon={X} onPress={() => onDiscard(line)} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: color.rule },
  tick: { alignItems: 'center', paddingTop: space.m, paddingLeft: space.xs },
  words: { flex: 1, paddingVertical: space.m, paddingRight: space.l },
  inset: { paddingLeft: space.l, paddingRight: 0 },
  heading: { rowGap: space.xs, paddingBottom: 2 },
  name: { flexShrink: 1 },
});
