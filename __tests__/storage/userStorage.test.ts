import { createFakeFileStore } from '../../dev/fakes/createFakeFileStore';
import { createFakeKeyValueStore } from '../../dev/fakes/createFakeKeyValueStore';
import { createBlankCv } from '../../src/cv/blankCv';
import { createUserStorage } from '../../src/storage/userStorage';

/** Written out in full: a change that breaks this entry needs a migration. */
const VERSION_1_ENTRY = {
  formatVersion: 1,
  data: {
    id: 'cv-1',
    cv: createBlankCv('Main', 'en'),
    editedAt: '2030-01-01T00:00:00.000Z',
    baseVersion: 3,
    pendingMutation: 'save',
    inFlightMutation: null,
    conflict: null,
    refusal: null,
    serverPhotoKey: null,
    isPhotoUploadPending: false,
  },
};
const RECORD = VERSION_1_ENTRY.data;
const RECORD_KEY = 'users/ada/cvs/cv-1';

function setUpStorage(entries = new Map()) {
  const services = {
    keyValueStore: createFakeKeyValueStore(entries),
    files: createFakeFileStore(),
  };
  return { entries, services, storage: createUserStorage(services, 'ada') };
}

function stringifyEntryWithCv(fields) {
  return JSON.stringify({
    ...VERSION_1_ENTRY,
    data: { ...RECORD, cv: { ...RECORD.cv, ...fields } },
  });
}

it('writes a record under its user, with the format version', async () => {
  const { entries, storage } = setUpStorage();

  await storage.writeRecord(RECORD);

  expect(JSON.parse(entries.get(RECORD_KEY))).toEqual(VERSION_1_ENTRY);
});

it('reads a version 1 record', async () => {
  const { storage } = setUpStorage(new Map([[RECORD_KEY, JSON.stringify(VERSION_1_ENTRY)]]));

  expect((await storage.readUserData()).records).toEqual([RECORD]);
});

it('reads a record whose CV exceeds a limit', async () => {
  const entry = stringifyEntryWithCv({ title: 'x'.repeat(61), email: 'not an address' });
  const { storage } = setUpStorage(new Map([[RECORD_KEY, entry]]));

  expect((await storage.readUserData()).records).toHaveLength(1);
});

it.each([
  ['truncated JSON', '{"formatVersion":1,"da'],
  ['another format version', JSON.stringify({ ...VERSION_1_ENTRY, formatVersion: 2 })],
  ['a missing section', stringifyEntryWithCv({ skills: undefined })],
  ['an item of the wrong type', stringifyEntryWithCv({ experience: [null] })],
  ['an unknown template', stringifyEntryWithCv({ templateId: 'fourteenth' })],
])('skips a record with %s, and reports the list as incomplete', async (_, entry) => {
  const { storage } = setUpStorage(new Map([[RECORD_KEY, entry]]));
  await storage.markListComplete();

  expect(await storage.readUserData()).toMatchObject({ records: [], isListComplete: false });
});

it("does not read another user's records", async () => {
  const { services, storage } = setUpStorage();
  await createUserStorage(services, 'ada2').writeRecord(RECORD);

  expect((await storage.readUserData()).records).toEqual([]);
});

it("does not remove another user's records", async () => {
  const { services, storage } = setUpStorage();
  const otherStorage = createUserStorage(services, 'ada2');
  await otherStorage.writeRecord(RECORD);

  await storage.removeUserData();

  expect((await otherStorage.readUserData()).records).toEqual([RECORD]);
});
