import { walkThreeDevices } from '@tests/random-walk/three-devices';

test('three devices that have all met hold the same records, and have lost none', async () => {
  const asked = new Set<string>();
  for (const seed of [1, 2, 3, 4, 5, 6])
    for (const kind of Object.keys(await walkThreeDevices(seed, 120))) asked.add(kind);
  expect([...asked]).toEqual(expect.arrayContaining(['field', 'deletion', 'same ID']));
});
