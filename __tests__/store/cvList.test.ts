import { selectCvList, selectCvRecord, selectListStatus } from '../../src/store/cvSelectors';
import { openCv } from '../../src/store/cvThunks';
import { draftClosed } from '../../src/store/draftSlice';
import { signIn } from '../../src/store/sessionThunks';
import { refreshCvs } from '../../src/store/syncThunks';
import { createFakeServer, createProblem } from '../support/fakeServer';
import { createPhone } from '../support/fakeServerPhone';
import {
  createCv,
  failNextCall,
  getDraft,
  listPhoneTitles,
  listServerTitles,
  saveEdit,
  saveNewCv,
  setUpEmptyPhone,
  setUpPhone,
} from './cvSteps';

describe('the first load', () => {
  it('is loading until the list arrives', async () => {
    const server = createFakeServer();
    const phone = createPhone(server);
    await phone.launch();
    const held = server.holdNext('GET /cvs');

    await phone.dispatch(signIn('google'));
    await held.arrived;

    expect(phone.select(selectListStatus)).toBe('loading');
  });

  it('fails rather than show an empty list when the server is unreachable', async () => {
    const server = createFakeServer();
    const phone = createPhone(server);
    server.failNext('GET /cvs', 'dropRequest');

    await phone.signIn();

    expect(phone.select(selectListStatus)).toBe('failed');
  });

  it('is not repeated for an empty account that opens offline', async () => {
    const { phone } = await setUpEmptyPhone();
    phone.goOffline();

    await phone.launch();

    expect(phone.select(selectListStatus)).toBe('loaded');
  });
});

describe('the order', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('puts the last edited CV first', async () => {
    const { phone, cvId } = await setUpPhone();
    jest.advanceTimersByTime(1_000);
    await saveNewCv(phone, 'Second');
    await phone.waitForSync();
    jest.advanceTimersByTime(1_000);

    await saveEdit(phone, cvId, { title: 'Edited' });

    expect(listPhoneTitles(phone)).toEqual(['Edited', 'Second']);
  });

  it('sends offline saves oldest first, so that the server orders them alike', async () => {
    const { server, phone } = await setUpEmptyPhone();
    phone.goOffline();
    for (const title of ['First', 'Second', 'Third']) {
      jest.advanceTimersByTime(1_000);
      await saveNewCv(phone, title);
    }

    await phone.goOnline();

    expect(listServerTitles(server)).toEqual(['First', 'Second', 'Third']);
  });
});

