import SkipForward from 'lucide-react-native/icons/skip-forward';
import Undo from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';

import type { MapWeld } from '@/domain/map/map-weld';
import { waitingIn } from '@/domain/pins/place-queue';
import { countOf, joinParts } from '@/domain/records/wording';
import type { Point } from '@/lib/plane';
import { Button } from '@/ui/button';
import { ON_ESCAPE } from '@/ui/escape';
import { goBack } from '@/ui/header';
import { layout, Stack } from '@/ui/layout';

import { ToolButton } from '../map-bar';
import { BROWSE, type Behaviour, type MapTools } from './mode';
import { NextDrawing, QueueEnd } from './queue-end';

const TAP_JOINT = 'Tap its joint, or use the crosshair.';

/** Asks for the place of the one weld that the map was opened for, and goes back. */
export function place(map: MapTools, weld: MapWeld): Behaviour {
  const put = async (pin: Point): Promise<void> => {
    // Leaving the mode at once keeps a second tap from going back twice.
    map.setMode(BROWSE);
    if (await map.arrange(weld, { pin, balloon: null })) goBack();
    else map.setMode({ kind: 'place', weldId: weld.id });
  };
  return {
    prompt: { title: `Place weld ${weld.code}`, advice: TAP_JOINT },
    hasCrosshair: true,
    featuredId: weld.id,
    input: { onTap: (touch) => map.snap(touch, put) },
    bar: (
      <>
        <ToolButton {...ON_ESCAPE} label="Cancel" icon={X} onPress={goBack} />
        <Button
          kind="main"
          label="Place here"
          style={layout.fill}
          onPress={() => void put(map.camera.middle())}
        />
      </>
    ),
  };
}

/** Names each weld that has no pin in turn, and one tap places it. */
export function queue({ placer, ...map }: MapTools): Behaviour {
  const waiting = placer.queue ? waitingIn(placer.queue) : [];
  const weld = placer.queue?.current;
  const last = placer.queue?.placed.at(-1);
  const stop = (): void => {
    placer.end();
    map.setMode(BROWSE);
  };
  const undo = (
    <ToolButton label="Undo" repeats icon={Undo} disabled={!last} onPress={placer.undo} />
  );

  if (!weld) {
    return {
      prompt: placer.queue && {
        title: 'All placed',
        advice: 'This drawing has no weld left to pin.',
      },
      featuredId: last?.id,
      input: { onTap: () => undefined },
      bar: (
        <>
          {undo}
          <QueueEnd drawing={map.drawing} onDone={stop} />
        </>
      ),
    };
  }
  const hasOthers = waiting.length > 1;
  return {
    prompt: {
      title: joinParts(`Weld ${weld.code}`, countOf(waiting.length, 'left', 'left')),
      advice: weld.drawingId ? TAP_JOINT : 'On no drawing yet. Tap its joint.',
    },
    hasCrosshair: true,
    featuredId: last?.id,
    input: { onTap: (touch) => map.snap(touch, placer.put) },
    offer: (
      <Stack gap="s">
        {/* Offers the next drawing when the welds left have none, since they may belong on another. */}
        {waiting.every(({ drawingId }) => !drawingId) && <NextDrawing drawing={map.drawing} />}
        {hasOthers && (
          <Button
            label="Another weld"
            onPress={() => map.pickFrom('Welds to place', waiting, ({ id }) => placer.goTo(id))}
          />
        )}
      </Stack>
    ),
    bar: (
      <>
        <ToolButton {...ON_ESCAPE} label="Stop" icon={X} onPress={stop} />
        {undo}
        <ToolButton
          label="Skip"
          repeats
          icon={SkipForward}
          disabled={!hasOthers}
          onPress={placer.skip}
        />
        <Button
          kind="main"
          label="Place here"
          style={layout.fill}
          onPress={() => placer.put(map.camera.middle())}
        />
      </>
    ),
  };
}
