import { DetailPainter } from './detail-painter';

const detail = (x: number) => () => ({
  region: { x, y: 0, width: 0.1, height: 0.1 },
  pixels: { width: 9, height: 9 },
});

function painting() {
  const jobs = [];
  const picture = (view, { signal }) =>
    new Promise((resolve, reject) => jobs.push({ view, signal, resolve, reject }));
  const [open, show] = [jest.fn(async (_: AbortSignal) => ({ picture })), jest.fn()];
  return { jobs, open, show, painter: new DetailPainter({ open, show }) };
}

const rest = () => jest.runAllTimersAsync();
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the page is opened once, when a view first needs it, and only a view at rest is drawn', async () => {
  const { painter, jobs, open } = painting();
  painter.follow(() => null);
  await rest();
  expect(open).not.toHaveBeenCalled();
  for (const x of [0.1, 0.2, 0.3]) painter.follow(detail(x));
  await rest();
  painter.follow(detail(0.4));
  await rest();
  expect(jobs.map(({ view }) => view.region.x)).toEqual([0.3, 0.4]);
  expect(open).toHaveBeenCalledTimes(1);
  painter.close();
  expect(open.mock.calls[0][0].aborted).toBe(true);
});

test('moving on cancels the render, whose late picture is not shown', async () => {
  const { painter, jobs, show } = painting();
  painter.follow(detail(0.1));
  await rest();
  painter.follow(detail(0.2));
  expect(jobs[0].signal.aborted).toBe(true);
  await rest();
  jobs[1].resolve({ uri: 'new' });
  jobs[0].resolve({ uri: 'old' });
  await rest();
  expect(show.mock.calls).toEqual([[expect.objectContaining({ uri: 'new' })]]);
});

test('a touch stops the render, and one that moves nothing does not cause another', async () => {
  const { painter, jobs } = painting();
  const touch = async () => {
    painter.cancel();
    await rest();
    painter.follow(detail(0.1));
    await rest();
  };
  painter.follow(detail(0.1));
  await rest();
  await touch();
  expect(jobs.map(({ signal }) => signal.aborted)).toEqual([true, false]);
  jobs[1].resolve({ uri: 'sharp' });
  await rest();
  await touch();
  expect(jobs).toHaveLength(2);
});

test('a page that fails is not tried again', async () => {
  const { painter, jobs } = painting();
  painter.follow(detail(0.1));
  await rest();
  jobs[0].reject(new Error('Out of memory.'));
  await rest();
  painter.follow(detail(0.2));
  await rest();
  expect(jobs).toHaveLength(1);
});
