import type { ReactElement } from 'react';
import { FormProvider, useFormState, type UseFormReturn } from 'react-hook-form';

import { useAction } from '@/app-kit/actions/use-action';
import { FormText } from '@/app-kit/forms/form-fields';
import type { Drawing } from '@/domain/records';
import { fullDrawingName } from '@/domain/records/wording';
import type { RevisionInput } from '@/domain/revisions/revision-input';
import { Button } from '@/ui/button';
import { goBack } from '@/ui/header';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { ScrollBody } from '@/ui/scroll-body';

import { SheetPreview, SheetPlaceholder } from '../drawings/sheet-preview';
import type { Staging } from '../drawings/use-staged-sheet';

interface Props {
  drawing: Drawing;
  form: UseFormReturn<RevisionInput>;
  staging: Staging;
  warning?: string | null;
  turns: number;
  onTurn: (turns: number) => void;
  onContinue: (values: RevisionInput) => Promise<void>;
}

export function LabelStep({
  drawing,
  form,
  staging,
  warning,
  onContinue,
  ...turning
}: Props): ReactElement {
  const goOn = useAction(() => form.handleSubmit(onContinue)());
  const { isSubmitting } = useFormState({ control: form.control });
  return (
    <FormProvider {...form}>
      <Screen title="New revision" subtitle={fullDrawingName(drawing)}>
        <ScrollBody
          actions={
            <Button kind="main" label="Continue" isBusy={isSubmitting} onPress={() => goOn()} />
          }
        >
          <Notice kind="warning" message={warning} />
          {staging.preview ? (
            <SheetPreview sheet={staging.preview} {...turning} />
          ) : (
            <SheetPlaceholder {...staging} onCancel={goBack} />
          )}
          <FormText name="revision" label="Revision" isCode selectTextOnFocus />
        </ScrollBody>
      </Screen>
    </FormProvider>
  );
}
