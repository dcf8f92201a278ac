import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CheckInput } from '@/domain/days/day-input';
import { ANSWER_NAMES, ANSWERS } from '@/domain/days/day-record';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { layout, Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';

interface Props {
  number: number;
  check: CheckInput;
  onChange: (check: CheckInput) => void;
}

/** A second tap on the chosen answer takes it back. */
export function CheckRow({ number, check, onChange }: Props): ReactElement {
  const [hasRemark, setHasRemark] = useState(check.remark !== '');
  const question = `${number}. ${check.question}`;
  return (
    <Stack gap="s">
      <Text>{question}</Text>
      <Row style={layout.wrap}>
        <Row role="radiogroup" aria-label={question} style={styles.grow}>
          {ANSWERS.map((answer) => (
            <Chip
              key={answer}
              role="radio"
              label={ANSWER_NAMES[answer]}
              isOn={answer === check.answer}
              onPress={() =>
                onChange({ ...check, answer: answer === check.answer ? null : answer })
              }
              style={styles.grow}
            />
          ))}
        </Row>
        <Button
          kind="quiet"
          label="Remark"
          aria-label={`Add remark ${number}`}
          disabled={hasRemark}
          onPress={() => setHasRemark(true)}
        />
      </Row>
      {hasRemark && (
        <TextField
          label={`Remark ${number}`}
          autoFocus={check.remark === ''}
          value={check.remark}
          onChangeText={(remark) => onChange({ ...check, remark })}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
