import { useRef, type ReactElement, type ReactNode } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';

import type { Store } from '@/data/store';
import { Button } from '@/ui/button';
import { goBack, type HeaderProps } from '@/ui/header';
import { layout } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { ScrollBody } from '@/ui/scroll-body';

import { SaveBar, type Saving } from './save-bar';
import { useAction } from '../actions/use-action';
import { useDraft } from '../drafts/use-draft';

interface Props<Values extends FieldValues, Result>
  extends HeaderProps, Omit<Saving<Values, Result>, 'onSave'> {
  /** Save through the store that it is given, whose write also deletes the form's draft. */
  onSave: (values: Values, store: Store) => Promise<Result>;
  /** Input that is not in the URL, such as the selected welds. It is stored with the draft. */
  screenInput?: unknown;
  /** A Delete button at the end of the form. `remove` returns whether the record was deleted. */
  removal?: { label: string; remove: () => Promise<boolean>; onRemoved?: () => void };
  children: ReactNode;
}

/** The frame of every form: fields, a Save bar, and a draft so that a crash loses nothing. */
export function FormScreen<Values extends FieldValues, Result>({
  title,
  subtitle,
  onBack,
  actions,
  screenInput,
  removal,
  children,
  ...saving
}: Props<Values, Result>): ReactElement {
  const draft = useDraft(saving.form, screenInput);
  /** True once the record is saved or deleted, so that leaving does not ask to discard changes. */
  const isFinishedRef = useRef(false);

  const remove = useAction(async () => {
    if (!(await removal?.remove())) return;
    isFinishedRef.current = true;
    (removal?.onRemoved ?? goBack)();
  });

  return (
    <FormProvider {...saving.form}>
      <Screen title={title} subtitle={subtitle} onBack={onBack} actions={actions}>
        <ScrollBody
          actions={
            <SaveBar
              {...saving}
              onSave={(values) => draft.saving((store) => saving.onSave(values, store))}
              isFinishedRef={isFinishedRef}
            />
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
