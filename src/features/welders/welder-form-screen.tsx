import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { FormText } from '@/app-kit/forms/form-fields';
import { FormScreen } from '@/app-kit/forms/form-screen';
import { SuggestedText } from '@/app-kit/forms/suggested-text';
import { asFormText, useCheckedForm } from '@/app-kit/forms/use-checked-form';
import { AbsentScreen } from '@/app-kit/navigation/absent-screen';
import { useStore } from '@/app-kit/queries/store-context';
import { useReadOnce } from '@/app-kit/queries/use-read';
import { deleteWelderProfile, saveWelder } from '@/data/commands/welders/welder-profiles';
import { listWelderCards } from '@/data/queries/welders/welder-cards';
import { listWelderProfiles } from '@/data/queries/welders/welder-profiles';
import { attachmentsInput, type Attachment } from '@/domain/attachments/attachment';
import type { Id } from '@/domain/records';
import { withStamp } from '@/domain/welders/register';
import { welderInput, type WelderInput } from '@/domain/welders/welder-input';
import type { WelderProfile } from '@/domain/welders/welder-profile';
import { confirm } from '@/ui/ask';
import { Toggle } from '@/ui/toggle';

import { QualificationRows } from './qualification-rows';
import { AttachmentsField } from '../attachments/attachments-field';

/** With no stamp in its route, it adds a welder. */
export function WelderFormScreen(): ReactElement {
  const { projectId, stamp } = useLocalSearchParams<{ projectId: Id; stamp?: string }>();
  const profiles = useReadOnce(listWelderProfiles, projectId);
  const profile = withStamp(profiles ?? [], stamp ?? '');
  const cards = useReadOnce(listWelderCards, profile?.id ?? null);
  if (!profiles || !cards) return <AbsentScreen noun="welder" />;
  const companies = [...new Set(profiles.flatMap(({ company }) => company ?? []))];
  return <WelderForm {...{ projectId, stamp, profile, cards, companies }} />;
}

interface Props {
  projectId: Id;
  stamp?: string;
  profile?: WelderProfile;
  cards: Attachment[];
  companies: string[];
}

function WelderForm({ projectId, stamp = '', profile, cards, companies }: Props): ReactElement {
  const store = useStore();
  const isNew = stamp === '';
  const form = useCheckedForm(welderInput, {
    stamp,
    ...asFormText(profile, ['name', 'company']),
    qualifications: (profile?.qualifications ?? []).map((each) =>
      asFormText(each, ['id', 'process', 'description', 'expiresOn']),
    ),
    spellings: profile?.spellings ?? [],
    attachments: attachmentsInput.parse(cards),
  });

  async function remove(id: Id): Promise<boolean> {
    const effect =
      'The name, qualifications, card and merged spellings are removed. Welds keep the stamp. This cannot be undone.';
    const isSure = await confirm(`Delete the details of ${stamp}?`, effect, 'Delete');
    if (isSure) await deleteWelderProfile(store, id);
    return isSure;
  }

  return (
    <FormScreen
      title={isNew ? 'New welder' : `Edit welder ${stamp}`}
      form={form}
      onSave={(values, saver) => saveWelder(saver, projectId, values, { isNew })}
      removal={
        profile && {
          label: 'Delete details',
          remove: () => remove(profile.id),
          onRemoved: () => router.dismissTo(`/projects/${projectId}/welders`),
        }
      }
    >
      {isNew && (
        <FormText name="stamp" label="Stamp" hint="As it is written on welds." isCode autoFocus />
      )}
      <FormText name="name" label="Name" autoCapitalize="words" autoCorrect={false} />
      <SuggestedText
        name="company"
        label="Company"
        suggestions={companies}
        autoCapitalize="words"
      />
      <AttachmentsField projectId={projectId} label="Picture of the card" />
      <QualificationRows />
      <SpellingSwitches stamp={stamp} />
    </FormScreen>
  );
}

function SpellingSwitches({ stamp }: { stamp: string }): ReactElement[] {
  const { value, onChange } = useController<WelderInput, 'spellings'>({ name: 'spellings' }).field;
  const [offered] = useState(value);
  return offered.map((old) => (
    <Toggle
      key={old}
      role="switch"
      label={`Read ${old} as ${stamp} in weld logs`}
      isOn={value.includes(old)}
      onChange={(isOn) => onChange(isOn ? [...value, old] : value.filter((each) => each !== old))}
    />
  ));
}
