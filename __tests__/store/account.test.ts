import { v4 as createUuid } from 'uuid';
import {
  selectAppearance,
  selectIsPro,
  selectLanguage,
  selectUsage,
} from '../../src/store/accountSelectors';
import { usageReceived } from '../../src/store/accountSlice';
import { refreshAccount, updateSettings } from '../../src/store/accountThunks';
import { exportAccountData } from '../../src/store/exportAccountData';
import { createFakeServer } from '../support/fakeServer';
import { createPhone } from '../support/fakeServerPhone';
import {
  createCv,
  createJpeg,
  failNextCall,
  saveEdit,
  setUpEmptyPhone,
  setUpPhone,
} from './cvSteps';

describe('settings', () => {
  it("are the phone's language and the system appearance before sign-in", async () => {
    const phone = createPhone(createFakeServer());
    phone.services.device.getPreferredLanguage.mockReturnValue('tr');

    await phone.launch();

    expect([phone.select(selectLanguage), phone.select(selectAppearance)]).toEqual([
      'tr',
      'system',
    ]);
  });

  it('apply at once', async () => {
    const { phone } = await setUpEmptyPhone();

    phone.dispatch(updateSettings({ uiLanguage: 'tr', appearance: 'dark' }));

    expect([phone.select(selectLanguage), phone.select(selectAppearance)]).toEqual(['tr', 'dark']);
  });

  it('follow the account to another phone', async () => {
    const { server, phone } = await setUpEmptyPhone();
    phone.dispatch(updateSettings({ uiLanguage: 'tr' }));
    await phone.waitForSync();
    const secondPhone = createPhone(server);

    await secondPhone.signIn();

    expect(secondPhone.select(selectLanguage)).toBe('tr');
  });

  it('survive a restart offline and sync later', async () => {
    const { server, phone } = await setUpEmptyPhone();
    phone.goOffline();
    phone.dispatch(updateSettings({ appearance: 'dark' }));
    await phone.waitForSync();
    await phone.launch();
    expect(phone.select(selectAppearance)).toBe('dark');

    await phone.goOnline();

    expect(server.getAccount().user.appearance).toBe('dark');
  });

  it('take a later change from another phone', async () => {
    const { server, phone } = await setUpEmptyPhone();
    phone.dispatch(updateSettings({ appearance: 'dark' }));
    await phone.waitForSync();
    server.setAccount({ user: { appearance: 'light' } });

    await phone.dispatch(refreshAccount());

    expect(phone.select(selectAppearance)).toBe('light');
  });

  it.each([
    ['GET /account', refreshAccount()],
    ['PATCH /account', updateSettings({ appearance: 'light' })],
  ])('are not reverted by a slow response to %s', async (route, earlierAction) => {
    const { server, phone } = await setUpEmptyPhone();
    const held = server.holdNext(route);
    phone.dispatch(earlierAction);
    await held.arrived;

    phone.dispatch(updateSettings({ appearance: 'dark' }));
    held.release();
    await phone.waitForSync();

    expect(phone.select(selectAppearance)).toBe('dark');
    expect(server.getAccount().user.appearance).toBe('dark');
  });
});

