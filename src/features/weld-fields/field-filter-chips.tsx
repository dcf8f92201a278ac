import Funnel from 'lucide-react-native/icons/funnel';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useRead } from '@/app-kit/queries/use-read';
import { getProject } from '@/data/queries/projects/projects';
import type { Id } from '@/domain/records';
import { filteredValues, filteredValueText, type FieldFilter } from '@/domain/welds/weld-filter';
import { Chip } from '@/ui/chip';
import { Glyph } from '@/ui/glyph';
import { IconButton } from '@/ui/icon-button';
import { layout, Row } from '@/ui/layout';
import { color } from '@/ui/tokens';

import { ValuePicker } from './value-picker';

const ICON = 20;

interface Props {
  projectId: Id;
  values: FieldFilter | undefined;
  onChange: (values: FieldFilter) => void;
  /** Of each chip or button. */
  style?: StyleProp<ViewStyle>;
}

/** The values that narrow a paper's welds, and the way to add one. */
export function FieldFilterChips(props: Props): ReactElement {
  return (
    <Row style={layout.wrap}>
      <ChosenValues {...props} />
      <AddValue {...props} />
    </Row>
  );
}

/** A chip for each, which takes it out of the filter. */
export function ChosenValues({ projectId, values, onChange, style }: Props): ReactElement[] {
  const project = useRead(getProject, projectId);
  const chosen = filteredValues(values);
  if (!project) return [];
  return chosen.map((pair) => (
    <Chip
      key={pair[0]}
      label={filteredValueText(project, pair)}
      isOn
      leading={<Glyph icon={X} color={color.action} size={ICON} />}
      onPress={() => onChange(Object.fromEntries(chosen.filter((other) => other !== pair)))}
      style={style}
    />
  ));
}

export function AddValue({
  projectId,
  values,
  onChange,
  style,
  isIcon,
}: Props & { isIcon?: boolean }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const control = { label: 'Filter by field', onPress: () => setOpen(true), style };
  return (
    <>
      {isIcon ? (
        <IconButton {...control} icon={Funnel} />
      ) : (
        <Chip {...control} leading={<Glyph icon={Funnel} color={color.action} size={ICON} />} />
      )}
      {isOpen && (
        <ValuePicker
          projectId={projectId}
          onClose={() => setOpen(false)}
          onChoose={(key, value) => {
            setOpen(false);
            onChange({ ...values, [key]: value });
          }}
        />
      )}
    </>
  );
}
