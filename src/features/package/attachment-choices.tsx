import { router } from 'expo-router';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { citedByText, type CitedAttachment } from '@/domain/attachments/citations';
import { includedAttachments, packAttachments, type PackagePreset } from '@/domain/package/package';
import type { Id } from '@/domain/records';
import { Button } from '@/ui/button';
import { Fold } from '@/ui/fold';
import { Toggle } from '@/ui/toggle';

import { Paged } from '../weld-log/paged';

interface Props {
  projectId: Id;
  attachments: readonly CitedAttachment[];
  preset: PackagePreset;
  changePreset: (some: Partial<PackagePreset>) => void;
}

export function AttachmentChoices({
  projectId,
  attachments,
  preset,
  changePreset,
}: Props): ReactElement {
  const { hasAttachments, omittedAttachmentIds: omitted } = preset;
  const packed = packAttachments(attachments, preset);
  const summary = `${includedAttachments(packed).length} of ${packed.length} included`;
  return (
    <Fold title="Attachments" summary={packed.length > 0 ? summary : 'None for these welds'}>
      <Button
        icon={Paperclip}
        label="Open attachments"
        onPress={() => router.navigate(`/projects/${projectId}/attachments`)}
      />
      {packed.length > 0 && (
        <View>
          <Toggle
            role="switch"
            label="Include attachments"
            detail="Those left out are still listed."
            isOn={hasAttachments}
            onChange={(isOn) => changePreset({ hasAttachments: isOn })}
          />
          {hasAttachments && (
            <Paged items={packed} first={20}>
              {({ id, name, citations, absence }) => (
                <Toggle
                  key={id}
                  role="checkbox"
                  label={name}
                  detail={citedByText(citations, 3)}
                  isOn={!absence}
                  onChange={(isOn) =>
                    changePreset({
                      omittedAttachmentIds: isOn
                        ? omitted.filter((other) => other !== id)
                        : [...omitted, id],
                    })
                  }
                />
              )}
            </Paged>
          )}
        </View>
      )}
    </Fold>
  );
}
