import type { ReactElement } from 'react';

import type { PackagePreset } from '@/domain/package/package';
import type { Project } from '@/domain/records';
import { fieldLabel, fieldsOf } from '@/domain/welds/project-fields';
import { Chip } from '@/ui/chip';
import { Field } from '@/ui/field';
import { Fold } from '@/ui/fold';
import { layout, Row } from '@/ui/layout';

interface Props {
  project: Project;
  preset: PackagePreset;
  changePreset: (some: Partial<PackagePreset>) => void;
}

export function LogChoices({ project, preset, changePreset }: Props): ReactElement {
  const omitted = preset.omittedFields;
  const names = omitted.map((key) => fieldLabel(project, key)).join(', ');
  return (
    <Fold title="Weld log" summary={names ? `Without ${names}` : 'Every field that has a value'}>
      <Field
        label="Fields"
        hint="One with no value is never printed. With fewer, the log is shorter."
      >
        <Row style={layout.wrap}>
          {fieldsOf(project).map(({ key, label }) => (
            <Chip
              key={key}
              role="checkbox"
              label={label}
              isOn={!omitted.includes(key)}
              onPress={() =>
                changePreset({
                  omittedFields: omitted.includes(key)
                    ? omitted.filter((other) => other !== key)
                    : [...omitted, key],
                })
              }
            />
          ))}
        </Row>
      </Field>
    </Fold>
  );
}
