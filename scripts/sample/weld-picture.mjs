// Ray-traces a close-up of a weld. Runs in a browser, whose canvas gives lettering, blur and JPEG.
import { blend, hash, mix, noise, smooth, weldSurface } from './weld-surface.mjs';

const [WIDTH, HEIGHT] = [1280, 960];
const TEXELS = 12;

const dot = (a, b) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
const plus = (a, b, times = 1) => [a[0] + b[0] * times, a[1] + b[1] * times, a[2] + b[2] * times];
const unit = (a) => plus([0, 0, 0], a, 1 / Math.sqrt(dot(a, a)));
const cross = ([a, b, c], [d, e, f]) => [b * f - c * e, c * d - a * f, a * e - b * d];
/** From [along the weld, out along the flat plate, up] to the surface's own axes. */
const inJoint = ([x, out, up]) => [x, (up - out) / Math.SQRT2, (up + out) / Math.SQRT2];
const [UP, LAMP] = [inJoint([0, 0, 1]), unit(inJoint([-0.62, 0.42, 0.66]))];

/** Paints on a 160 mm square, and returns the ink's cover at any point of it. */
function stencil(paint) {
  const side = 160 * TEXELS;
  const pen = new OffscreenCanvas(side, side).getContext('2d');
  pen.setTransform(TEXELS, 0, 0, TEXELS, side / 2, side / 2);
  Object.assign(pen, { lineCap: 'round', lineJoin: 'round', lineWidth: 0.9, filter: 'blur(1px)' });
  paint(pen);
  const { data } = pen.getImageData(0, 0, side, side);
  const texel = (mm) => Math.min(side - 1, Math.max(0, Math.round(mm * TEXELS + side / 2)));
  return (x, y) => data[4 * (texel(y) * side + texel(x)) + 3] / 255;
}

const paintMarks = ({ weldId, isMarked }) =>
  stencil((pen) => {
    pen.font = 'italic 8.5px Plex';
    pen.lineWidth = 0.35;
    pen.fillText(weldId, -16, -20);
    pen.strokeText(weldId, -16, -20);
    pen.lineWidth = 1;
    if (isMarked) pen.stroke(new Path2D('M-21 -12L-20.4 -16.6Q0 -17.6 20.5 -16.4L21 -12'));
  });

/** A leaf of a fillet gauge, standing square across the weld. */
function gaugeLeaf({ leg, label, metric }) {
  const body = stencil((pen) =>
    pen.fill(new Path2D(`M0.15 ${-leg}A${leg} ${leg} 0 0 1 ${leg} -0.15H75V-23H6L0.15 -17Z`)),
  );
  const etching = stencil((pen) => {
    pen.font = '600 7px Plex';
    pen.fillText(label, 14, -13);
    pen.font = '600 3.6px Plex';
    pen.fillText(metric, 14.5, -7.5);
    pen.fillRect(0, -leg - 0.4, 5, 0.3);
    pen.fill(new Path2D('M47 -12.5a3 3 0 1 0 0 0.01'));
  });
  return (from, direction) => {
    const distance = -from[0] / direction[0];
    const [, v, height] = plus(from, direction, distance);
    const [out, up] = [(height - v) / Math.SQRT2, (height + v) / Math.SQRT2];
    const sheen = 0.42 + 0.2 * Math.sin(out / 11 + up / 17) + 0.1 * noise(out / 9, up * 9);
    const edge = 1 + 1.1 * (body(out, 0.3 - up) - body(out, -0.3 - up));
    const grey = sheen * edge * (1 - 0.94 * etching(out, -up));
    return {
      distance,
      cover: distance > 0 ? body(out, -up) : 0,
      colour: [grey, grey * 1.03, grey * 1.08],
    };
  };
}

function light(normal, ray, { colour, shade, polish }, sun) {
  const bounce = plus(ray, normal, -2 * dot(ray, normal));
  const glint = Math.max(0, dot(bounce, LAMP));
  const diffuse = 0.22 + 0.2 * dot(normal, UP) + 1.05 * sun * Math.max(0, dot(normal, LAMP));
  const mirror =
    0.16 + 0.5 * smooth(-0.1, 0.9, dot(bounce, UP)) + sun * (1.3 * glint ** 4 + 3 * glint ** 30);
  return colour.map((channel) => channel * shade * mix(diffuse, mirror, 0.8 * polish));
}

