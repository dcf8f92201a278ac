import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { SuggestedText } from '@/app-kit/forms/suggested-text';
import { useLabels } from '@/app-kit/labels/labels';
import { useReadOnce } from '@/app-kit/queries/use-read';
import { listValuesInUse } from '@/data/queries/welds/values-in-use';
import { isPickList } from '@/domain/labels/pick-lists';
import type { Id, StageRule } from '@/domain/records';
import { countOf, joinParts } from '@/domain/records/wording';
import type { ProjectStagesInput } from '@/domain/welds/required-stages-input';
import { weldIdKey } from '@/domain/welds/weld-ids';
import { Button } from '@/ui/button';
import { Fold } from '@/ui/fold';
import { Row } from '@/ui/layout';

import { StageChips } from './stage-chips';

/** A job can have a thousand spools, and the rest are quicker typed than scrolled to. */
const MOST_OFFERED = 30;

interface Props {
  projectId: Id;
  index: number;
  field: StageRule['field'];
  label: string;
  onRemove: () => void;
}

/** One rule's fields, folded once it is complete. */
export function StageRuleFields({
  projectId,
  index,
  field,
  label,
  onRemove,
}: Props): ReactElement | null {
  const rule = useWatch<ProjectStagesInput, 'stageRules'>({ name: 'stageRules' })[index];
  const inUse = useReadOnce(listValuesInUse, projectId, field);
  const { pickLists } = useLabels();
  if (!rule || !inUse) return null;

  const key = weldIdKey(rule.value);
  const welds = countOf(
    inUse.find(({ value }) => weldIdKey(value) === key)?.weldCount ?? 0,
    'weld',
  );
  const isWhole = key !== '' && rule.stages.length > 0;
  return (
    <Fold
      title={`${label} is ${rule.value.trim() || '…'}`}
      summary={isWhole ? joinParts(`Requires ${rule.stages.join(', ')}`, welds) : 'Not finished'}
      startsOpen={!isWhole}
    >
      <SuggestedText
        name={`stageRules.${index}.value`}
        label={label}
        hint={key ? `${welds} now, and any that get this value later.` : 'Choose one value.'}
        suggestions={[
          ...inUse.slice(0, MOST_OFFERED).map(({ value }) => value),
          ...(isPickList(field) ? pickLists[field] : []),
        ]}
      />
      <StageChips
        name={`stageRules.${index}.stages`}
        projectId={projectId}
        label="Also required of these"
      />
      <Row>
        <Button kind="quiet" icon={X} label="Remove rule" onPress={onRemove} />
      </Row>
    </Fold>
  );
}
