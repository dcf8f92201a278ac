import type { ReactElement } from 'react';

import { keepableColumns, withKept, withoutKept } from '@/exchange/weld-log/columns/kept-columns';
import { Button } from '@/ui/button';
import { Section } from '@/ui/layout';
import { Text } from '@/ui/text';
import { Toggle } from '@/ui/toggle';

import { Paged } from './paged';
import type { LogDraft } from './use-log-draft';

export function OtherColumns({
  layout,
  setKept,
}: Pick<LogDraft, 'layout' | 'setKept'>): ReactElement | null {
  const offered = keepableColumns(layout);
  if (offered.length === 0) return null;
  const keepAll = (): void =>
    setKept(
      withKept(
        layout,
        offered.map(({ column }) => column),
      ),
    );
  return (
    <Section title="Keep other columns">
      <Text variant="small" tone="textMuted">
        Each becomes a weld field of this project, which later logs fill too.
      </Text>
      <Paged items={offered} first={6}>
        {({ column, label, isKept, samples }) => (
          <Toggle
            role="checkbox"
            label={label}
            detail={samples.join(' · ').slice(0, 80)}
            isOn={isKept}
            onChange={(isOn) =>
              setKept(isOn ? withKept(layout, [column]) : withoutKept(layout, column))
            }
          />
        )}
      </Paged>
      {offered.length > 1 && (
        <Button
          label="Keep all"
          disabled={offered.every(({ isKept }) => isKept)}
          onPress={keepAll}
        />
      )}
    </Section>
  );
}
