import { useEffect, useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { FormProvider } from 'react-hook-form';

import { FormText } from '@/app-kit/forms/form-fields';
import { useCheckedForm } from '@/app-kit/forms/use-checked-form';
import { useStore } from '@/app-kit/queries/store-context';
import type { ProjectDay } from '@/data/commands/days/write-day';
import type { StoredDayForm } from '@/data/queries/days/days';
import { dayInput, newDayInput, type DayInput } from '@/domain/days/day-input';
import { DAY_FIELDS } from '@/domain/days/day-record';
import { validate } from '@/domain/forms/fields';
import type { Id } from '@/domain/records';
import { printedIn } from '@/domain/reports/amendment';
import { Deferred } from '@/ui/deferred';
import { Field } from '@/ui/field';
import { layout, Row } from '@/ui/layout';
import { waitFor } from '@/ui/long-job';
import { Notice } from '@/ui/notice';
import { useStableCallback } from '@/ui/use-stable-callback';

import { ChecklistFold } from './checklist-fold';
import { StatementFold } from './statement-fold';
import { TimeField } from './time-field';
import { unwrittenDay, useDaySaving } from './use-day-saving';
import { useStoredDay } from './use-stored-day';
import { PhotoSection } from '../photos/photo-section';
import { usePhotoIntake } from '../photos/use-photo-intake';

export interface OpenDay {
  /** Rejects, with a message for the user, unless the record then holds all that the form shows. */
  save(): Promise<void>;
}

interface Props extends ProjectDay {
  ref: Ref<OpenDay>;
  onChange: () => void;
}

/** A day's record, which is stored as it is typed. Give it a key for each day. */
export function DayForm(props: Props): ReactElement | null {
  const { stored, opening } = useStoredDay(props);
  return stored ? <DayFields key={opening} {...props} stored={stored} /> : null;
}

function startingValues(stored: StoredDayForm, which: ProjectDay, newId: () => Id): DayInput {
  const values = stored.entered ?? newDayInput(stored.carried, newId);
  // The files of photos that were never written went when their form closed.
  return { ...values, ...unwrittenDay(which), photos: values.photos };
}

function DayFields({
  projectId,
  day,
  stored,
  ref,
  onChange,
}: Props & { stored: StoredDayForm }): ReactElement {
  const which = { projectId, day };
  const store = useStore();
  const [initial] = useState(() => startingValues(stored, which, store.newId));
  const form = useCheckedForm(dayInput, initial);
  // Before the intake, so that on closing the last save runs before unsaved photos are discarded.
  const { failure, save } = useDaySaving(form, which, onChange);
  const intake = usePhotoIntake(form);

  // A tab or another day is one tap away, and would drop the photos that are still being processed.
  const isAdding = intake.waiting > 0;
  const waitForPhotos = useStableCallback(() => intake.waitForAll().catch(() => undefined));
  useEffect(() => {
    if (isAdding) void waitFor('Adding photos', waitForPhotos);
  }, [isAdding, waitForPhotos]);

  useImperativeHandle(ref, () => ({
    async save() {
      await intake.waitForAll();
      await form.handleSubmit(save)();
      validate(dayInput, form.getValues());
    },
  }));

  return (
    <FormProvider {...form}>
      <Notice
        message={
          stored.reportNumbers.length > 0
            ? `${printedIn(stored)}. A change to this day leaves an amendment.`
            : null
        }
      />
      <FormText
        name="workObserved"
        label={DAY_FIELDS.workObserved}
        hint="All optional, and saved as you type."
        multiline
        style={TALL}
      />
      <Notice kind="error" message={failure && `The day’s record is not saved. ${failure}`} />
      <Row gap="l" style={[layout.wrap, layout.even]}>
        <TimeField name="arrival" />
        <TimeField name="departure" />
      </Row>
      <Deferred>
        <FormText name="weather" label={DAY_FIELDS.weather} />
        <FormText name="people" label={DAY_FIELDS.people} multiline />
        <FormText
          name="distribution"
          label={DAY_FIELDS.distribution}
          hint="Who gets the report. It carries over to the next day."
          multiline
        />
        <Field label="General photos">
          <PhotoSection intake={intake} />
        </Field>
        <ChecklistFold />
        <StatementFold />
      </Deferred>
    </FormProvider>
  );
}

// A phone's field grows with its text by itself; a browser's needs `fieldSizing`.
const TALL = { minHeight: 168, fieldSizing: 'content' };
