import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useAction } from '@/app-kit/actions/use-action';
import { useStore } from '@/app-kit/queries/store-context';
import { useRead } from '@/app-kit/queries/use-read';
import { listCandidates } from '@/data/queries/projects/inspectors';
import type { Id } from '@/domain/records';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { IS_TEXT_LARGE } from '@/ui/large-text';
import { layout, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { color, size, space } from '@/ui/tokens';
import { useIsShort } from '@/ui/use-is-short';

import {
  answersAmong,
  askWhoIsInspecting,
  inspectAs,
  MovedChoice,
  WHO_IS_INSPECTING,
  type Person,
} from './who-is-inspecting';

interface Props {
  projectId: Id;
  /** By default, the card goes until the project is opened again. */
  onLater?: () => void;
}

/** For the top of a project with `asksInspector`. */
export function WhoIsInspectingCard({ projectId, onLater }: Props): ReactElement | null {
  const store = useStore();
  const candidates = useRead(listCandidates, projectId);
  const [hasMoved, setMoved] = useState(false);
  const [isClosed, setClosed] = useState(false);
  const answer = useAction((person: Person) => inspectAs(store, projectId, person, hasMoved));
  const askWho = useAction(() => askWhoIsInspecting(store, projectId));
  const isShort = useIsShort();
  if (!candidates || isClosed) return null;
  // The answers would leave no room to read the project.
  if (IS_TEXT_LARGE || isShort)
    return <Button kind="quiet" label={WHO_IS_INSPECTING} style={styles.card} onPress={askWho} />;
  return (
    <ScrollView style={styles.card} contentContainerStyle={[layout.column, styles.content]}>
      <Row style={styles.heading}>
        <Text role="heading" aria-level={2} variant="title" style={layout.fill}>
          {WHO_IS_INSPECTING}
        </Text>
        <IconButton label="Answer later" icon={X} onPress={onLater ?? (() => setClosed(true))} />
      </Row>
      <MovedChoice onChange={setMoved} />
      <Row style={[layout.wrap, layout.even, styles.answers]}>
        {answersAmong(candidates).map(({ value, label }, index) => (
          <Button key={index} label={label} style={styles.answer} onPress={() => answer(value)} />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '45%',
    borderBottomWidth: size.line,
    borderColor: color.action,
    backgroundColor: color.actionTint,
  },
  content: { paddingHorizontal: space.l, paddingBottom: space.s },
  heading: { marginRight: -space.m },
  answers: { marginTop: space.xs },
  answer: { flexGrow: 1, flexShrink: 1 },
});
