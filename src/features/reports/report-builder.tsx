import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { RegisteredDrawing } from '@/data/queries/drawings';
import type { Draft } from '@/data/queries/reports';
import { expiryWarning } from '@/domain/certificate';
import { dayOf } from '@/domain/dates';
import type { Inspector } from '@/domain/records';
import { Button } from '@/ui/button';
import { Section } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { ScrollBody } from '@/ui/scroll-body';
import { Text } from '@/ui/text';
import { Toggle } from '@/ui/toggle';

import { useStore } from '../store/store-context';
import { describeDraft } from './draft-words';
import { DrawingChoices } from './drawing-choices';
import { SignatureChoice } from './signature-choice';
import type { Choosing } from './use-report-choices';

interface Props {
  inspector: Inspector;
  drawings: readonly RegisteredDrawing[];
  draft: Draft | null;
  choosing: Choosing;
  failure: string | null;
  onOpenDraft: () => void;
  onGenerate: () => void;
}

export function ReportBuilder(props: Props): ReactElement {
  const { inspector, drawings, draft, choosing, failure, onOpenDraft, onGenerate } = props;
  const { choices, change } = choosing;
  const today = dayOf(useStore().now());
  return (
    <ScrollBody
      actions={
        <>
          <Notice kind="error" message={failure} />
          <Text variant="small" tone="inkSoft" numberOfLines={1}>
            {choices.signature ? `Signed by ${inspector.name}` : 'Unsigned'}
          </Text>
          <Button kind="main" icon={FileText} label="Generate" onPress={onGenerate} />
        </>
      }
    >
      <Notice kind="warning" message={expiryWarning(inspector, today)} />
      {draft?.isCurrent && (
        <Notice message={`Last report: ${describeDraft(draft)}`}>
          <Button label="Open last report" onPress={onOpenDraft} />
        </Notice>
      )}
      {draft?.isCurrent === false && (
        <Notice message="The records have changed since the last report. Generate it again." />
      )}
      <View>
        <Toggle
          role="switch"
          label="Photos"
          isOn={choices.hasPhotos}
          onChange={(hasPhotos) => change({ hasPhotos })}
        />
        <Toggle
          role="switch"
          label="Inspection history"
          detail={choices.hasHistory ? 'Every entry of each weld' : 'Latest entries only'}
          isOn={choices.hasHistory}
          onChange={(hasHistory) => change({ hasHistory })}
        />
      </View>
      <Section title="Signature">
        <SignatureChoice inspector={inspector} choosing={choosing} />
      </Section>
      <DrawingChoices drawings={drawings} choosing={choosing} />
    </ScrollBody>
  );
}
