import { selectSyncStatus } from '../../src/store/cvSelectors';
import { openCv, saveDraft } from '../../src/store/cvThunks';
import { selectSessionNotice, selectSessionStatus } from '../../src/store/sessionSlice';
import { signOut } from '../../src/store/sessionThunks';
import { refreshCvs } from '../../src/store/syncThunks';
import { createFakeServer, createProblem } from '../support/fakeServer';
import { createPhone } from '../support/fakeServerPhone';
import {
  editDraft,
  failNextCall,
  getDraft,
  listPhoneTitles,
  listServerTitles,
  listStoredData,
  saveEdit,
  savePhoto,
  setUpPhone,
} from './cvSteps';

describe('signing in', () => {
  it('keeps the tokens in the keychain only', async () => {
    const { phone } = await setUpPhone();

    const { refreshToken } = JSON.parse([...phone.secrets.values()][0]).data;

    expect([...phone.entries.values()].join()).not.toContain(refreshToken);
  });

  it("gives a new account the phone's language", async () => {
    const server = createFakeServer();
    const phone = createPhone(server);
    phone.services.device.getPreferredLanguage.mockReturnValue('tr');

    await phone.signIn();

    expect(server.getAccount().user.uiLanguage).toBe('tr');
  });

  it('tells a cancellation from a failure', async () => {
    const phone = createPhone(createFakeServer());
    phone.services.authorizer.authorize.mockResolvedValue({ status: 'cancelled' });

    expect(await phone.signIn()).toBe('cancelled');
  });

  it.each([
    ['the provider fails', (_, { services }) => failNextCall(services.authorizer, 'authorize')],
    ['the keychain fails', (_, { services }) => failNextCall(services.secretStore, 'writeSecret')],
    ['the server is unreachable', server => server.failNext('POST /auth', 'dropRequest')],
    [
      'the server refuses the ID token',
      server => server.failNext('POST /auth', createProblem(401, 'sign_in_failed')),
    ],
  ])('fails when %s', async (_, arrangeFault) => {
    const server = createFakeServer();
    const phone = createPhone(server);
    arrangeFault(server, phone);

    expect(await phone.signIn()).toBe('failed');
    expect(phone.select(selectSessionStatus)).toBe('signedOut');
  });
});

describe('launching', () => {
  it("opens a signed-in user's CVs offline", async () => {
    const { phone } = await setUpPhone();
    phone.goOffline();

    await phone.launch();

    expect(phone.select(selectSessionStatus)).toBe('signedIn');
    expect(listPhoneTitles(phone)).toEqual(['Main']);
  });

  it('stays signed in with rotated tokens', async () => {
    const { server, phone } = await setUpPhone();
    server.expireAccessTokens();
    await phone.dispatch(refreshCvs());
    server.expireAccessTokens();

    await phone.launch();

    expect(phone.select(selectSessionStatus)).toBe('signedIn');
  });

  it('clears tokens that the keychain kept through an uninstall', async () => {
    const { phone } = await setUpPhone();
    phone.entries.clear();

    await phone.launch();

    expect(phone.select(selectSessionStatus)).toBe('signedOut');
    expect(phone.secrets.size).toBe(0);
  });

  it.each([
    ['secretStore', 'readSecret'],
    ['keyValueStore', 'getItem'],
    ['keyValueStore', 'getMany'],
  ])('opens Sign-in and erases nothing when %s.%s fails', async (serviceName, methodName) => {
    const { phone } = await setUpPhone();
    const storedData = listStoredData(phone);
    failNextCall(phone.services[serviceName], methodName);

    await phone.launch();

    expect(phone.select(selectSessionStatus)).toBe('signedOut');
    expect(listStoredData(phone)).toEqual(storedData);
  });
});

describe('an expired session', () => {
  async function setUpExpiredSession() {
    const { server, phone, cvId } = await setUpPhone();
    phone.goOffline();
    await saveEdit(phone, cvId, { title: 'Queued' });
    phone.dispatch(openCv(cvId));
    editDraft(phone, { title: 'Unsaved' });
    server.expireSessions();
    await phone.goOnline();
    return { server, phone, cvId };
  }

  it('returns to Sign-in with a notice', async () => {
    const { phone } = await setUpExpiredSession();

    expect(phone.select(selectSessionStatus)).toBe('signedOut');
    expect(phone.select(selectSessionNotice)).toBe('sessionExpired');
  });

  it('syncs the queue after a restart and a sign-in of the same user', async () => {
    const { server, phone } = await setUpExpiredSession();
    await phone.launch();

    await phone.signIn();

    expect(listServerTitles(server)).toEqual(['Queued']);
  });

  it('lets the same user save the draft that was open', async () => {
    const { server, phone } = await setUpExpiredSession();
    await phone.signIn();

    await phone.dispatch(saveDraft());
    await phone.waitForSync();

    expect(listServerTitles(server)).toEqual(['Unsaved']);
  });

  it('shows another user neither the CVs nor the draft', async () => {
    const { phone } = await setUpExpiredSession();

    await phone.signIn('grace');

    expect(listPhoneTitles(phone)).toEqual([]);
    expect(getDraft(phone)).toBeNull();
  });

  it('never syncs the queue to another user', async () => {
    const { server, phone } = await setUpExpiredSession();

    await phone.signIn('grace');

    expect(listServerTitles(server, 'grace')).toEqual([]);
  });

  it('keeps the queue through a sign-in to the wrong account', async () => {
    const { server, phone } = await setUpExpiredSession();
    await phone.signIn('grace');
    await phone.dispatch(signOut());

    await phone.signIn('ada');

    expect(listServerTitles(server)).toEqual(['Queued']);
  });

  it('keeps the queue while the server cannot say whether its account exists', async () => {
    const { server, phone, cvId } = await setUpExpiredSession();
    server.failNext('POST /auth/refresh', 'dropRequest');

    await phone.signIn('grace');

    expect(listStoredData(phone).join()).toContain(cvId);
  });

  it('leaves no fully synced data behind once another user signs in', async () => {
    const { server, phone, cvId } = await setUpPhone();
    server.expireSessions();
    await phone.dispatch(refreshCvs());

    await phone.signIn('grace');

    expect(listStoredData(phone).join()).not.toContain(cvId);
  });
});

describe('signing out', () => {
  it('revokes the session', async () => {
    const { server, phone } = await setUpPhone();
    server.expireAccessTokens();

    await phone.dispatch(signOut());

    expect(server.countSessions()).toBe(0);
  });

  it('clears the phone, also offline', async () => {
    const { phone, cvId } = await setUpPhone();
    phone.goOffline();
    await savePhoto(phone, cvId);

    await phone.dispatch(signOut());

    expect(listStoredData(phone)).toEqual([]);
    expect(phone.select(selectSessionStatus)).toBe('signedOut');
  });

  it('shows no expiry notice when the session had already expired', async () => {
    const { server, phone } = await setUpPhone();
    server.expireSessions();

    await phone.dispatch(signOut());

    expect(phone.select(selectSessionNotice)).toBeNull();
  });

  it('leaves the CVs on the server for the next sign-in', async () => {
    const { phone, cvId } = await setUpPhone();
    await phone.dispatch(signOut());

    await phone.signIn();

    expect(listPhoneTitles(phone)).toEqual(['Main']);
    expect(phone.select(selectSyncStatus, cvId)).toBe('synced');
  });
});
