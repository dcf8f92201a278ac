import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  FormProvider,
  useFormState,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';

import { describeFailure, Refusal } from '@/domain/failures';
import { Button } from '@/ui/button';
import { goBack, type HeaderProps } from '@/ui/header';
import { layout, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { ScrollBody } from '@/ui/scroll-body';

import { useDraft } from '../drafts/use-draft';
import { pastPaywall, useAction } from '../store/use-action';
import { useLeaveGuard } from './use-leave-guard';

interface Props<Values extends FieldValues, Result> extends HeaderProps {
  form: UseFormReturn<Values>;
  /** Work that Save waits for, such as photos still being processed. */
  beforeSave?: () => Promise<void>;
  /** Such work counts as a change, so that leaving asks first. */
  hasWorkInHand?: boolean;
  /** For a form that is a later step of its screen: where every kind of Back leads. */
  onStepBack?: () => void;
  /** What the form acts on that its address does not say. Kept with its draft. */
  handed?: unknown;
  onSave: (values: Values) => Promise<Result>;
  /** Goes back by default. */
  onSaved?: (result: Result) => void;
  /** A second button that saves, and then goes elsewhere. */
  otherSave?: { label: string; onSaved: (result: Result) => void };
  /** A button at the end of the form. `remove` gives whether the record is gone. */
  removal?: { label: string; remove: () => Promise<boolean>; onRemoved?: () => void };
  /** Shown just above Save. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The second of two taps on the other Save lands on the next form, and must not save it empty. */
const DOUBLE_TAP_MS = 700;
let wentOnAt = 0;
const hasJustGoneOn = (): boolean => Math.abs(Date.now() - wentOnAt) < DOUBLE_TAP_MS;

function goingOn<Result>(onSaved: (result: Result) => void): (result: Result) => void {
  return (result) => {
    wentOnAt = Date.now();
    onSaved(result);
  };
}

/** Every form: one record for any number of taps on Save, and nothing lost to a failure or a crash. */
export function FormScreen<Values extends FieldValues, Result>({
  form,
  beforeSave,
  hasWorkInHand = false,
  onStepBack,
  handed,
  onSave,
  onSaved = goBack,
  otherSave,
  removal,
  footer,
  children,
  ...header
}: Props<Values, Result>): ReactElement {
  const { isDirty, errors } = useFormState({ control: form.control });
  const [isSaving, setSaving] = useState(false);
  const [failure, setFailure] = useState<string>();
  const draft = useDraft(form, handed);
  const isSettled = useRef(false);
  const isChanged = isDirty || hasWorkInHand;
  useLeaveGuard(isChanged, isSettled, onStepBack);

  async function saveValid(values: Values, goOn: typeof onSaved): Promise<void> {
    const saved = await pastPaywall(() => draft.saving(() => onSave(values)));
    if (!saved) return;
    isSettled.current = true;
    goOn(saved.result);
  }

  const save = useAction(async (goOn: typeof onSaved) => {
    if (isSettled.current || (!isChanged && hasJustGoneOn())) return;
    setSaving(true);
    setFailure(undefined);
    try {
      await beforeSave?.();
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

  const remove = useAction(async () => {
    if (!(await removal?.remove())) return;
    isSettled.current = true;
    (removal?.onRemoved ?? goBack)();
  });

  // The marked field may be scrolled out of sight.
  const unsaved = Object.keys(errors).length > 0 ? 'Not saved yet. Check the marked field.' : null;

  return (
    <FormProvider {...form}>
      <Screen {...header}>
        <ScrollBody
          actions={
            <>
              <Notice kind="error" message={failure} />
              <Notice kind="warning" message={unsaved} />
              {footer}
              <Row style={layout.even}>
                {otherSave && (
                  <Button
                    label={otherSave.label}
                    onPress={() => save(goingOn(otherSave.onSaved))}
                    style={layout.fill}
                  />
                )}
                <Button
                  kind="main"
                  label="Save"
                  isBusy={isSaving}
                  ignoresSecondTap={!isChanged}
                  onPress={() => save(onSaved)}
                  style={layout.fill}
                />
              </Row>
            </>
          }
        >
          {draft.isReady && children}
          {removal && (
            <Button kind="danger" label={removal.label} onPress={remove} style={layout.apart} />
          )}
        </ScrollBody>
      </Screen>
    </FormProvider>
  );
}
