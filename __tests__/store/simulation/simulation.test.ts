import { selectCvList, selectSyncStatus } from '../../../src/store/cvSelectors';
import { readPhoto } from '../../../src/store/photoThunks';
import { runSchedule } from './runSchedule';
import { listSaveMarkers } from './simulatedUser';

const SCHEDULE_COUNT = 200;
const SEEDS = Array.from({ length: SCHEDULE_COUNT }, (_, index) => index + 1);

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));
afterEach(() => jest.useRealTimers());

function expectConvergence({ server, phones }) {
  const serverCvs = server.listCvs().map(({ id, version, updatedAt, ...cv }) => [id, cv]);
  for (const phone of phones) {
    const phoneCvs = phone.select(selectCvList).map(({ id, cv }) => [id, cv]);
    expect(Object.fromEntries(phoneCvs)).toEqual(Object.fromEntries(serverCvs));
    expect(phoneCvs.filter(([id]) => phone.select(selectSyncStatus, id) !== 'synced')).toEqual([]);
  }
}

function expectNoLostSave({ server, user }) {
  const keptMarkers = server.listCvs().flatMap(listSaveMarkers);
  const lostMarkers = [...user.savedMarkers].filter(
    marker => !keptMarkers.includes(marker) && !user.discardedMarkers.has(marker),
  );
  expect(lostMarkers).toEqual([]);
}

async function expectNoLostPhoto({ server, phones, user }) {
  for (const { id, photoKey } of server.listCvs()) {
    if (photoKey !== null && !user.discardedPhotoKeys.has(photoKey)) {
      const phoneCopies = await Promise.all(
        phones.map(phone => phone.dispatch(readPhoto(photoKey))),
      );
      const jpegBytes = user.photos.get(photoKey);
      expect([server.getPhoto(id), ...phoneCopies]).toEqual([jpegBytes, jpegBytes, jpegBytes]);
    }
  }
}

function expectNoUnusedFile({ server, phones }) {
  const photoKeys = server.listCvs().map(({ photoKey }) => photoKey);
  const paths = phones.flatMap(phone => [...phone.files.keys()]);
  expect(paths.filter(path => !photoKeys.some(photoKey => path.includes(photoKey)))).toEqual([]);
}

describe('two phones that both edit, with dropped messages, failed writes and restarts', () => {
  it.each(SEEDS)('converge and lose nothing that the user kept, seed %i', async seed => {
    const result = await runSchedule(seed, { editingPhoneCount: 2 });

    expectConvergence(result);
    expectNoLostSave(result);
    await expectNoLostPhoto(result);
    expectNoUnusedFile(result);
  });

  it('meet every kind of conflict', async () => {
    const conflictKinds = new Set();

    for (const seed of SEEDS.slice(0, 20)) {
      const { user } = await runSchedule(seed, { editingPhoneCount: 2 });
      user.conflictKinds.forEach(kind => conflictKinds.add(kind));
    }

    expect(conflictKinds).toEqual(
      new Set(['editedElsewhere', 'deletedElsewhere', 'editedBeforeDeletion']),
    );
  });
});

describe('the only phone that edits, under the same faults', () => {
  it.each(SEEDS.slice(0, 50))('never conflicts with its own write, seed %i', async seed => {
    const { user } = await runSchedule(seed, { editingPhoneCount: 1 });

    expect(user.conflictKinds).toEqual([]);
  });
});