function tracer(scene) {
  const surface = weldSurface(scene);
  const [marks, gauge] = [paintMarks(scene), scene.gauge && gaugeLeaf(scene.gauge)];
  const [eye, target] = [inJoint(scene.eye), inJoint(scene.target)];
  const forward = unit(plus(target, eye, -1));
  const right = unit(cross(forward, UP));
  const down = cross(forward, right);
  const focus = dot(plus(target, eye, -1), forward);

  return (across, below) => {
    const ray = unit(plus(plus(forward, right, across * 0.62), down, below * 0.62));
    let [near, far] = [20, 600];
    for (let step = 0; step < 19; step++) {
      const [x, v, height] = plus(eye, ray, (near + far) / 2);
      if (height > surface.outline(x, v)) near = (near + far) / 2;
      else far = (near + far) / 2;
    }
    const point = plus(eye, ray, near);
    const [x, v] = point;
    const here = surface.at(x, v);
    const slope = (dx, dv) => (here.height - surface.at(x + dx, v + dv).height) / 0.04;
    const finish = surface.finish(x, v, here);
    const paint = marks(
      x + 0.7 * noise(x / 3, v / 2),
      -v * Math.SQRT2 + 0.8 * noise(x / 4, v / 3 + 5),
    );
    finish.colour = blend(
      finish.colour,
      [1.15, 0.85, 0.08],
      paint * (0.8 + 0.4 * noise(x * 3, v * 4)),
    );
    const sun = gauge ? 1 - 0.8 * gauge(point, LAMP).cover : 1;
    const colour = light(unit([slope(0.04, 0), slope(0, 0.04), 1]), ray, finish, sun);
    const leaf = gauge?.(eye, ray);
    const cover = leaf && leaf.distance < near ? leaf.cover : 0;
    const blur = Math.abs(1 - focus / ((cover ? leaf.distance : near) * dot(ray, forward)));
    return { colour: cover ? blend(colour, leaf.colour, cover) : colour, blur };
  };
}

function drawn(source, width, filter = 'none') {
  const pen = new OffscreenCanvas(width, (width * HEIGHT) / WIDTH).getContext('2d');
  Object.assign(pen, { filter, imageSmoothingQuality: 'high' });
  pen.drawImage(source, 0, 0, pen.canvas.width, pen.canvas.height);
  return pen;
}

/** JPEG bytes at each width. */
export async function weldPicture(scene, widths) {
  const trace = tracer(scene);
  const [image, blurs] = [new ImageData(WIDTH, HEIGHT), []];
  for (let pixel = 0; pixel < WIDTH * HEIGHT; pixel++) {
    const [column, row] = [pixel % WIDTH, Math.floor(pixel / WIDTH)];
    const [across, below] = [column / WIDTH - 0.5, (row - HEIGHT / 2) / WIDTH];
    const { colour, blur } = trace(across, below);
    const exposure =
      1.9 * (1 - 1.1 * (across ** 2 + below ** 2)) * (0.97 + 0.06 * hash(column, row));
    image.data.set(
      [...colour.map((c) => 255 * (1 - Math.exp(-c * exposure)) ** 0.56), 255],
      4 * pixel,
    );
    blurs.push(smooth(0.1, 0.35, blur));
  }
  const sharp = await createImageBitmap(image);
  const soft = drawn(sharp, WIDTH, 'blur(3.5px)').getImageData(0, 0, WIDTH, HEIGHT).data;
  image.data.forEach((value, at) => {
    if (at % 4 < 3) image.data[at] = mix(value, soft[at], blurs[at >> 2]);
  });
  const picture = await createImageBitmap(image);
  const encode = (width) =>
    drawn(picture, width).canvas.convertToBlob({ type: 'image/jpeg', quality: 0.7 });
  return Promise.all(widths.map(async (width) => [...(await (await encode(width)).bytes())]));
}
