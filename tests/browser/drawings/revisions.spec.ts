import type { Page } from '@playwright/test';

import { color } from '../../../src/ui/tokens';
import { answer, button, field, fill, press, tab, text } from '../support/controls';
import { chooseDrawingFile, drawingPdf, importDrawing, mapHeader } from '../support/drawings';
import { dotPlace, expectDotAt, pin, pinWeld, sheet } from '../support/map';
import { createProject } from '../support/projects';
import {
  chooseRevisionFile,
  colorAt,
  FEATURES,
  issueOfFrame,
  setPoint,
} from '../support/revisions';
import { storedPaths } from '../support/stored-files';
import { expect, test } from '../support/test';

const JOINTS = { 'W-1': FEATURES.leftKnee, 'W-2': FEATURES.rightKnee, 'W-3': FEATURES.detail };

async function openFirstIssue(page: Page, joints: Partial<typeof JOINTS> = JOINTS) {
  const issue = await issueOfFrame();
  await createProject(page);
  await importDrawing(page, issue.file, { number: 'S-101', revision: 'A' });
  for (const [id, joint] of Object.entries(joints)) {
    const { x, y } = issue.placeOf(joint);
    await pinWeld(page, x, y, id);
  }
  return issue;
}

test('a revision that is shifted, rotated and scaled takes each pin along, and can be reverted', async ({
  page,
}) => {
  const a = await openFirstIssue(page);
  const b = await issueOfFrame({
    size: [1000, 640],
    degrees: 14,
    scale: 1.2,
    shift: { x: 60, y: -130 },
    isRevised: true,
  });
  const before = await dotPlace(page, 'W-3');
  await chooseRevisionFile(page, b.file);
  await expect(field(page, 'Revision')).toHaveValue('B');
  await press(page, 'Continue');
  await expect(text(page, 'The sheets do not line up')).toBeVisible();
  await expect(button(page, 'Save')).toBeEnabled();

  await press(page, 'Match points');
  await setPoint(page, a.placeOf(FEATURES.leftFoot));
  await setPoint(page, b.placeOf(FEATURES.leftFoot));
  await setPoint(page, a.placeOf({ x: 190, y: 130 }));
  await expect(page.getByRole('alert')).toContainText('too close together');
  await press(page, 'Fit drawing');
  await setPoint(page, a.placeOf(FEATURES.rightTop));
  await setPoint(page, b.placeOf(FEATURES.rightTop));
  await expect(text(page, '2 pins follow. Off the sheet, to place again: W-3.')).toBeVisible();
  await expect(button(page, 'Save')).toBeEnabled();
  await expect.poll(() => colorAt(page, b.placeOf(FEATURES.brace))).toBe(color.removed);
  expect(await colorAt(page, b.placeOf(FEATURES.post))).toBe(color.added);
  expect(await colorAt(page, b.placeOf({ x: 500, y: 360 }))).toMatch(/^#([0-9A-C].)\1\1$/);
  await press(page, 'Save');

  await expect(button(page, 'Place 1 weld')).toBeVisible();
  await expect(mapHeader(page, 'S-101', 'B')).toBeVisible();
  for (const id of ['W-1', 'W-2'] as const) {
    const [dot, joint] = [await dotPlace(page, id), b.placeOf(JOINTS[id])];
    expect(Math.hypot(dot.x - joint.x, (dot.y - joint.y) * b.shape)).toBeLessThan(0.002);
  }
  await expect.poll(() => storedPaths(page, 'drawings/')).toHaveLength(6);
  const post = b.placeOf(FEATURES.post);
  await pinWeld(page, post.x, post.y, 'W-4');

  await press(page, 'Revisions');
  await press(page, /^Rev A, superseded/);
  await expectDotAt(page, 'W-3', before.x, before.y);
  await expect(pin(page, 'Weld W-4, Pending')).toBeHidden();
  await tab(page, 'Changes').click();
  await expect.poll(() => colorAt(page, post)).toBe(color.added);
  await press(page, 'Done');

  await press(page, 'Revert to Rev A');
  await answer(page, 'Revert');
  await expect(button(page, /^Rev B, reverted/)).toBeVisible();
  await press(page, 'Rev A, current');
  await expectDotAt(page, 'W-3', before.x, before.y);
  const postOnA = a.placeOf(FEATURES.post);
  await expectDotAt(page, 'W-4', postOnA.x, postOnA.y);
  await expect(button(page, /^Place/)).toBeHidden();

  await press(page, 'Revisions');
  await press(page, 'Make Rev B current again');
  await expect(text(page, 'Not on that sheet, to place again: W-3.')).toBeVisible();
  await answer(page, 'Make current');
  await press(page, 'Rev B, current');
  await expectDotAt(page, 'W-4', post.x, post.y);
});

test('two points matched in the other order are put right, and a wrong match is not saved unasked', async ({
  page,
}) => {
  const a = await openFirstIssue(page, { 'W-1': FEATURES.leftKnee });
  const b = await issueOfFrame({ shift: { x: 60, y: -50 }, isRevised: true });
  const { leftFoot, rightTop, post } = FEATURES;
  async function match(first: typeof post, second: typeof post) {
    await press(page, 'Match points');
    for (const point of [
      a.placeOf(leftFoot),
      b.placeOf(first),
      a.placeOf(rightTop),
      b.placeOf(second),
    ])
      await setPoint(page, point);
  }
  await chooseRevisionFile(page, b.file);
  await press(page, 'Continue');

  await match(post, rightTop);
  await expect(text(page, 'With those two points the sheets do not line up')).toBeVisible();
  await press(page, 'Save');
  await answer(page, 'Cancel');

  await match(rightTop, leftFoot);
  await expect(text(page, 'The two points were in the other order')).toBeVisible();
  await press(page, 'Save');
  await button(page, 'Add weld').waitFor();
  const { x, y } = b.placeOf(FEATURES.leftKnee);
  await expectDotAt(page, 'W-1', x, y);
});

test('a drawing that is imported again is offered as a revision, and deleting it gives its number', async ({
  page,
}) => {
  await openFirstIssue(page, { 'W-1': FEATURES.leftKnee });
  await press(page, 'Back');
  const titleBlock = { number: 'S-101', revision: 'C' };
  await chooseDrawingFile(page, (await issueOfFrame({ isRevised: true, titleBlock })).file);
  await expect(text(page, 'S-101 · Rev A is in this project already')).toBeVisible();
  await press(page, 'Add as its revision');
  await button(page, 'Continue').waitFor();
  await press(page, 'Back');
  await press(page, 'Add as its revision');
  await press(page, 'Continue');
  await press(page, 'Save');
  await button(page, 'Add weld').waitFor();
  await press(page, 'Back');
  await expect(button(page, 'Frame, S-101 · Rev C, 1 weld, Supersedes Rev A')).toBeVisible();
  await expect.poll(() => storedPaths(page, 'drawings/')).toHaveLength(6);

  await press(page, /^Options for Frame/);
  await answer(page, 'Delete drawing');
  await expect(text(page, 'Delete S-101 · Rev C · Frame?')).toBeVisible();
});

test('a revision is named from its title block, needs no matching in the same place, and is listed', async ({
  page,
}) => {
  const a = await openFirstIssue(page, { 'W-1': FEATURES.leftKnee });
  const titleBlock = { number: 'S-104', revision: 'C' };
  await chooseRevisionFile(page, (await issueOfFrame({ isRevised: true, titleBlock })).file);
  await expect(field(page, 'Revision')).toHaveValue('C');
  await expect(text(page, 'Its title block reads S-104, not S-101')).toBeVisible();
  await fill(page, { Revision: 'a' });
  await press(page, 'Continue');
  await expect(text(page, 'already has revision A')).toBeVisible();
  await fill(page, { Revision: 'B' });
  await press(page, 'Continue');
  await press(page, 'Save');
  await button(page, 'Add weld').waitFor();
  const { x, y } = a.placeOf(FEATURES.leftKnee);
  await expectDotAt(page, 'W-1', x, y);
  await press(page, 'Back');
  await expect(button(page, 'Frame, S-101 · Rev B, 1 weld, Supersedes Rev A')).toBeVisible();
});

test('a view that has moved on the same paper is noticed, and backing out leaves no file', async ({
  page,
}) => {
  await openFirstIssue(page, { 'W-1': FEATURES.leftKnee });
  const files = await storedPaths(page, 'drawings/');
  await chooseRevisionFile(page, await drawingPdf({ pages: 2, rotate: 180 }));
  await press(page, 'Page 2');
  await press(page, 'Continue');
  await expect(text(page, 'The sheets do not line up')).toBeVisible();
  await press(page, 'Save');
  await answer(page, 'Cancel');
  for (const earlier of ['Continue', 'Page 2', 'Add revision']) {
    await press(page, 'Back');
    await button(page, earlier).waitFor();
  }
  await expect.poll(() => storedPaths(page, 'drawings/')).toEqual(files);
  await press(page, 'Rev A, current');
  await expect(sheet(page)).toBeVisible();
});
