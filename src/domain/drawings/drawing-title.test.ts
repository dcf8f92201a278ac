import { suggestTitle } from './drawing-title';

test.each([
  ['S-101_Roof_plan.PDF', undefined, 'S-101 Roof plan'],
  ['Frames rev 1.2.pdf', 3, 'Frames rev 1.2, page 3'],
  ['Scan of column C4.png', undefined, 'Scan of column C4'],
  ['IMG_2041.HEIC', undefined, 'Drawing 2'],
  ['Camera picture', undefined, 'Drawing 2'],
  ['7183098c-edc9-4f56-a3c0-33a5b1606dca.jpg', undefined, 'Drawing 2'],
  ['.pdf', 3, 'Drawing 2'],
])('%s, page %s, is offered as "%s"', (fileName, page, title) => {
  expect(suggestTitle(fileName, 2, page)).toBe(title);
});
