import Undo from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Drawing } from '@/domain/records';
import { requireApart, type PointMatch } from '@/domain/revisions/alignment';
import { revisionName } from '@/domain/revisions/revisions';
import { describeFailure } from '@/lib/failures';
import type { Point } from '@/lib/plane';
import { Button } from '@/ui/button';
import { ON_ESCAPE } from '@/ui/escape';
import { BarText } from '@/ui/large-text';
import { layout, Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { color, space } from '@/ui/tokens';
import { useCamera } from '@/ui/zoom/use-camera';

import { PointReminder, REMINDER_SIDE } from './point-reminder';
import { NO_WELDS, SheetView } from './sheet-view';
import { ToolButton } from '../map/map-bar';

/** On a phone, a slip of one dp is then under 0.05% of the sheet. */
const AIMING_ZOOM = 6;

const ADVICE = [
  'Tap a corner or a crossing that both revisions have. Slide it under the crosshair.',
  'Tap the same point here, and slide it under the crosshair.',
  'Tap a second point in the same view, as far from the first as you can.',
  'Tap that second point here, and slide it under the crosshair.',
];

interface Props {
  older: Drawing;
  newer: Drawing;
  onMatch: (match: PointMatch) => void;
  onCancel: () => void;
}

/** Four points in turn: the first on the old sheet and on the new, then the second on each. */
export function MatchStep({ older, newer, onMatch, onCancel }: Props): ReactElement {
  const [points, setPoints] = useState<Point[]>([]);
  const [refusal, setRefusal] = useState<string>();
  const [camera, view] = useCamera();
  const isOnNewer = points.length % 2 === 1;
  const drawing = isOnNewer ? newer : older;
  const sought = isOnNewer && points.at(-1);

  function goOn(chosen: Point[]): void {
    const [from, to, secondFrom, secondTo] = chosen;
    if (from && to && secondFrom && secondTo) {
      return onMatch([
        { from, to },
        { from: secondFrom, to: secondTo },
      ]);
    }
    setPoints(chosen);
    setRefusal(undefined);
    camera.fit();
  }

  function setPoint(): void {
    const [point, first] = [camera.middle(), points.at(-2)];
    // The view resets after each point, so a second tap on the button zooms in and sets nothing.
    if (camera.live.get().zoom === 1) return camera.centreOn(point, AIMING_ZOOM);
    try {
      if (first) requireApart(drawing, first, point);
      goOn([...points, point]);
    } catch (error) {
      setRefusal(describeFailure(error));
    }
  }

  return (
    <BarText>
      <Screen title="Match two points" subtitle={`Step ${points.length + 1} of ${ADVICE.length}`}>
        <View style={styles.strip}>
          <Row gap="m" style={[layout.column, styles.advice]}>
            <View aria-live="polite" style={layout.fill}>
              <Text variant="strong">
                Point {points.length < 2 ? 1 : 2} on {revisionName(drawing)}
              </Text>
              <Text
                variant="small"
                tone={refusal ? 'danger' : 'textMuted'}
                role={refusal ? 'alert' : undefined}
              >
                {refusal ?? ADVICE[points.length]}
              </Text>
            </View>
            {sought && <PointReminder sheet={older} point={sought} />}
          </Row>
        </View>
        <SheetView
          {...{ drawing, camera, view }}
          welds={NO_WELDS}
          behaviour={{
            hasCrosshair: true,
            input: { onTap: ({ place }) => place && camera.centreOn(place, AIMING_ZOOM) },
            bar: (
              <>
                <ToolButton {...ON_ESCAPE} label="Cancel" icon={X} onPress={onCancel} />
                <ToolButton
                  label="Undo"
                  repeats
                  icon={Undo}
                  disabled={points.length === 0}
                  onPress={() => goOn(points.slice(0, -1))}
                />
                <Button
                  kind="main"
                  label={view.zoom === 1 ? 'Zoom to aim' : 'Set point'}
                  style={layout.fill}
                  onPress={setPoint}
                />
              </>
            ),
          }}
        />
      </Screen>
    </BarText>
  );
}

const styles = StyleSheet.create({
  strip: { borderBottomWidth: 1, borderColor: color.rule },
  advice: {
    minHeight: REMINDER_SIDE + 2 * space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
  },
});