describe('the cached entitlement and usage', () => {
  const RESET_MS = Date.parse('2030-03-02T00:00:00.000Z');
  const EXPIRY_MS = Date.parse('2030-03-10T12:00:00.000Z');

  async function setUpOfflineSubscriber() {
    const server = createFakeServer();
    server.setAccount({
      entitlement: { tier: 'pro', period: 'monthly', expiresAt: new Date(EXPIRY_MS).toISOString() },
      usage: { assistantUsed: 7, importUsed: 2, resetsAt: new Date(RESET_MS).toISOString() },
    });
    const phone = createPhone(server);
    await phone.signIn();
    phone.goOffline();
    await phone.launch();
    return phone;
  }

  it('stay Pro offline until the expiry', async () => {
    const phone = await setUpOfflineSubscriber();

    expect(phone.select(selectIsPro, EXPIRY_MS - 1)).toBe(true);
    expect(phone.select(selectIsPro, EXPIRY_MS)).toBe(false);
  });

  it('start from zero at the reset time', async () => {
    const phone = await setUpOfflineSubscriber();

    expect(phone.select(selectUsage, RESET_MS - 1).assistantUsed).toBe(7);
    expect(phone.select(selectUsage, RESET_MS)).toMatchObject({
      assistantUsed: 0,
      importUsed: 0,
      resetsAt: '2030-03-03T00:00:00.000Z',
    });
  });

  it('fall back to the free limits after the expiry', async () => {
    const phone = await setUpOfflineSubscriber();

    expect(phone.select(selectUsage, EXPIRY_MS)).toMatchObject({
      assistantLimit: 10,
      importLimit: 3,
    });
  });

  it('keep their reference while the clock advances', async () => {
    const phone = await setUpOfflineSubscriber();

    expect(phone.select(selectUsage, RESET_MS + 1)).toBe(phone.select(selectUsage, RESET_MS + 2));
  });

  it("keep a feature's reported usage across a restart", async () => {
    const phone = await setUpOfflineSubscriber();
    phone.dispatch(usageReceived({ ...phone.select(selectUsage, 0), assistantUsed: 8 }));
    await phone.waitForSync();

    await phone.launch();

    expect(phone.select(selectUsage, 0).assistantUsed).toBe(8);
  });
});

describe('Download my data', () => {
  async function readSharedFile({ services }) {
    const [{ location }] = services.sharing.shareFile.mock.lastCall;
    return JSON.parse(Buffer.from(await services.files.readFile(location)).toString());
  }

  it('shares the account, the CVs and their photos as one JSON file', async () => {
    const photoKey = createUuid();
    const fields = { fullName: 'Çağrı Işıkgöz', photoKey };
    const { server, phone, cvId } = await setUpPhone(fields, { photoBytes: createJpeg(1) });

    expect(await phone.dispatch(exportAccountData())).toBe('shared');

    const { user, entitlement, usage } = server.getAccount();
    expect(await readSharedFile(phone)).toMatchObject({
      user,
      entitlement,
      usage,
      cvs: [{ id: cvId, ...createCv(fields) }],
      photos: { [photoKey]: 'data:image/jpeg;base64,/9j/AQ==' },
    });
  });

  it('syncs first', async () => {
    const { server, phone } = await setUpEmptyPhone();
    server.seedCv(createCv({ title: 'From another phone' }));

    await phone.dispatch(exportAccountData());

    expect((await readSharedFile(phone)).cvs).toMatchObject([{ title: 'From another phone' }]);
  });

  it('includes a pending save offline, and says that the file is from the cache', async () => {
    const { phone, cvId } = await setUpPhone();
    phone.goOffline();
    await saveEdit(phone, cvId, { title: 'Queued' });

    expect(await phone.dispatch(exportAccountData())).toBe('sharedFromCache');

    expect((await readSharedFile(phone)).cvs).toMatchObject([{ title: 'Queued' }]);
  });

  it('includes both sides of a conflict', async () => {
    const { server, phone, cvId } = await setUpPhone();
    server.seedCv(createCv({ title: 'Theirs' }), { id: cvId });
    await saveEdit(phone, cvId, { title: 'Mine' });

    await phone.dispatch(exportAccountData());

    expect((await readSharedFile(phone)).cvs).toMatchObject([
      { title: 'Mine', conflictingCv: { title: 'Theirs' } },
    ]);
  });

  it('shares no empty file when the CVs were never fetched', async () => {
    const server = createFakeServer();
    const phone = createPhone(server);
    server.failNext('GET /cvs', 'dropRequest');
    await phone.signIn();
    phone.goOffline();

    expect(await phone.dispatch(exportAccountData())).toBe('failed');

    expect(phone.services.sharing.shareFile).not.toHaveBeenCalled();
  });

  it('reports a file that cannot be written', async () => {
    const { phone } = await setUpPhone();
    failNextCall(phone.services.files, 'writeFile');

    expect(await phone.dispatch(exportAccountData())).toBe('failed');
  });
});
