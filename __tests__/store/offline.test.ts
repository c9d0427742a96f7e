import { selectCvList, selectCvRecord, selectSyncStatus } from '../../src/store/cvSelectors';
import { deleteCv } from '../../src/store/cvThunks';
import { refreshCvs } from '../../src/store/syncThunks';
import { createProblem } from '../support/fakeServer';
import {
  createCv,
  failNextCall,
  listPhoneTitles,
  listServerTitles,
  saveEdit,
  saveNewCv,
  setUpEmptyPhone,
  setUpPhone,
} from './cvSteps';

describe('the queue', () => {
  it('holds a save made offline as pending, and sends no request', async () => {
    const { server, phone, cvId } = await setUpPhone();
    phone.goOffline();
    await phone.launch();
    server.requests.length = 0;

    await saveEdit(phone, cvId, { title: 'Offline' });
    await phone.waitForSync();

    expect(phone.select(selectSyncStatus, cvId)).toBe('pending');
    expect(server.requests).toEqual([]);
  });

  it('survives a restart', async () => {
    const { phone, cvId } = await setUpPhone();
    phone.goOffline();
    await saveEdit(phone, cvId, { title: 'Offline' });

    await phone.launch();

    expect(listPhoneTitles(phone)).toEqual(['Offline']);
    expect(phone.select(selectSyncStatus, cvId)).toBe('pending');
  });

  it('runs when the connection returns', async () => {
    const { server, phone, cvId } = await setUpPhone();
    phone.goOffline();
    await saveEdit(phone, cvId, { title: 'Offline' });

    await phone.goOnline();

    expect(listServerTitles(server)).toEqual(['Offline']);
  });

  it('runs when the app returns to the foreground', async () => {
    const { server, phone, cvId } = await setUpPhone();
    server.failNext('PUT /cvs', 'dropRequest');
    await saveEdit(phone, cvId, { title: 'Edited' });
    await phone.waitForSync();

    phone.services.device.enterForeground();
    await phone.waitForSync();

    expect(listServerTitles(server)).toEqual(['Edited']);
  });

  it('sends several offline saves of one CV as one request', async () => {
    const { server, phone, cvId } = await setUpPhone();
    phone.goOffline();
    await saveEdit(phone, cvId, { title: 'A' });
    await saveEdit(phone, cvId, { title: 'B' });

    await phone.goOnline();

    expect(server.listRequests('PUT /cvs/:id')).toMatchObject([{ body: { title: 'B' } }]);
  });

  it('sends a deletion made offline', async () => {
    const { server, phone, cvId } = await setUpPhone();
    phone.goOffline();
    await phone.dispatch(deleteCv(cvId));
    await phone.launch();
    expect(phone.select(selectCvList)).toEqual([]);

    await phone.goOnline();

    expect(server.listCvs()).toEqual([]);
  });

  it('sends nothing for a CV that was created and deleted offline', async () => {
    const { server, phone } = await setUpEmptyPhone();
    phone.goOffline();
    const cvId = await saveNewCv(phone, 'Short-lived');
    await phone.dispatch(deleteCv(cvId));

    await phone.goOnline();

    expect(server.requests.filter(({ path }) => path.includes(cvId))).toEqual([]);
  });
});

describe('retries', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('times a request out after 15 s and keeps it queued', async () => {
    const { server, phone, cvId } = await setUpPhone();
    server.failNext('PUT /cvs', 'stall');
    await saveEdit(phone, cvId, { title: 'Edited' });

    await jest.advanceTimersByTimeAsync(15_000);
    expect(phone.select(selectSyncStatus, cvId)).toBe('pending');
    await jest.advanceTimersByTimeAsync(2_000);

    expect(listServerTitles(server)).toEqual(['Edited']);
  });

  it.each([
    ['a rate limit', createProblem(429, 'rate_limited')],
    ['a database outage', createProblem(503, 'database_unavailable')],
    ["a captive portal's page", { status: 200, body: '<html>Log in</html>' }],
    ["a proxy's 404", { status: 404, body: 'Not Found' }],
  ])('retries a save after %s', async (_, response) => {
    const { server, phone, cvId } = await setUpPhone();
    server.failNext('PUT /cvs', response);
    await saveEdit(phone, cvId, { title: 'Edited' });
    await phone.waitForSync();
    expect(phone.select(selectSyncStatus, cvId)).toBe('pending');

    await jest.advanceTimersByTimeAsync(2_000);

    expect(listServerTitles(server)).toEqual(['Edited']);
  });

  it("does not take a captive portal's page for a confirmed deletion", async () => {
    const { server, phone, cvId } = await setUpPhone();
    server.failNext('DELETE /cvs', { status: 200, body: '<html>Log in</html>' });
    await phone.dispatch(deleteCv(cvId));

    await jest.advanceTimersByTimeAsync(2_000);

    expect(server.listCvs()).toEqual([]);
  });
});

