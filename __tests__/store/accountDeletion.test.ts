import { v4 as createUuid } from 'uuid';
import { selectLanguage } from '../../src/store/accountSelectors';
import { refreshAccount, updateSettings } from '../../src/store/accountThunks';
import { selectDataCounts } from '../../src/store/cvSelectors';
import { openCv, saveDraft } from '../../src/store/cvThunks';
import { exportAccountData } from '../../src/store/exportAccountData';
import { selectSessionNotice, selectSessionStatus } from '../../src/store/sessionSlice';
import { deleteAccount } from '../../src/store/sessionThunks';
import { refreshCvs } from '../../src/store/syncThunks';
import { createProblem } from '../support/fakeServer';
import { createPhone } from '../support/fakeServerPhone';
import {
  createCv,
  createJpeg,
  failNextCall,
  listPhoneTitles,
  listStoredData,
  pickPhoto,
  saveEdit,
  saveNewCv,
  setUpPhone,
} from './cvSteps';

/** A phone with every kind of data: cache, photo, conflict, refused save, export, PDF and crop. */
async function setUpUsedPhone() {
  const photoKey = createUuid();
  const { server, phone, cvId } = await setUpPhone({ photoKey }, { photoBytes: createJpeg() });
  server.seedCv(createCv({ title: 'Theirs', photoKey }), { id: cvId });
  await saveEdit(phone, cvId, { title: 'Mine' });
  await saveNewCv(phone, 'Refused', { email: 'not an address' });
  await phone.dispatch(exportAccountData());
  await phone.services.files.writeFile({ root: 'cache', path: 'pdf/CV.pdf' }, Uint8Array.of(1));
  phone.dispatch(openCv(cvId));
  await pickPhoto(phone);
  await phone.waitForSync();
  return { server, phone, cvId, userId: server.getAccount().user.id };
}

function expectWipedPhone(phone) {
  expect(listStoredData(phone)).toEqual([]);
  expect(phone.select(selectSessionStatus)).toBe('signedOut');
  expect(phone.select(selectSessionNotice)).toBe('accountDeleted');
}

