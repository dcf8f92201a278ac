import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStore } from '@/app-kit/queries/store-context';
import { withQuestionTyped } from '@/domain/days/checklist';
import { unanswered, type CheckInput } from '@/domain/days/day-input';
import { confirm } from '@/ui/ask';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { layout, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';

interface Props {
  checks: readonly CheckInput[];
  onChange: (checks: CheckInput[]) => void;
  onDone: () => void;
}

export function QuestionFields({ checks, onChange, onDone }: Props): ReactElement {
  const { newId } = useStore();

  async function remove({ id, answer, remark }: CheckInput): Promise<void> {
    const warning = 'This day’s answer and remark go with it.';
    if ((answer || remark) && !(await confirm('Remove this question?', warning, 'Remove'))) return;
    onChange(checks.filter((check) => check.id !== id));
  }

  return (
    <>
      <Text variant="small" tone="textMuted">
        Your own questions, answered Yes, No or N/A. You can paste a list. They carry over to the
        next day, and the answers do not.
      </Text>
      {checks.map((check, index) => (
        <Row key={check.id}>
          <View style={layout.fill}>
            <TextField
              label={`Question ${index + 1}`}
              multiline
              autoFocus={check.question === ''}
              value={check.question}
              onChangeText={(typed) => onChange(withQuestionTyped(checks, check.id, typed, newId))}
              style={styles.question}
            />
          </View>
          <IconButton
            label={`Remove question ${index + 1}`}
            icon={Trash}
            tone="danger"
            onPress={() => remove(check)}
            style={styles.remove}
          />
        </Row>
      ))}
      <Row style={[layout.even, layout.wrap]}>
        <Button
          icon={Plus}
          label="Add question"
          onPress={() => onChange([...checks, unanswered(newId(), '')])}
          style={styles.grow}
        />
        {checks.length > 0 && <Button label="Done" onPress={onDone} style={styles.grow} />}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  question: { minHeight: 72 },
  remove: { alignSelf: 'flex-end' },
  grow: { flexGrow: 1 },
});
