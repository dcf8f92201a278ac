import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StoredImage } from '@/app-kit/files/stored-image';
import type { Sheet } from '@/domain/records';
import { inProse } from '@/domain/records/wording';
import { boundsOf, boxAround, centreOf, type Box, type Point } from '@/lib/plane';
import { Text } from '@/ui/text';
import { color } from '@/ui/tokens';

const ASPECT = 1.8;
/** Of the sheet's width: enough to know the place, and close enough to tell two joints apart. */
const LEAST_SHOWN = 0.25;
const [LETTER, DOT, STEM] = [26, 10, 10];

interface Props {
  sheet: Sheet;
  pins: { pin: Point; letter: string }[];
}

/** In fractions of the sheet, with room around the pins for their letters. */
function partShown({ sheet, pins }: Props): Box {
  const bounds = boundsOf(pins.map(({ pin }) => pin));
  const heightPerWidth = sheet.widthPx / sheet.heightPx / ASPECT;
  const width = Math.max(LEAST_SHOWN, 1.3 * bounds.width, (1.9 * bounds.height) / heightPerWidth);
  return boxAround(centreOf(bounds), { width, height: width * heightPerWidth });
}

const percent = (fraction: number): `${number}%` => `${100 * fraction}%`;

export function PinLetter({ letter }: { letter: string }): ReactElement {
  return (
    <View style={styles.letter}>
      <Text variant="label" tone="paper" maxFontSizeMultiplier={1}>
        {letter}
      </Text>
    </View>
  );
}

export function PinsCloseUp({ sheet, pins }: Props): ReactElement {
  const shown = partShown({ sheet, pins });
  const placeOf = ({ x, y }: Point): Record<'left' | 'top', `${number}%`> => ({
    left: percent((x - shown.x) / shown.width),
    top: percent((y - shown.y) / shown.height),
  });
  const whole = { width: percent(1 / shown.width), height: percent(1 / shown.height) };
  // The upper pin's letter stands above it and the other's below, so they never overlap.
  const downwards = [...pins].sort((a, b) => a.pin.y - b.pin.y);
  return (
    <View
      accessible
      role="img"
      aria-label={`The drawing around ${inProse(pins.map(({ letter }) => `pin ${letter}`))}`}
      style={styles.frame}
    >
      <StoredImage
        path={sheet.imagePath}
        alt=""
        contentFit="fill"
        style={[styles.sheet, placeOf({ x: 0, y: 0 }), whole]}
      />
      {downwards.map(({ pin, letter }, at) => (
        <View key={letter} style={[styles.pin, placeOf(pin), at === 0 && styles.above]}>
          <View style={styles.dot} />
          <View style={styles.stem} />
          <PinLetter letter={letter} />
        </View>
      ))}
    </View>
  );
}

const mark = { borderWidth: 1.5, borderColor: color.paper, backgroundColor: color.text };

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: 480,
    aspectRatio: ASPECT,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: color.border,
    backgroundColor: color.ground,
  },
  sheet: { position: 'absolute', backgroundColor: color.paper },
  pin: { position: 'absolute', alignItems: 'center', marginLeft: -LETTER / 2, marginTop: -DOT / 2 },
  above: { flexDirection: 'column-reverse', marginTop: -(LETTER + STEM + DOT / 2) },
  dot: { ...mark, width: DOT, height: DOT, borderRadius: DOT / 2 },
  stem: { width: 2, height: STEM, backgroundColor: color.text },
  letter: {
    ...mark,
    width: LETTER,
    height: LETTER,
    borderRadius: LETTER / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
