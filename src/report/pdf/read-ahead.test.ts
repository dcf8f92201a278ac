import { readingAhead } from './read-ahead';

test('each file is read once, a few ahead, and a failure reaches only who asks for it', async () => {
  const paths = [...'abcdefghijklmnopqrstuvwxyz'];
  const asked: string[] = [];
  const read = readingAhead(async (path) => {
    asked.push(path);
    if (path === 'c') throw new Error('c is missing.');
    return new TextEncoder().encode(path);
  }, paths);

  await read('logo');
  expect(asked).toEqual(['logo']);
  for (const [index, path] of paths.entries()) {
    if (path === 'c') await expect(read(path)).rejects.toThrow('c is missing.');
    else expect(new TextDecoder().decode(await read(path))).toBe(path);
    expect(asked.slice(1)).toEqual(paths.slice(0, index + 17));
  }
});
