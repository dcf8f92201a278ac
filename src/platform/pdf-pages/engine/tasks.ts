import type { TaskInput, TaskName, TaskResult } from '../protocol';
import { bookmarksOf } from './bookmarks';
import { encodeCanvas, pixelsOf } from './canvas';
import { compare } from './compare';
import { drawOver } from './draw-over';
import { faithfulCopy } from './faithful-copy';
import { findOnPage, findOnPicture } from './find-welds';
import { withPage } from './kept-page';
import { paintPage } from './paint-page';
import { requireWhole } from './require-whole';
import { turnPage, turnPicture } from './turn';
import { wordsOf } from './words';
import type { Work } from './work';

const TASKS: {
  [Name in TaskName]: (input: TaskInput<Name>, work: Work) => Promise<TaskResult<Name>>;
} = {
  async countPages(_, { reading }) {
    const { numPages } = await reading.document;
    if (numPages < 1) throw new Error('The file has no pages.');
    return numPages;
  },

  async measure({ first, count }, { reading }) {
    const pdf = await reading.document;
    return Promise.all(
      Array.from({ length: Math.min(count, pdf.numPages + 1 - first) }, async (_, index) => {
        const { width, height } = (await pdf.getPage(first + index)).getViewport({ scale: 1 });
        return { width, height };
      }),
    );
  },

  bookmarks: async (_, { reading }) => bookmarksOf(await reading.document),

  words: async ({ pageNumber, region }, { reading }) =>
    wordsOf(await reading.page(pageNumber), await reading.document, region),

  render: (view, work) =>
    withPage(work.reading, view.pageNumber, async (page) => {
      const context = await paintPage(page, view, work.signal);
      // A part of a valid page may well be blank.
      if (!view.region) await requireWhole(pixelsOf(context), work.reading.warnings);
      const { width, height } = context.canvas;
      await work.send(await encodeCanvas(context, view.format));
      return { width, height };
    }),

  extract: (pageNumber, work) =>
    withPage(work.reading, pageNumber, async (page) => {
      const copy = await faithfulCopy(page, work);
      if (copy) await work.send(copy);
      return copy !== null;
    }),

  compare,
  drawOver,
  findOnPage,
  findOnPicture,
  turnPicture,
  turnPage,
};

export function runTask<Name extends TaskName>(
  task: Name,
  input: TaskInput<Name>,
  work: Work,
): Promise<TaskResult<Name>> {
  return TASKS[task](input, work);
}
