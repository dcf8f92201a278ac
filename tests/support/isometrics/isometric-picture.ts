import { createCanvas, GlobalFonts, type Canvas, type SKRSContext2D } from '@napi-rs/canvas';

import type { Isometric } from './isometric';
import { DEGREE, SHEET, type Mark } from './marks';
import { diceOf } from '../generated/dice';

for (const weight of ['Regular', 'Bold']) {
  GlobalFonts.registerFromPath(
    `node_modules/pdfjs-dist/standard_fonts/LiberationSans-${weight}.ttf`,
    `Sheet${weight}`,
  );
}

function draw(context: SKRSContext2D, mark: Mark) {
  context.save();
  context.beginPath();
  if ('points' in mark) for (const { x, y } of mark.points) context.lineTo(x, y);
  if (mark.kind === 'disc') context.arc(mark.centre.x, mark.centre.y, mark.radius, 0, 2 * Math.PI);
  if (mark.kind === 'line') {
    Object.assign(context, { lineWidth: mark.width, lineCap: 'round', lineJoin: 'round' });
    if (mark.dash) context.setLineDash(mark.dash);
    context.stroke();
  } else if (mark.kind === 'text') {
    context.translate(mark.at.x, mark.at.y);
    context.rotate(mark.angle ?? 0);
    context.font = `${mark.size}px Sheet${mark.isBold ? 'Bold' : 'Regular'}`;
    context.textAlign = mark.isFromLeft ? 'left' : 'center';
    context.fillText(mark.text, 0, 0.36 * mark.size);
  } else context.fill();
  context.restore();
}

/** The sheet as it prints, without its annotations, turned by `skew` radians about its middle. */
export function pictureOf({ marks }: Isometric, dpi: number, skew = 0): Canvas {
  const scale = dpi / 72;
  const canvas = createCanvas(Math.round(SHEET.width * scale), Math.round(SHEET.height * scale));
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = 'black';
  context.translate(canvas.width / 2, canvas.height / 2);
  context.rotate(skew);
  context.scale(scale, scale);
  context.translate(-SHEET.width / 2, -SHEET.height / 2);
  for (const mark of marks) draw(context, mark);
  return canvas;
}

/** A 200 dpi JPEG: skewed, blurred, faded, unevenly lit, noisy and specked. A scan has no text. */
export function scanOf(
  sheet: Isometric,
  seed: number,
): { jpeg: Buffer; welds: Isometric['welds'] } {
  const dice = diceOf(seed);
  const skew = (4 * dice.roll() - 2) * DEGREE;
  const print = pictureOf(sheet, 200, skew);
  const { width, height } = print;
  for (let speck = 0; speck < 300; speck++) {
    const centre = { x: dice.below(SHEET.width), y: dice.below(SHEET.height) };
    draw(print.getContext('2d'), { kind: 'disc', centre, radius: 0.2 + 0.6 * dice.roll() });
  }
  const scan = createCanvas(width, height);
  const context = scan.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.filter = `blur(${0.6 + 0.6 * dice.roll()}px)`;
  context.drawImage(print, 0, 0);
  const pixels = context.getImageData(0, 0, width, height);
  const { data } = pixels;
  const [black, noise] = [15 + dice.below(55), 10 + dice.below(20)];
  for (let at = 0; at < data.length; at += 4) {
    const paper = 245 - (25 * at) / data.length;
    data[at] =
      data[at + 1] =
      data[at + 2] =
        black + (data[at]! * (paper - black)) / 255 + dice.around(noise);
  }
  context.filter = 'none';
  context.putImageData(pixels, 0, 0);

  const welds = sheet.welds.map((weld) => {
    const [x, y] = [(weld.x - 0.5) * width, (weld.y - 0.5) * height];
    const [cos, sin] = [Math.cos(skew), Math.sin(skew)];
    return {
      x: 0.5 + (x * cos - y * sin) / width,
      y: 0.5 + (x * sin + y * cos) / height,
      code: null,
    };
  });
  return { jpeg: scan.toBuffer('image/jpeg', 70), welds };
}
