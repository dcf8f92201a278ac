// The steel of a T-joint with a fillet weld, in millimetres. `x` runs along the weld, `v` across
// it (up the standing plate when positive), and height is measured out of the corner.
export const mix = (a, b, t) => a + (b - a) * t;
export const blend = (a, b, t) => a.map((channel, index) => mix(channel, b[index], t));

export function smooth(from, to, value) {
  const t = Math.min(1, Math.max(0, (value - from) / (to - from)));
  return t * t * (3 - 2 * t);
}

export function hash(x, y) {
  let n = Math.imul(x, 374761393) + Math.imul(y, 668265263);
  n = Math.imul(n ^ (n >>> 13), 1274126177);
  return ((n ^ (n >>> 16)) >>> 0) / 2 ** 32;
}

/** Smooth noise from -0.5 to 0.5. */
export function noise(x, y) {
  const [i, j] = [Math.floor(x), Math.floor(y)];
  const [s, t] = [smooth(0, 1, x - i), smooth(0, 1, y - j)];
  const row = (at) => mix(hash(i, at), hash(i + 1, at), s);
  return mix(row(j), row(j + 1), t) - 0.5;
}

function cloud(x, y) {
  let sum = 0;
  for (let scale = 1; scale < 40; scale *= 2.1) {
    sum += noise((0.8 * x + 0.6 * y) * scale + scale, (0.8 * y - 0.6 * x) * scale) / scale ** 0.7;
  }
  return sum;
}

/** The height of at most one dome per cell, where `share` of the cells have one. */
function domes(x, y, cell, share, radius) {
  const [i, j] = [Math.floor(x / cell), Math.floor(y / cell)];
  if (hash(i + 91, j) > share) return 0;
  const size = radius * (0.3 + 0.7 * hash(i, j + 17) ** 2);
  const dx = x - cell * (i + 0.25 + 0.5 * hash(i + 3, j + 5));
  const dy = y - cell * (j + 0.25 + 0.5 * hash(i + 7, j + 11));
  return Math.sqrt(Math.max(0, size * size - dx * dx - dy * dy));
}

export function weldSurface({ leg, seed, undercut, ground, repaired, porous, spatter = 0.1 }) {
  const half = leg / Math.SQRT2;
  const inStretch = (x) => smooth(23, 16, Math.abs(x));
  const rippleAt = (x, v) =>
    (x + 3.4 * (v / half) ** 2) / 1.45 +
    1.1 * noise(x / 3.5 + seed, v / 14) +
    0.25 * noise(x, v / 2);
  const grinding = (x, v) =>
    ground || repaired
      ? smooth(1.05, 0.85, Math.hypot(x / 29, (v - half - 1) / 6) + 0.2 * noise(x / 6, v * 2))
      : 0;

  const bead = (x, v) =>
    half +
    1.25 * (1 - (v / half) ** 2) +
    0.55 * noise(x / 6 + seed, v / 9) +
    0.18 * noise(x / 1.6, v / 5);
  const repairPass = (x, v) =>
    repaired
      ? half +
        2 -
        0.13 * (v - half + 0.2) ** 2 +
        0.62 * (v - half) -
        (x / 22) ** 10 +
        0.3 * noise(x / 3, 7)
      : 0;
  const weld = (x, v) => Math.max(bead(x, v), repairPass(x, v));
  const outline = (x, v) => Math.max(Math.abs(v), weld(x, v));

  const groove = (x, v) =>
    undercut
      ? inStretch(x) *
        (0.9 + noise(x / 2.2, 3)) *
        Math.exp(-(((v - half - 0.45 - 0.6 * noise(x / 2.5, 9)) / 0.75) ** 2))
      : 0;
  const pores = (x, v) =>
    porous && Math.abs(v) < half - 1
      ? domes(x, v + 1.3, 2.9, 0.8 * smooth(13, 5, Math.abs(Math.floor(x / 2.9) * 2.9)), 0.75)
      : 0;
  const drops = (x, v) => (Math.abs(v) > half + 1 ? domes(x + seed * 9, v, 3.4, spatter, 0.6) : 0);

  /** Height, colour and polish at one point. */
  function at(x, v) {
    const isRepair = repairPass(x, v) > Math.max(bead(x, v), Math.abs(v));
    const onWeld = smooth(-0.05, 0.2, weld(x, v) - Math.abs(v));
    const bright = isRepair ? 0 : grinding(x, v);
    const phase = isRepair ? rippleAt(x * 1.25, (v - half + 0.6) * 1.5) : rippleAt(x, v);
    const ripple = Math.sin(2 * Math.PI * phase + 0.7 * Math.sin(2 * Math.PI * phase));
    const scratch = noise(x / 5 + v / 3, (v + x * 0.45 + x * x * 0.004) * 7);
    const [pit, drop] = [groove(x, v) + 1.4 * pores(x, v), bright ? 0 : drops(x, v)];
    const texture = mix(
      0.03 * noise(x * 3.5, v * 5) + 0.05 * cloud(x / 1.5, v),
      ripple * (0.06 + 0.06 * noise(x / 2, v / 4)),
      onWeld,
    );
    const hollow = ground ? 1.3 * inStretch(x) * Math.exp(-(((v - half) / 2.2) ** 2)) : 0;
    const height = outline(x, v) - pit - hollow + drop + mix(texture, 0.035 * scratch, bright);
    return { height, onWeld, bright, ripple, scratch, pit, drop, isRepair };
  }

  function finish(x, v, { onWeld, bright, ripple, scratch, pit, drop, isRepair }) {
    const [mottle, away] = [cloud(x / 16 + seed, v / 9), Math.abs(v) - half];
    let plate = blend([0.085, 0.1, 0.12], [0.17, 0.185, 0.205], smooth(-0.6, 0.6, mottle));
    plate = blend(
      plate,
      [0.2, 0.1, 0.05],
      0.55 * smooth(0.25, 0.8, cloud(x / 7, v / 5 + 40 + seed)),
    );
    plate = blend(plate, [0.19, 0.13, 0.075], 0.6 * smooth(8, 3, away + 4 * mottle));
    plate = blend(plate, [0.05, 0.065, 0.11], 0.7 * smooth(3.6, 1, away + 2 * mottle));
    plate = blend(
      plate,
      [0.3, 0.3, 0.31],
      0.5 * smooth(0.42, 0.48, noise(x / 30 + seed, v * 4 + x * 0.6)),
    );
    plate = plate.map((channel) => channel * (1 + 0.45 * cloud(x / 1.2, v + 9)));
    let metal = blend(
      [0.3, 0.31, 0.34],
      [0.36, 0.29, 0.19],
      smooth(-0.3, 0.5, mottle + (v / half) ** 2 / 3),
    );
    metal = isRepair ? [0.42, 0.42, 0.44] : metal;
    let colour = blend(plate, metal, Math.max(onWeld, drop > 0 ? 0.7 : smooth(0.05, 0.2, pit)));
    colour = blend(
      colour,
      [0.5, 0.52, 0.55].map((c) => c * (1 + 0.6 * scratch)),
      bright,
    );
    const toe = 1 - 0.7 * (1 - bright) * Math.exp(-(((weld(x, v) - Math.abs(v)) / 0.3) ** 2));
    const shade =
      toe *
      (1 - (porous ? 0.97 : 0.72) * smooth(0.25, 0.8, pit)) *
      (1 + 0.14 * ripple * onWeld * (1 - bright));
    return { colour, shade, polish: Math.max(onWeld, bright, drop > 0 || pit > 0.1 ? 1 : 0.2) };
  }

  return { outline, at, finish };
}
