import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormText } from '@/app-kit/forms/form-fields';
import type { RequestLine } from '@/data/queries/requests/request-detail';
import { ENTRY_FIELDS } from '@/domain/entries/entry-fields';
import { joinParts } from '@/domain/records/wording';
import { LINE_STATES } from '@/domain/requests/request-lines';
import { closingOf, type ResultsBasis } from '@/domain/requests/result-closing';
import { hasFindings, type ResultsInput } from '@/domain/requests/results-input';
import { isNote } from '@/domain/statuses/entry-order';
import { isOpenAmong } from '@/domain/statuses/open-items';
import { closesWords } from '@/domain/statuses/status-words';
import { weldersText } from '@/domain/welds/weld-facts';
import { IconButton } from '@/ui/icon-button';
import { layout, Row, Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { color, size, space } from '@/ui/tokens';

import { ClosingTicks } from '../entries/closing-field';
import { DiscontinuityField } from '../entries/discontinuity-field';
import { DispositionButton } from '../entries/disposition-button';
import { RepairFields } from '../entries/repair-fields';
import { useSuggestions } from '../welds/use-suggestions';

interface Props {
  line: RequestLine;
  basis: ResultsBasis;
}

/** One weld's result. Its findings show for an open item, or when asked for. */
export function ResultRow({ line, basis }: Props): ReactElement {
  const { weld, name, reason, state, earlier } = line;
  const path = `results.${weld.id}` as const;
  const { field, fieldState } = useController<ResultsInput>({ name: `${path}.dispositionId` });
  const result = useWatch<ResultsInput, typeof path>({ name: path });
  const [wantsFindings, setWantsFindings] = useState(false);
  const chosen = basis.dispositions.find(({ id }) => id === result.dispositionId);
  const showsFindings =
    wantsFindings ||
    hasFindings(result) ||
    (chosen !== undefined && isOpenAmong(basis.rules.openStatusIds)(chosen));
  const { toTick, closed } = closingOf(result, weld, basis);

  return (
    <Stack gap="s" role="group" aria-label={`Weld ${name}`} style={styles.row}>
      <Row style={styles.head}>
        <View style={layout.fill}>
          <Text variant="strong">{name}</Text>
          <Text variant="small" tone="textMuted">
            {joinParts(
              state === 'awaited' ? reason : LINE_STATES[state],
              weld.welders.length > 0 && `welder ${weldersText(weld.welders)}`,
            )}
          </Text>
        </View>
        {!showsFindings && (
          <IconButton
            label="Add findings"
            icon={MessageSquarePlus}
            onPress={() => setWantsFindings(true)}
          />
        )}
      </Row>
      <Row role="radiogroup" aria-label={`Result for ${name}`} style={[layout.wrap, layout.even]}>
        {basis.dispositions
          .filter(({ isHidden }) => !isHidden)
          .map(({ id, name: label, statusId }) => (
            <DispositionButton
              key={id}
              name={label}
              statusId={statusId}
              isChosen={id === chosen?.id}
              onPress={() => field.onChange(id === chosen?.id ? '' : id)}
            />
          ))}
      </Row>
      <Notice kind="error" message={fieldState.error?.message} />
      {toTick.length > 0 && <ClosingTicks field={`${path}.closesIds`} items={toTick} />}
      {closed.length > 0 && <Notice message={`${closesWords({ closes: closed })}.`} />}
      {((earlier && chosen) || result.repair) && <Repair weld={weld} name={`${path}.repair`} />}
      {showsFindings && (
        <>
          <DiscontinuityField name={`${path}.discontinuities`} />
          <FormText
            name={`${path}.observation`}
            label={ENTRY_FIELDS.observation.label}
            onFocus={() => setWantsFindings(true)}
          />
        </>
      )}
    </Stack>
  );
}

function Repair({ weld, name }: Pick<RequestLine, 'weld' | 'name'>): ReactElement {
  const suggest = useSuggestions(weld.projectId);
  const earlier = weld.entries.filter((entry) => !isNote(entry));
  return <RepairFields name={name} earlier={earlier} welders={suggest('welders')} />;
}

const styles = StyleSheet.create({
  row: { paddingBottom: space.l, borderBottomWidth: 1, borderColor: color.rule },
  head: { minHeight: size.target },
});
