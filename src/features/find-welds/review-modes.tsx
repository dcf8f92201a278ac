import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { isDoubtful, type Proposal, type SheetRecords } from '@/domain/proposals/proposal';
import { isToPlace } from '@/domain/proposals/proposals';
import type { Drawing } from '@/domain/records';
import type { Finding } from '@/jobs/weld-finder/find-welds';
import type { Point } from '@/lib/plane';
import { Button } from '@/ui/button';
import { goBack } from '@/ui/header';
import { layout, Stack } from '@/ui/layout';
import type { Camera } from '@/ui/zoom/use-camera';

import { reviewPrompt } from './review-prompt';
import { ToolButton } from '../map/map-bar';
import { aimAtJoint } from '../map/modes/add';
import type { Behaviour } from '../map/modes/mode';

/** What a tap on the sheet does. */
export type ReviewTool = 'toggle' | 'edit' | 'aim';

interface Review {
  drawing: Drawing;
  finding: Finding;
  records: SheetRecords;
  proposals: Proposal[];
  camera: Camera;
  tool: ReviewTool;
  /** The user has neither corrected nor zoomed, and so may still need a hint. */
  isUntouched: boolean;
  setTool(tool: ReviewTool): void;
  add(place: Point): void;
  toggle(id: string): void;
  open(id: string): void;
  checkAll(): void;
  save(): void;
  /** Given in a set. */
  skip: (() => void) | undefined;
}

const EDITING = { title: 'Edit IDs', advice: 'Tap a weld to change its ID.' };
const MAIN = { kind: 'main', style: layout.fill } as const;

const skipButton = (skip: Review['skip']): ReactNode =>
  skip && <ToolButton label="Skip" icon={SkipForward} onPress={skip} />;

export function searching(skip: Review['skip']): Behaviour {
  return {
    prompt: { title: 'Looking for weld dots', advice: 'You see them before anything is saved.' },
    input: { onTap: () => undefined },
    bar: (
      <>
        <ToolButton label="Cancel" icon={X} onPress={goBack} />
        {skipButton(skip)}
        <Button {...MAIN} label="Searching" isBusy disabled onPress={() => undefined} />
      </>
    ),
  };
}

function hintOf({ finding, proposals, tool, isUntouched }: Review): string | undefined {
  if (!isUntouched || tool === 'edit') return undefined;
  if ('failure' in finding) return finding.failure;
  return proposals.length > 0 ? 'Tap to remove or add a weld.' : undefined;
}

function offerOf({ drawing, records, proposals, checkAll, skip }: Review): ReactNode {
  const doubtful = proposals.filter(isDoubtful).length;
  // With no number to go by, the log's welds are best placed on the whole sheet, one tap each.
  const isPlaceQuicker = records.welds.some(isToPlace) && !proposals.some(({ weldId }) => weldId);
  if (doubtful === 0 && !isPlaceQuicker) return undefined;
  const queue = `/drawings/${drawing.id}?queue=1` as const;
  return (
    <Stack gap="s" style={{ flexShrink: 1 }}>
      {isPlaceQuicker && (
        <Button
          label="Place by hand"
          onPress={() => (skip ? router.push(queue) : router.dismissTo(queue))}
        />
      )}
      {doubtful > 0 && <Button label={`Check ${doubtful}`} onPress={checkAll} />}
    </Stack>
  );
}

export function reviewing(review: Review): Behaviour {
  const { finding, records, proposals, tool, setTool, skip } = review;
  if (tool === 'aim') {
    return aimAtJoint(review.camera, {
      onCancel: () => setTool('toggle'),
      onAdd(place) {
        review.add(place);
        setTool('toggle');
      },
    });
  }
  const isEditing = tool === 'edit';
  const hasAny = proposals.some(({ isLeftOut }) => !isLeftOut);
  return {
    prompt: isEditing ? EDITING : reviewPrompt(finding, proposals, records),
    hint: hintOf(review),
    offer: offerOf(review),
    input: {
      onTap({ welds: near, place }) {
        const tapped = near.find((weld) => proposals.some(({ id }) => id === weld.id));
        if (tapped) (isEditing ? review.open : review.toggle)(tapped.id);
        else if (place && near.length === 0 && !isEditing) review.add(place);
      },
    },
    bar: (
      <>
        <ToolButton label="Add" icon={Plus} onPress={() => setTool('aim')} />
        <ToolButton
          label="Edit IDs"
          icon={Pencil}
          isOn={isEditing}
          disabled={!isEditing && proposals.length === 0}
          onPress={() => setTool(isEditing ? 'toggle' : 'edit')}
        />
        {hasAny && skipButton(skip)}
        {hasAny ? (
          <Button {...MAIN} label="Save" onPress={() => review.save()} />
        ) : (
          <Button {...MAIN} label={skip ? 'Next drawing' : 'Done'} onPress={skip ?? goBack} />
        )}
      </>
    ),
  };
}
