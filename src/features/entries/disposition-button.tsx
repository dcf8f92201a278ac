import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { NO_STATUS } from '@/app-kit/labels/stage-strip';
import { useStatuses } from '@/app-kit/labels/use-statuses';
import type { Disposition } from '@/domain/records';
import { Row } from '@/ui/layout';
import { StatusDot } from '@/ui/status-dot';
import { Tappable, type TappableProps } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { TEXT_SCALE } from '@/ui/text-scale';
import { color, size, space } from '@/ui/tokens';

interface Props extends Omit<TappableProps, 'children'>, Pick<Disposition, 'name' | 'statusId'> {
  /** Given for a button that records, so that the stage is read at each tap. Otherwise it is a radio. */
  stage?: string;
  isChosen?: boolean;
}

/** A longer name takes the room that it needs. */
const SHORT_NAME = 7;

/** Four share a phone's width. */
export function DispositionButton({
  name,
  statusId,
  stage,
  isChosen,
  ...props
}: Props): ReactElement {
  const statuses = useStatuses();
  return (
    <Tappable
      role={stage ? 'button' : 'radio'}
      aria-label={stage ? `Record ${name}` : name}
      aria-checked={isChosen}
      {...props}
      style={[
        styles.button,
        name.length <= SHORT_NAME && styles.equal,
        !stage && styles.radio,
        isChosen && styles.chosen,
      ]}
    >
      <Row gap="xs" style={styles.top}>
        <StatusDot status={statusId ? statuses.of(statusId) : NO_STATUS} size={20} />
        {stage ? (
          <Text variant="caption" numberOfLines={1} style={styles.stage}>
            {stage}
          </Text>
        ) : null}
      </Row>
      <Text
        variant="strong"
        tone={isChosen ? 'paper' : stage ? 'action' : 'text'}
        style={styles.name}
      >
        {name}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 76 * TEXT_SCALE,
    minHeight: size.mainTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: space.xs,
    borderWidth: size.line,
    borderColor: color.action,
    borderRadius: size.radius,
  },
  equal: { flexBasis: 0 },
  radio: { borderColor: color.border },
  chosen: { borderColor: color.action, backgroundColor: color.action },
  top: { maxWidth: 100 * TEXT_SCALE },
  stage: { flexShrink: 1, letterSpacing: 0 },
  name: { textAlign: 'center' },
});
