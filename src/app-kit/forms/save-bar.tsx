import { useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { useFormState, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';

import { describeFailure, Refusal } from '@/lib/failures';
import { Button } from '@/ui/button';
import { goBack } from '@/ui/header';
import { layout, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';

import { useLeaveGuard } from './use-leave-guard';
import { withPaywall, useAction } from '../actions/use-action';

export interface Saving<Values extends FieldValues, Result> {
  form: UseFormReturn<Values>;
  /** Work that Save waits for, such as photos still being processed. */
  beforeSave?: () => Promise<void>;
  /** Whether such work is under way. It counts as a change, so that leaving asks first. */
  hasPendingWork?: boolean;
  /** For a form that is a later step of its screen: called by every kind of Back. */
  onStepBack?: () => void;
  onSave: (values: Values) => Promise<Result>;
  /** Goes back by default. */
  onSaved?: (result: Result) => void;
  /** A second button that saves, and then goes elsewhere. */
  otherSave?: { label: string; onSaved: (result: Result) => void };
  /** Shown just above Save. */
  footer?: ReactNode;
}

/** Takes the whole state, since the library changes `errors` in place. */
const hasErrors = ({ errors }: { errors: object }): boolean => Object.keys(errors).length > 0;

/** The Save button. Repeated taps save once, and a failure leaves the form open with its values. */
export function SaveBar<Values extends FieldValues, Result>({
  form,
  beforeSave,
  hasPendingWork = false,
  onStepBack,
  onSave,
  onSaved = goBack,
  otherSave,
  footer,
  isFinishedRef,
}: Saving<Values, Result> & { isFinishedRef: RefObject<boolean> }): ReactElement {
  const formState = useFormState({ control: form.control });
  const [isSaving, setSaving] = useState(false);
  const [failure, setFailure] = useState<string>();
  const isChanged = formState.isDirty || hasPendingWork;
  useLeaveGuard(isChanged, isFinishedRef, onStepBack);

  async function saveValid(values: Values, goOn: typeof onSaved): Promise<void> {
    const saved = await withPaywall(() => onSave(values));
    if (!saved) return;
    isFinishedRef.current = true;
    goOn(saved.result);
  }

  const save = useAction(async (goOn: typeof onSaved) => {
    if (isFinishedRef.current) return;
    setSaving(true);
    setFailure(undefined);
    try {
      if (beforeSave) await beforeSave();
      await form.handleSubmit((values) => saveValid(values, goOn))();
    } catch (error) {
      if (error instanceof Refusal && error.field) {
        form.setError(
          error.field as Path<Values>,
          { message: error.message },
          { shouldFocus: true },
        );
      } else setFailure(describeFailure(error));
    }
    setSaving(false);
  });

  // The marked field may be scrolled out of sight.
  const unsaved = hasErrors(formState) ? 'Not saved yet. Check the marked field.' : null;

  return (
    <>
      <Notice kind="error" message={failure} />
      <Notice kind="warning" message={unsaved} />
      {footer}
      <Row style={layout.even}>
        {otherSave && (
          <Button
            label={otherSave.label}
            onPress={() => save(otherSave.onSaved)}
            style={layout.fill}
          />
        )}
        <Button
          kind="main"
          label="Save"
          isBusy={isSaving}
          onPress={() => save(onSaved)}
          style={layout.fill}
        />
      </Row>
    </>
  );
}
