import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Id } from '@/domain/records';
import { countOf } from '@/domain/records/wording';
import type { SamplingSummary } from '@/domain/sampling/sampling-summary';
import { shortfallText } from '@/domain/sampling/sampling-words';
import { untracedOf, type Shortfall } from '@/domain/sampling/shortfalls';
import { stageKey } from '@/domain/welds/stages';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { Fold } from '@/ui/fold';
import { layout, Row, Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { SearchField } from '@/ui/search-field';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

import { WHOLE_TALLY, type TallyView } from './tally-lines';
import { openCounted, openUnread } from '../picks/sampling-routes';

/** More would push the table off the first screen. */
const MOST_WARNINGS_OPEN = 1;
/** Up to this many rows are quicker scrolled than searched. */
const FEW_ROWS = 4;

interface Props {
  projectId: Id;
  summary: SamplingSummary;
  shortfalls: Shortfall[];
  view: TallyView;
  onChange: (view: TallyView) => void;
}

/** Who is short, the percentages that could not be read, and the ways to narrow the table. */
export function TallyHead({ projectId, summary, shortfalls, view, onChange }: Props): ReactElement {
  const { lots, warnings } = summary;
  const notices = warnings.map(({ key, message }) => (
    <Notice key={key} kind="warning" message={message}>
      <Button label="Show these welds" onPress={() => openUnread(projectId, key)} />
    </Notice>
  ));
  return (
    <Stack gap="m" style={styles.head}>
      {shortfalls.map((shortfall) => (
        <Text key={shortfall.method}>
          <Text variant="strong">{shortfall.method} still to pick: </Text>
          {shortfallText(shortfall)}
        </Text>
      ))}
      {shortfalls.length === 0 && <Text>Nothing is left to pick for your targets.</Text>}
      {untracedOf(lots).map(({ method, count }) => (
        <Button
          key={method}
          label={`${countOf(count, `${method} reject`)} with no tracers`}
          onPress={() =>
            openCounted(projectId, {
              row: { lot: stageKey(method), welder: null },
              count: 'untraced',
              subtitle: method,
            })
          }
        />
      ))}
      {warnings.length > MOST_WARNINGS_OPEN ? (
        <Fold
          title="Percentages not read"
          summary={`${countOf(new Set(warnings.flatMap(({ weldIds }) => weldIds)).size, 'weld')} with a blank or unclear one`}
        >
          {notices}
        </Fold>
      ) : (
        notices
      )}
      {(lots.length > 1 || (lots[0]?.rows.length ?? 0) > FEW_ROWS || view !== WHOLE_TALLY) && (
        <>
          <SearchField
            placeholder="Welder or lot"
            value={view.search}
            onChange={(search) => onChange({ ...view, search })}
          />
          <Row style={layout.wrap}>
            <Chip
              label="Still to pick"
              isOn={view.isShortOnly}
              onPress={() => onChange({ ...view, isShortOnly: !view.isShortOnly })}
            />
            <Chip
              label="Add up the lots"
              isOn={view.isSummed}
              onPress={() => onChange({ ...view, isSummed: !view.isSummed })}
            />
          </Row>
        </>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ head: { paddingHorizontal: space.l, paddingTop: space.l } });
