import { useLocalSearchParams } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useAction } from '@/app-kit/actions/use-action';
import { FormText } from '@/app-kit/forms/form-fields';
import { AbsentScreen } from '@/app-kit/navigation/absent-screen';
import { useRead } from '@/app-kit/queries/use-read';
import { useToday } from '@/app-kit/queries/use-today';
import { getProject } from '@/data/queries/projects/projects';
import { getLetter } from '@/data/queries/reports/letter';
import { expiryWarning } from '@/domain/inspectors/certificate';
import { LETTER_LABELS, NO_STATEMENT, type LetterWords } from '@/domain/letter/letter';
import type { Id, Inspector, Project } from '@/domain/records';
import { letterChoices } from '@/domain/reports/final-letter';
import { Button } from '@/ui/button';
import { Deferred } from '@/ui/deferred';
import { Section } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { ScrollBody } from '@/ui/scroll-body';
import { Text } from '@/ui/text';

import { LastIssue } from './last-issue';
import { PrintedWithLetter } from './printed-with-letter';
import { useLetterForm } from './use-letter-form';
import { PaperSizeChoice } from '../reports/layout-choices';
import { SignatureChoice } from '../reports/signature-choice';
import { usePaper } from '../reports/use-paper';
import { usePaperChoices } from '../reports/use-paper-choices';
import type { Choosing } from '../reports/use-report-choices';

export function LetterScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: Id }>();
  const project = useRead(getProject, projectId);
  const words = useRead(getLetter, projectId);
  const setup = usePaperChoices(projectId);
  if (!project || words === undefined || !setup)
    return <AbsentScreen noun="project" record={project} />;
  return <Letter {...{ project, words, ...setup }} />;
}

interface Props {
  project: Project;
  words: LetterWords | null;
  inspector: Inspector;
  choosing: Choosing;
}

function Letter({ project, words, inspector, choosing }: Props): ReactElement {
  const today = useToday();
  const paper = usePaper(project.id);
  const { form, isReady, save } = useLetterForm(project.id, words);
  const generate = useAction(() =>
    form.handleSubmit(async ({ statement }) => {
      if (!statement.trim())
        return form.setError('statement', { message: NO_STATEMENT }, { shouldFocus: true });
      await save();
      paper.generate(letterChoices(project.id, choosing.choices));
    })(),
  );
  const actions = (
    <>
      <Notice kind="error" message={paper.failure} />
      <Text variant="small" tone="textMuted" numberOfLines={2}>
        {choosing.choices.signature ? `Signed by ${inspector.name}` : 'Unsigned'}
      </Text>
      <Button kind="main" icon={FileText} label="Generate" onPress={generate} />
    </>
  );
  return (
    <FormProvider {...form}>
      <Screen title="Final letter" subtitle={project.name}>
        {paper.view ??
          (isReady && (
            <ScrollBody actions={actions}>
              <Notice kind="warning" message={expiryWarning(inspector, today)} />
              <LastIssue projectId={project.id} />
              <FormText
                multiline
                name="addressee"
                label={LETTER_LABELS.addressee}
                hint="Name and address."
                autoCapitalize="words"
              />
              <FormText name="subject" label={LETTER_LABELS.subject} />
              <FormText
                multiline
                name="statement"
                label={LETTER_LABELS.statement}
                hint="In your own words. Kept as you type."
                style={styles.statement}
              />
              <FormText name="copiesTo" label={LETTER_LABELS.copiesTo} autoCapitalize="words" />
              <Deferred>
                <PrintedWithLetter projectId={project.id} />
                <Section title="Signature">
                  <SignatureChoice noun="letter" {...{ inspector, choosing }} />
                </Section>
                <PaperSizeChoice choosing={choosing} />
              </Deferred>
            </ScrollBody>
          ))}
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({ statement: { minHeight: 180 } });
