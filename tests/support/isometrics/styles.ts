import type { Shape } from './marks';

export interface Style {
  dot: 'polygon' | 'curve' | 'scribble' | 'triangles' | 'oval';
  /** Null for an engineering issue, which has dots and no numbers. */
  numbers: { shape: Shape; as: 'text' | 'strokes' | 'markup'; shop: string; field: string } | null;
  /** Round part numbers, supports and spool marks. */
  partShape: Shape;
  leaderEnd: 'plain' | 'arrow' | 'gap';
  bentShare: number;
  isInsulated: boolean;
}

export const STYLES = {
  engineering: {
    dot: 'polygon',
    numbers: null,
    partShape: 'box',
    leaderEnd: 'arrow',
    bentShare: 0.3,
    isInsulated: true,
  },
  balloonedParts: {
    dot: 'scribble',
    numbers: null,
    partShape: 'circle',
    leaderEnd: 'plain',
    bentShare: 0,
    isInsulated: false,
  },
  circles: {
    dot: 'curve',
    numbers: { shape: 'circle', as: 'text', shop: '', field: '' },
    partShape: 'box',
    leaderEnd: 'plain',
    bentShare: 0,
    isInsulated: false,
  },
  diamonds: {
    dot: 'scribble',
    numbers: { shape: 'diamond', as: 'text', shop: 'S', field: 'F' },
    partShape: 'box',
    leaderEnd: 'arrow',
    bentShare: 0.5,
    isInsulated: true,
  },
  boxes: {
    dot: 'polygon',
    numbers: { shape: 'box', as: 'text', shop: '', field: '' },
    partShape: 'circle',
    leaderEnd: 'gap',
    bentShare: 0.3,
    isInsulated: false,
  },
  strokedEllipses: {
    dot: 'triangles',
    numbers: { shape: 'ellipse', as: 'strokes', shop: '', field: 'FW' },
    partShape: 'hexagon',
    leaderEnd: 'arrow',
    bentShare: 0.3,
    isInsulated: false,
  },
  markups: {
    dot: 'curve',
    numbers: { shape: 'box', as: 'markup', shop: 'W-', field: 'W-' },
    partShape: 'box',
    leaderEnd: 'plain',
    bentShare: 0.5,
    isInsulated: true,
  },
  ovals: {
    dot: 'oval',
    numbers: { shape: 'hexagon', as: 'text', shop: 'BW-', field: 'FW-' },
    partShape: 'box',
    leaderEnd: 'gap',
    bentShare: 0,
    isInsulated: false,
  },
} satisfies Record<string, Style>;

export type StyleName = keyof typeof STYLES;
export const STYLE_NAMES = Object.keys(STYLES) as StyleName[];
