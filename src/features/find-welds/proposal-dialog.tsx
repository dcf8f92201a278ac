import { useState, type ReactElement } from 'react';

import { useAction } from '@/app-kit/actions/use-action';
import { useStore } from '@/app-kit/queries/store-context';
import { makeIdsUniquePerDrawing } from '@/data/commands/projects/projects';
import type { Clash, Proposal, SheetRecords } from '@/domain/proposals/proposal';
import { clashWords, DOUBT_WORDS } from '@/domain/proposals/proposal-words';
import { idLookup, unmatchedWelds } from '@/domain/proposals/proposals';
import type { Drawing } from '@/domain/records';
import { weldIdKey } from '@/domain/welds/weld-ids';
import { weldIdInput } from '@/domain/welds/weld-input';
import { Button } from '@/ui/button';
import { Chip, ChipRow } from '@/ui/chip';
import { layout, Row, Stack } from '@/ui/layout';
import { BottomModal } from '@/ui/modal';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { Toggle } from '@/ui/toggle';

import { CloseUp } from './close-up';

const MOST_CHIPS = 30;

interface Props {
  drawing: Drawing;
  records: SheetRecords;
  proposals: Proposal[];
  proposal: Proposal;
  onKeep: (typed: { code: string; countsOn: boolean }) => void;
  onLeaveOut: () => void;
  onClose: () => void;
}

/** One proposal from close by: why it is doubtful, and its ID. */
export function ProposalDialog(props: Props): ReactElement {
  const { drawing, proposal, onClose } = props;
  // The modal stays from one proposal to the next, since iOS cannot open one while another closes.
  return (
    <BottomModal visible title={`Weld ${proposal.code ?? 'with no ID'}`} onClose={onClose}>
      <CloseUp sheet={drawing} place={proposal.place} />
      <ProposalFields key={proposal.id} {...props} />
    </BottomModal>
  );
}

function ProposalFields({
  drawing,
  records,
  proposals,
  proposal,
  onKeep,
  onLeaveOut,
  onClose,
}: Props): ReactElement {
  const store = useStore();
  const [typed, setTyped] = useState(proposal.code ?? '');
  const [countsOn, setCountsOn] = useState(proposal.countsOn);
  const [error, setError] = useState<string>();
  const logged = unmatchedWelds(proposals, records).slice(0, MOST_CHIPS);
  const later = proposals.slice(proposals.indexOf(proposal) + 1);
  const canCountOn =
    logged.length === 0 && !proposal.printed && later.some((each) => each.isCounted);
  const wordsFor = (clash: Clash, code: string): string =>
    clashWords(clash, code, records.elsewhere[weldIdKey(code)]);

  function keep(): void {
    const { data: code, error: fault } = weldIdInput.safeParse(typed);
    if (fault) return setError(fault.issues[0]?.message);
    const { clash } = idLookup(records)(code);
    if (clash) setError(`${wordsFor(clash, code)} Use another ID.`);
    else onKeep({ code, countsOn });
  }
  const allowRepeats = useAction(async () => {
    onClose();
    await makeIdsUniquePerDrawing(store, drawing.projectId);
  });

  const { clash, doubt } = proposal;
  return (
    <>
      <Notice
        kind="warning"
        message={clash ? wordsFor(clash, proposal.code ?? '') : doubt && DOUBT_WORDS[doubt]}
      >
        {clash === 'elsewhere' && (
          <Button label="Make IDs unique per drawing" onPress={allowRepeats} />
        )}
      </Notice>
      {logged.length > 0 && (
        <Stack gap="xs">
          <Text variant="label">In the log, with no pin</Text>
          <ChipRow>
            {logged.map(({ id, code }) => (
              <Chip key={id} label={code} onPress={() => onKeep({ code, countsOn: false })} />
            ))}
          </ChipRow>
        </Stack>
      )}
      <TextField
        label="Weld ID"
        isCode
        selectTextOnFocus
        value={typed}
        error={error}
        onChangeText={(text) => {
          setTyped(text);
          setError(undefined);
        }}
        onSubmitEditing={keep}
      />
      {canCountOn && (
        <Toggle
          role="switch"
          label="Count on from this ID"
          isOn={countsOn}
          onChange={setCountsOn}
        />
      )}
      <Row style={[layout.even, layout.stackedIfLarge]}>
        <Button kind="quiet" label="Cancel" onPress={onClose} />
        {!proposal.isLeftOut && <Button label="Leave out" onPress={onLeaveOut} />}
        <Button kind="main" label="Keep" style={layout.grow} onPress={keep} />
      </Row>
    </>
  );
}