describe('a refresh', () => {
  it('brings an edit from another phone', async () => {
    const { server, phone, cvId } = await setUpPhone();
    server.seedCv(createCv({ title: 'Theirs' }), { id: cvId });

    await phone.dispatch(refreshCvs());

    expect(listPhoneTitles(phone)).toEqual(['Theirs']);
  });

  it('removes a CV that another phone deleted', async () => {
    const { server, phone, cvId } = await setUpPhone();
    server.removeCv(cvId);

    await phone.dispatch(refreshCvs());

    expect(listPhoneTitles(phone)).toEqual([]);
    expect([...phone.entries.keys()].join()).not.toContain(cvId);
  });

  it('keeps the list and its references when nothing changed', async () => {
    const { phone } = await setUpPhone();
    const list = phone.select(selectCvList);

    await phone.dispatch(refreshCvs());

    expect(phone.select(selectCvList)).toBe(list);
  });

  it('rewrites only the CV that changed', async () => {
    const { server, phone, cvId } = await setUpPhone();
    const setItem = jest.spyOn(phone.services.keyValueStore, 'setItem');
    const { id: newId } = server.seedCv(createCv());

    await phone.dispatch(refreshCvs());

    const writtenKeys = setItem.mock.calls.map(([key]) => key).join();
    expect(writtenKeys).toContain(newId);
    expect(writtenKeys).not.toContain(cvId);
  });

  it("keeps a saved CV's reference when the server confirms it", async () => {
    const { phone, cvId } = await setUpPhone();
    await saveEdit(phone, cvId, { title: 'Edited' });
    const { cv } = phone.select(selectCvRecord, cvId);

    await phone.waitForSync();

    expect(phone.select(selectCvRecord, cvId).cv).toBe(cv);
  });

  it('does not overwrite a save made while the list was in flight', async () => {
    const { server, phone, cvId } = await setUpPhone();
    server.seedCv(createCv({ title: 'Theirs' }), { id: cvId });
    const held = server.holdNext('GET /cvs');
    phone.dispatch(refreshCvs());
    await held.arrived;

    await saveEdit(phone, cvId, { title: 'Mine' });
    await saveNewCv(phone, 'New');
    held.release();
    await phone.waitForSync();

    expect(listPhoneTitles(phone).sort()).toEqual(['Mine', 'New']);
  });

  it('does not overwrite an open draft', async () => {
    const { server, phone, cvId } = await setUpPhone();
    phone.dispatch(openCv(cvId));
    server.seedCv(createCv({ title: 'Theirs' }), { id: cvId });

    await phone.dispatch(refreshCvs());

    expect(getDraft(phone).cv.title).toBe('Main');
  });

  it('applies the change that it held back once the draft closes', async () => {
    const { server, phone, cvId } = await setUpPhone();
    phone.dispatch(openCv(cvId));
    server.seedCv(createCv({ title: 'Theirs' }), { id: cvId });
    await phone.dispatch(refreshCvs());

    phone.dispatch(draftClosed());
    await phone.waitForSync();

    expect(listPhoneTitles(phone)).toEqual(['Theirs']);
  });

  it('shows the other CVs when one has a template that this app does not know', async () => {
    const { server, phone } = await setUpEmptyPhone();
    server.seedCv(createCv({ title: 'Future', templateId: 'fourteenth' }));
    server.seedCv(createCv({ title: 'Readable' }));

    await phone.dispatch(refreshCvs());

    expect(listPhoneTitles(phone)).toEqual(['Readable']);
  });

  it('still fetches the list when the server fails on one save', async () => {
    const { server, phone, cvId } = await setUpPhone();
    phone.goOffline();
    await saveEdit(phone, cvId, { title: 'Edited' });
    server.seedCv(createCv({ title: 'Theirs' }));
    server.failNext('PUT /cvs', createProblem(500, 'internal_error'));

    await phone.goOnline();

    expect(listPhoneTitles(phone).sort()).toEqual(['Edited', 'Theirs']);
  });

  it('caches a CV later when its first write failed', async () => {
    const { server, phone } = await setUpEmptyPhone();
    server.seedCv(createCv());
    const held = server.holdNext('GET /cvs');
    phone.dispatch(refreshCvs());
    await held.arrived;
    failNextCall(phone.services.keyValueStore, 'setItem');
    held.release();

    await phone.dispatch(refreshCvs());
    phone.goOffline();
    await phone.launch();

    expect(listPhoneTitles(phone)).toEqual(['Main']);
  });
});

describe('an unreadable cache entry', () => {
  async function setUpCorruptEntry() {
    const { server, phone, cvId } = await setUpPhone();
    phone.goOffline();
    await saveNewCv(phone, 'Intact');
    const key = [...phone.entries.keys()].find(storedKey => storedKey.endsWith(cvId));
    phone.entries.set(key, phone.entries.get(key).slice(0, 40));
    await phone.launch();
    return { server, phone };
  }

  it('does not take the others with it', async () => {
    const { phone } = await setUpCorruptEntry();

    expect(listPhoneTitles(phone)).toEqual(['Intact']);
  });

  it('is fetched again', async () => {
    const { phone } = await setUpCorruptEntry();

    await phone.goOnline();

    expect(listPhoneTitles(phone).sort()).toEqual(['Intact', 'Main']);
  });
});
