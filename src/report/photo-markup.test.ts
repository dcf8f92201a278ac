import { readPdf } from '@tests/support/pdf/read-pdf';
import {
  anEntry,
  aPhoto,
  aSnapshot,
  aWeld,
  jpeg,
  reportOf,
} from '@tests/support/reports/report-job';

const mark = (tool, ...xy) => ({ tool, color: 'red', points: xy.map(([x, y]) => ({ x, y })) });

test.each([
  [400, 300],
  [300, 400],
])(
  'markup prints in place on a %d × %d photo, not beyond it, and not on its twin',
  async (widthPx, heightPx) => {
    const markup = [
      mark('arrow', [0.1, 0.1], [0.4, 0.3]),
      mark('freehand', [0.1, 0.9], [0.3, 0.9], [0.5, 0.9]),
      mark('circle', [1, 0.4], [1, 0.8]),
    ];
    const photos = [aPhoto({ widthPx, heightPx, markup }), aPhoto({ widthPx, heightPx })];
    const welds = [aWeld('W-1', { drawingId: null, entries: [anEntry({ photos })] })];
    const picture = jpeg(widthPx, heightPx, '#FFFFFF');
    const bytes = await reportOf(aSnapshot({ welds, drawings: [] }), { 'photo.jpg': picture });
    expect(bytes.includes(picture)).toBe(true);

    const page = readPdf(bytes).pages.find(({ pictures }) => pictures.length > 0);
    const [marked, twin] = page.pictures;
    const probe = (box, x, y) => ({
      page: page.number,
      x: box.x + x * box.width - 1,
      y: box.y + y * box.height - 1,
      width: 2,
      height: 2,
    });
    const radius = (0.2 * heightPx) / widthPx;
    const { colors } = readPdf(bytes, [
      ...[
        [0.11, 0.105],
        [0.4, 0.3],
        [0.3, 0.9],
        [1 - radius, 0.6],
      ].map(([x, y]) => probe(marked, x, y)),
      ...[
        [0.4, 0.7],
        [1 - radius / 2, 0.6],
        [1.025, 0.4],
      ].map(([x, y]) => probe(marked, x, y)),
      probe(twin, 0.4, 0.3),
    ]);
    const seen = colors.map(([red, green]) =>
      red - green > 150 ? 'red' : green > 240 ? 'white' : 'other',
    );
    expect(seen).toEqual([...Array(4).fill('red'), ...Array(4).fill('white')]);
  },
);