describe('deleting the account', () => {
  it('counts the CVs, photos and unsynced saves that it will erase', async () => {
    const { server, phone } = await setUpUsedPhone();
    server.seedCv(createCv({ title: 'Synced' }));
    await phone.dispatch(refreshCvs());

    expect(phone.select(selectDataCounts)).toEqual({ cvCount: 3, photoCount: 1, unsyncedCount: 2 });
  });

  it('clears AsyncStorage, the keychain, the queue, photos and cached files', async () => {
    const { server, phone } = await setUpUsedPhone();

    expect(await phone.dispatch(deleteAccount())).toBe('deleted');

    expect(server.hasAccount()).toBe(false);
    expectWipedPhone(phone);
  });

  it('resets the store to that of a new installation', async () => {
    const { server, phone } = await setUpUsedPhone();
    const newPhone = createPhone(server);
    await newPhone.launch();

    await phone.dispatch(deleteAccount());

    const session = { status: 'signedOut', userId: null, notice: 'accountDeleted' };
    expect(phone.store.getState()).toEqual({ ...newPhone.store.getState(), session });
  });

  it('confirms in the language that the user was reading', async () => {
    const { phone } = await setUpPhone();
    phone.dispatch(updateSettings({ uiLanguage: 'tr' }));

    await phone.dispatch(deleteAccount());

    expect(phone.select(selectLanguage)).toBe('tr');
  });

  it('clears nothing before the server confirms', async () => {
    const { server, phone } = await setUpUsedPhone();
    const storedData = listStoredData(phone);
    const held = server.holdNext('DELETE /account');

    phone.dispatch(deleteAccount());
    await held.arrived;

    expect(listStoredData(phone)).toEqual(storedData);
  });

  it.each([
    ['the request is lost', 'dropRequest'],
    ['the server fails', createProblem(500, 'internal_error')],
    ['a captive portal answers', { status: 200, body: '<html>Log in</html>' }],
  ])('clears nothing when %s', async (_, fault) => {
    const { server, phone } = await setUpUsedPhone();
    const storedData = listStoredData(phone);
    server.failNext('DELETE /account', fault);

    expect(await phone.dispatch(deleteAccount())).toBe('failed');
    await phone.waitForSync();

    expect(listStoredData(phone)).toEqual(storedData);
  });

  it.each([
    ['secretStore', 'clearSecret'],
    ['files', 'removePath'],
    ['keyValueStore', 'getAllKeys'],
    ['keyValueStore', 'removeMany'],
  ])('is finished offline by the next launch when killed in %s.%s', async (service, method) => {
    const { phone } = await setUpUsedPhone();
    await new Promise(reportKill => {
      jest.spyOn(phone.services[service], method).mockImplementationOnce(() => {
        reportKill();
        return new Promise(() => {});
      });
      phone.dispatch(deleteAccount());
    });
    phone.goOffline();

    await phone.launch();

    expectWipedPhone(phone);
  });

  it('is finished by the next launch when a removal fails', async () => {
    const { phone } = await setUpUsedPhone();
    failNextCall(phone.services.files, 'removePath');
    await phone.dispatch(deleteAccount());

    await phone.launch();

    expectWipedPhone(phone);
  });

  it('clears a phone whose disk is too full for any write', async () => {
    const { phone } = await setUpUsedPhone();
    failNextCall(phone.services.keyValueStore, 'setItem');

    await phone.dispatch(deleteAccount());

    expectWipedPhone(phone);
  });

  it('is finished by the next contact with the server when the response was lost', async () => {
    const { server, phone } = await setUpUsedPhone();
    server.failNext('DELETE /account', 'dropResponse');

    await phone.dispatch(deleteAccount());
    await phone.waitForSync();

    expectWipedPhone(phone);
  });

  it('succeeds when another request learns of it first', async () => {
    const { server, phone } = await setUpUsedPhone();
    const held = server.holdNext('DELETE /account');
    const deletion = phone.dispatch(deleteAccount());
    await held.arrived;

    await phone.dispatch(refreshAccount());
    held.release();

    expect(await deletion).toBe('deleted');
  });

  it.each(['GET /account', 'PUT /cvs', 'GET /cvs', 'GET /cvs/:id/photo', 'POST /auth/refresh'])(
    'lets a late response to %s write nothing back',
    async route => {
      const { server, phone } = await setUpUsedPhone();
      server.seedCv(createCv({ photoKey: createUuid() }), { photoBytes: createJpeg() });
      server.expireAccessTokens();
      const held = server.holdNext(route);
      phone.dispatch(refreshCvs());
      await held.arrived;
      server.deleteAccount();
      await phone.dispatch(deleteAccount());
      const state = phone.store.getState();

      held.release();
      await phone.waitForSync();

      expectWipedPhone(phone);
      expect(phone.store.getState()).toBe(state);
    },
  );

  it('lets a later Save write nothing back', async () => {
    const { phone } = await setUpUsedPhone();
    await phone.dispatch(deleteAccount());

    await phone.dispatch(saveDraft());

    expectWipedPhone(phone);
  });

  it('gives the next sign-in an empty account', async () => {
    const { phone } = await setUpUsedPhone();
    await phone.dispatch(deleteAccount());

    await phone.signIn();

    expect(listPhoneTitles(phone)).toEqual([]);
  });
});

describe('a second phone', () => {
  it('wipes itself on account_deleted', async () => {
    const { server, phone } = await setUpUsedPhone();
    server.deleteAccount();

    await phone.dispatch(refreshCvs());

    expectWipedPhone(phone);
  });

  it('uploads nothing to a later account of the same person', async () => {
    const { server, phone, cvId } = await setUpPhone();
    phone.goOffline();
    await saveEdit(phone, cvId, { title: 'Queued' });
    server.deleteAccount();
    await createPhone(server).signIn();

    await phone.goOnline();
    await phone.signIn();

    expect(server.listCvs()).toEqual([]);
  });

  it('wipes nothing when its session has merely expired', async () => {
    const { server, phone } = await setUpUsedPhone();
    const storedData = [...phone.entries.keys(), ...phone.files.keys()];
    server.expireSessions();

    await phone.dispatch(refreshCvs());

    expect(listStoredData(phone)).toEqual(expect.arrayContaining(storedData));
  });

  it.each(['ada', 'grace'])(
    'keeps nothing of an account deleted after the expiry once %s signs in',
    async subject => {
      const { server, phone, userId } = await setUpUsedPhone();
      server.expireSessions();
      await phone.dispatch(refreshCvs());
      server.deleteAccount();

      await phone.signIn(subject);

      expect(listStoredData(phone).join()).not.toContain(userId);
      expect(JSON.stringify([...phone.entries, phone.store.getState()])).not.toContain(userId);
    },
  );
});