describe('a lost response', () => {
  async function setUpLostResponse() {
    const { server, phone, cvId } = await setUpPhone();
    server.failNext('PUT /cvs', 'dropResponse');
    await saveEdit(phone, cvId, { title: 'A' });
    await phone.waitForSync();
    return { server, phone, cvId };
  }

  it('is recovered after a restart by repeating the mutation id', async () => {
    const { server, phone } = await setUpLostResponse();

    await phone.launch();

    const [firstRequest, secondRequest] = server.listRequests('PUT /cvs/:id');
    expect(secondRequest.body).toEqual(firstRequest.body);
    expect(server.listCvs()).toMatchObject([{ title: 'A', version: 2 }]);
  });

  it('causes no conflict with the next save', async () => {
    const { server, phone, cvId } = await setUpLostResponse();

    await saveEdit(phone, cvId, { title: 'B' });
    await phone.waitForSync();

    expect(listServerTitles(server)).toEqual(['B']);
    expect(phone.select(selectSyncStatus, cvId)).toBe('synced');
  });

  it('causes no conflict with a later deletion', async () => {
    const { server, phone, cvId } = await setUpLostResponse();

    await phone.dispatch(deleteCv(cvId));
    await phone.waitForSync();

    expect(server.listCvs()).toEqual([]);
  });

  it('does not let a list that shows save A revert save B', async () => {
    const { server, phone, cvId } = await setUpLostResponse();
    phone.goOffline();
    await saveEdit(phone, cvId, { title: 'B' });
    server.failNext('PUT /cvs', createProblem(500, 'internal_error'));
    await phone.goOnline();
    expect(listPhoneTitles(phone)).toEqual(['B']);

    await phone.dispatch(refreshCvs());

    expect([listPhoneTitles(phone), listServerTitles(server)]).toEqual([['B'], ['B']]);
  });

  it('does not leave a new CV on the server when the user deletes it', async () => {
    const { server, phone } = await setUpEmptyPhone();
    server.failNext('PUT /cvs', 'dropResponse');
    const cvId = await saveNewCv(phone, 'New');
    await phone.waitForSync();

    await phone.dispatch(deleteCv(cvId));
    await phone.waitForSync();

    expect(server.listCvs()).toEqual([]);
  });

  it('is no different from a response that could not be stored', async () => {
    const { server, phone, cvId } = await setUpPhone();
    const held = server.holdNext('PUT /cvs');
    await saveEdit(phone, cvId, { title: 'A' });
    await held.arrived;
    failNextCall(phone.services.keyValueStore, 'setItem');
    held.release();
    await phone.waitForSync();

    await phone.dispatch(refreshCvs());

    expect(phone.select(selectCvRecord, cvId).baseVersion).toBe(2);
    expect(phone.select(selectSyncStatus, cvId)).toBe('synced');
  });
});

describe('a refused save', () => {
  async function setUpRefusal() {
    const { server, phone, cvId } = await setUpPhone();
    phone.goOffline();
    await saveEdit(phone, cvId, { email: 'not an address' });
    await saveNewCv(phone, 'Valid');
    await phone.goOnline();
    return { server, phone, cvId };
  }

  it('names the field to fix', async () => {
    const { phone, cvId } = await setUpRefusal();

    expect(phone.select(selectSyncStatus, cvId)).toBe('refused');
    expect(phone.select(selectCvRecord, cvId).refusal).toEqual({
      code: 'validation_failed',
      errors: [{ field: 'email', code: 'invalid_format' }],
    });
  });

  it('does not block other CVs', async () => {
    const { server } = await setUpRefusal();

    expect(listServerTitles(server)).toEqual(['Main', 'Valid']);
  });

  it('survives a restart', async () => {
    const { phone, cvId } = await setUpRefusal();

    await phone.launch();

    expect(phone.select(selectCvRecord, cvId).cv.email).toBe('not an address');
  });

  it('syncs once it is fixed', async () => {
    const { phone, cvId } = await setUpRefusal();

    await saveEdit(phone, cvId, { email: 'ada@example.com' });
    await phone.waitForSync();

    expect(phone.select(selectSyncStatus, cvId)).toBe('synced');
  });

  it('syncs after a deletion makes room under the CV limit', async () => {
    const { server, phone, cvId } = await setUpPhone();
    phone.goOffline();
    const newId = await saveNewCv(phone, 'New');
    Array.from({ length: 99 }, () => server.seedCv(createCv()));
    await phone.goOnline();
    expect(phone.select(selectCvRecord, newId).refusal.code).toBe('cv_limit_reached');

    await phone.dispatch(deleteCv(cvId));
    await phone.waitForSync();

    expect(phone.select(selectSyncStatus, newId)).toBe('synced');
  });
});
