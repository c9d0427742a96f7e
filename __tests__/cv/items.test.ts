import { detectLinkKind, moveItem, upsertItem } from '../../src/cv/items';

it('replaces an item in its position', () => {
  expect(upsertItem([{ id: 'a' }, { id: 'b' }], { id: 'a', name: 'New' })).toEqual([
    { id: 'a', name: 'New' },
    { id: 'b' },
  ]);
});

it('appends a new item that has no date', () => {
  expect(upsertItem([{ id: 'a' }], { id: 'b' })).toEqual([{ id: 'a' }, { id: 'b' }]);
});

it('inserts a new job before an older one', () => {
  const olderJob = { id: 'a', startMonth: '2019-01' };
  const newerJob = { id: 'b', startMonth: '2024-01' };

  expect(upsertItem([olderJob], newerJob)).toEqual([newerJob, olderJob]);
});

it.each([
  [0, 2, ['b', 'c', 'a']],
  [2, 0, ['c', 'a', 'b']],
])('moves an item from index %i to %i', (fromIndex, toIndex, expected) => {
  expect(moveItem(['a', 'b', 'c'], fromIndex, toIndex)).toEqual(expected);
});

it.each([
  ['github.com/ada', 'github'],
  ['https://tr.linkedin.com/in/ada', 'linkedin'],
  ['apps.apple.com/app/id1', 'appstore'],
  ['example.com/github.com', undefined],
])('detects the kind of %s as %s', (url, expected) => {
  expect(detectLinkKind(url)).toBe(expected);
});
