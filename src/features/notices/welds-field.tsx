import { useState, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import type { NoticeOffers } from '@/data/queries/notices/notice-form';
import type { NoticeInput } from '@/domain/notices/notice-input';
import type { Id } from '@/domain/records';
import { countOf, firstFew } from '@/domain/records/wording';
import { startingWords } from '@/domain/reports/notice-findings';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { Field } from '@/ui/field';
import { layout, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';

const CHIPS_AT_A_TIME = 12;

/** The welds that the notice cites. Its words follow them until the user has changed those. */
export function WeldsField({
  offers: { given, others, noticeNames },
}: {
  offers: NoticeOffers;
}): ReactElement {
  const form = useFormContext<NoticeInput>();
  const { field, fieldState } = useController<NoticeInput, 'weldIds'>({ name: 'weldIds' });
  const chosen = new Set(field.value);
  const [firstChosen] = useState(chosen);
  const all = [...given, ...others];
  const leading = all.filter(({ id }) => firstChosen.has(id));
  const offered = [...leading, ...all.filter(({ id }) => !firstChosen.has(id))];
  const [shownCount, setShownCount] = useState(
    Math.min(leading.length || Infinity, CHIPS_AT_A_TIME),
  );
  const leftOut = given.filter(({ id, hasOpenItem }) => !hasOpenItem && !chosen.has(id));
  const citedElsewhere = all.flatMap(({ id, name }) =>
    chosen.has(id) && noticeNames[id] ? `${name} (${noticeNames[id]})` : [],
  );

  function choose(ids: Id[]): void {
    const next = new Set(ids);
    const before = startingWords(all.filter(({ id }) => chosen.has(id)));
    const after = startingWords(all.filter(({ id }) => next.has(id)));
    for (const key of ['description', 'requirement'] as const)
      if (form.getValues(key) === before[key])
        form.setValue(key, after[key], { shouldDirty: true });
    field.onChange(ids);
  }

  return (
    <>
      <Field
        label={chosen.size > 1 ? `Welds (${chosen.size})` : 'Weld'}
        error={fieldState.error?.message}
      >
        <Row style={layout.wrap}>
          {offered.slice(0, shownCount).map(({ id, name }) => (
            <Chip
              key={id}
              role="checkbox"
              label={name}
              isOn={chosen.has(id)}
              onPress={() =>
                choose(
                  chosen.has(id) ? field.value.filter((each) => each !== id) : [...field.value, id],
                )
              }
            />
          ))}
          {offered.length > shownCount && (
            <Button
              kind="quiet"
              label="More welds"
              onPress={() => setShownCount(shownCount + CHIPS_AT_A_TIME)}
            />
          )}
        </Row>
      </Field>
      {leftOut.length > 0 && (
        <Notice message={`Left out: ${countOf(leftOut.length, 'weld')} with no open item.`}>
          <Button
            label="Include all"
            onPress={() => choose([...field.value, ...leftOut.map(({ id }) => id)])}
          />
        </Notice>
      )}
      {citedElsewhere.length > 0 && (
        <Notice kind="warning" message={`Already on a notice: ${firstFew(citedElsewhere, 4)}.`} />
      )}
    </>
  );
}
