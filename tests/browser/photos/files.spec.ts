import { readFileSync, writeFileSync } from 'node:fs';

import { GPS_TEXT, pngHeader } from '../../support/files/exif';
import { hasSamples, samplePath } from '../../support/files/samples';
import {
  addAndRead,
  choosePhotos,
  difference,
  lookAt,
  metadataMarkers,
  paint,
  paintTurned,
  thumbnails,
  upload,
} from '../support/photos';
import { createProject } from '../support/projects';
import { storedPaths } from '../support/stored-files';
import { expect, test } from '../support/test';
import { addWeld, openWeld, startEntry } from '../support/welds';

test.beforeEach(async ({ page }) => {
  await createProject(page);
  await addWeld(page);
  await openWeld(page, 'W-001');
  await startEntry(page);
});

test('all eight orientations are stored upright, in two sizes, without GPS', async ({ page }) => {
  const upright = await paint(page, 400, 300);
  for (let orientation = 1; orientation <= 8; orientation++) {
    const tagged = await paintTurned(page, 2000, 1500, orientation);
    expect(metadataMarkers(tagged)).toEqual([0xe1]);
    const { large, small } = await addAndRead(page, upload('camera.jpg', tagged));
    expect((await lookAt(page, large, 1)).size).toEqual([1600, 1200]);
    expect((await lookAt(page, small, 1)).size).toEqual([640, 480]);
    for (const copy of [large, small]) {
      expect(await difference(page, copy, upright), `orientation ${orientation}`).toBeLessThan(4);
      expect(metadataMarkers(copy)).toEqual([]);
      expect(copy.includes(GPS_TEXT)).toBe(false);
    }
  }
});

test('a small picture is not enlarged, and its transparency becomes white', async ({ page }) => {
  const colours = ['transparent', 'black', 'black', 'transparent'];
  const clear = await paint(page, 300, 200, { colours, type: 'image/png' });
  const { large } = await addAndRead(page, upload('sketch.png', clear));
  expect((await lookAt(page, large, 1)).size).toEqual([300, 200]);
  const onWhite = await paint(page, 300, 200, { colours: ['white', 'black', 'black', 'white'] });
  expect(await difference(page, large, onWhite)).toBeLessThan(2);
});

test('each bad file names itself and its cause, and the good ones are kept', async ({
  page,
}, info) => {
  const good = await paint(page, 1200, 900);
  const files = {
    'first.jpg': good,
    'heavy.jpg': Buffer.concat([good], 50 * 1024 * 1024 + 1),
    'vast.png': pngHeader(20_000, 10_001),
    'notes.jpg': Buffer.from('Not a picture at all.'),
    'empty.jpg': Buffer.alloc(0),
    'hollow.png': pngHeader(800, 600),
    'cut.jpg': good.subarray(0, good.length / 2),
    'last.jpg': good,
  };
  for (const [name, bytes] of Object.entries(files)) writeFileSync(info.outputPath(name), bytes);
  await choosePhotos(
    page,
    Object.keys(files).map((name) => info.outputPath(name)),
  );

  await expect(thumbnails(page)).toHaveCount(2);
  for (const message of [
    '“heavy.jpg” is over 50 MB',
    '“vast.png” is over 200 megapixels',
    '“notes.jpg” is not a picture',
    '“empty.jpg” is not a picture',
    '“hollow.png” is damaged',
    '“cut.jpg” is damaged',
  ]) {
    await expect(page.getByRole('alert')).toContainText(message);
  }
  expect(await storedPaths(page, 'photos/')).toHaveLength(4);
});

test.describe('real files', () => {
  test.skip(!hasSamples, 'The samples folder is absent.');
  const sample = (name: string) => upload(name, readFileSync(samplePath(`photos/${name}`)));

  test('the eight orientations of one scene all come out as the first', async ({ page }) => {
    const upright = sample('Landscape_1.jpg').buffer;
    for (let orientation = 1; orientation <= 8; orientation++) {
      const { large } = await addAndRead(page, sample(`Landscape_${orientation}.jpg`));
      expect((await lookAt(page, large, 1)).size).toEqual([1600, 1067]);
      expect(metadataMarkers(large)).toEqual([]);
      expect(await difference(page, large, upright), `orientation ${orientation}`).toBeLessThan(4);
    }
  });

  test('CMYK, WebP, progressive, transparent and GPS-tagged files look as they did', async ({
    page,
  }) => {
    for (const [name, size] of Object.entries({
      'cmyk.jpg': [640, 682],
      'derived-photo.webp': [1600, 1200],
      'derived-progressive.jpg': [1600, 1200],
      'derived-transparent-drawing.png': [1600, 1131],
      'iphone6-gps.jpg': [1600, 1200],
    })) {
      const { large, small } = await addAndRead(page, sample(name));
      expect((await lookAt(page, large, 1)).size, name).toEqual(size);
      expect(await difference(page, large, sample(name).buffer), name).toBeLessThan(4);
      expect([large, small].flatMap(metadataMarkers), name).toEqual([]);
    }
  });

  test('a HEIC file is refused for its format, which this browser cannot open', async ({
    page,
  }) => {
    await choosePhotos(page, [sample('iphone13-rotated.heic')]);
    await expect(page.getByRole('alert')).toContainText(
      '“iphone13-rotated.heic” is in HEIC format',
    );
    expect(await storedPaths(page, 'photos/')).toEqual([]);
  });
});
