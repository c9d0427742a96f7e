import { LIMITS } from '../../src/generated';
import { selectCanAddCv, selectCvRecord, selectSyncStatus } from '../../src/store/cvSelectors';
import { deleteCv, duplicateCv, openCv, openNewCv, saveDraft } from '../../src/store/cvThunks';
import { selectHasUnsavedChanges } from '../../src/store/draftSelectors';
import { draftClosed } from '../../src/store/draftSlice';
import { refreshCvs } from '../../src/store/syncThunks';
import {
  createCv,
  editDraft,
  failNextCall,
  getDraft,
  listPhoneTitles,
  listServerTitles,
  saveEdit,
  saveNewCv,
  setUpEmptyPhone,
  setUpPhone,
} from './cvSteps';

describe('saving a draft', () => {
  it('stores nothing before Save', async () => {
    const { phone, cvId } = await setUpPhone();
    const entriesBefore = new Map(phone.entries);

    phone.dispatch(openCv(cvId));
    editDraft(phone, { title: 'Unsaved' });
    await phone.waitForSync();

    expect(phone.entries).toEqual(entriesBefore);
  });

  it('sends a new CV to the server', async () => {
    const { server, phone } = await setUpEmptyPhone();

    const cvId = await saveNewCv(phone, 'Main');
    await phone.waitForSync();

    expect(server.listCvs()).toMatchObject([{ id: cvId, title: 'Main', version: 1 }]);
    expect(phone.select(selectSyncStatus, cvId)).toBe('synced');
  });

  it('resolves without waiting for the server', async () => {
    const { server, phone, cvId } = await setUpPhone();
    server.failNext('PUT /cvs', 'stall');

    await saveEdit(phone, cvId, { title: 'Edited' });

    expect(listPhoneTitles(phone)).toEqual(['Edited']);
    expect(phone.select(selectSyncStatus, cvId)).toBe('pending');
  });

  it('saves the same open draft again without a conflict', async () => {
    const { server, phone, cvId } = await setUpPhone();
    phone.dispatch(openCv(cvId));

    for (const title of ['First', 'Second']) {
      editDraft(phone, { title });
      await phone.dispatch(saveDraft());
      await phone.waitForSync();
    }

    expect(server.listCvs()).toMatchObject([{ title: 'Second', version: 3 }]);
  });

  it('sends nothing for an unchanged draft', async () => {
    const { server, phone, cvId } = await setUpPhone();
    phone.dispatch(openCv(cvId));

    await phone.dispatch(saveDraft());
    await phone.waitForSync();

    expect(server.listRequests('PUT /cvs/:id')).toEqual([]);
  });

  it('leaves edits typed during the local write unsaved', async () => {
    const { phone, cvId } = await setUpPhone();
    phone.dispatch(openCv(cvId));
    editDraft(phone, { title: 'Saved' });

    const save = phone.dispatch(saveDraft());
    editDraft(phone, { title: 'Typed later' });
    await save;

    expect(listPhoneTitles(phone)).toEqual(['Saved']);
    expect(getDraft(phone).cv.title).toBe('Typed later');
    expect(phone.select(selectHasUnsavedChanges)).toBe(true);
  });

  it('leaves edits typed during the request unsaved', async () => {
    const { server, phone, cvId } = await setUpPhone();
    const held = server.holdNext('PUT /cvs');
    phone.dispatch(openCv(cvId));
    editDraft(phone, { title: 'Saved' });
    await phone.dispatch(saveDraft());
    await held.arrived;

    editDraft(phone, { title: 'Typed later' });
    held.release();
    await phone.waitForSync();

    expect(getDraft(phone).cv.title).toBe('Typed later');
    expect(phone.select(selectHasUnsavedChanges)).toBe(true);
  });

  it('reports a failed storage write and leaves the draft unsaved', async () => {
    const { phone, cvId } = await setUpPhone();
    phone.dispatch(openCv(cvId));
    editDraft(phone, { title: 'Edited' });
    failNextCall(phone.services.keyValueStore, 'setItem');

    expect(await phone.dispatch(saveDraft())).toBe('storageFailed');

    expect(phone.select(selectHasUnsavedChanges)).toBe(true);
    expect(listPhoneTitles(phone)).toEqual(['Main']);
  });

  it('does not write a draft that was discarded before its write began', async () => {
    const { phone, cvId } = await setUpPhone();
    phone.dispatch(openCv(cvId));
    editDraft(phone, { title: 'Discarded' });

    const save = phone.dispatch(saveDraft());
    phone.dispatch(draftClosed());
    await save;

    expect(listPhoneTitles(phone)).toEqual(['Main']);
  });
});

describe('the CV limit', () => {
  async function setUpFullPhone() {
    const { server, phone, cvId } = await setUpPhone();
    Array.from({ length: LIMITS.cvCount - 1 }, () => server.seedCv(createCv()));
    await phone.dispatch(refreshCvs());
    return { phone, cvId };
  }

  it('refuses a new CV and leaves its draft unsaved', async () => {
    const { phone } = await setUpFullPhone();
    phone.dispatch(openNewCv('One too many', 'en'));

    expect(await phone.dispatch(saveDraft())).toBe('limitReached');

    expect(phone.select(selectHasUnsavedChanges)).toBe(true);
  });

  it('refuses a duplicate', async () => {
    const { phone, cvId } = await setUpFullPhone();

    expect(await phone.dispatch(duplicateCv(cvId, 'Copy'))).toBe('limitReached');
  });

  it('still saves an edit', async () => {
    const { phone, cvId } = await setUpFullPhone();

    await saveEdit(phone, cvId, { title: 'Edited' });

    expect(phone.select(selectCvRecord, cvId).cv.title).toBe('Edited');
  });

  it('does not count a CV whose deletion is queued', async () => {
    const { phone, cvId } = await setUpFullPhone();
    phone.goOffline();

    await phone.dispatch(deleteCv(cvId));

    expect(phone.select(selectCanAddCv)).toBe(true);
  });
});

describe('duplicating and deleting', () => {
  it('saves a duplicate under a new id and title', async () => {
    const { server, phone, cvId } = await setUpPhone({ fullName: 'Ada Yılmaz' });

    await phone.dispatch(duplicateCv(cvId, 'Copy'));
    await phone.waitForSync();

    expect(server.listCvs()).toMatchObject([
      { id: cvId, title: 'Main' },
      { title: 'Copy', fullName: 'Ada Yılmaz', version: 1 },
    ]);
  });

  it('deletes a CV on the phone and on the server', async () => {
    const { server, phone, cvId } = await setUpPhone();

    await phone.dispatch(deleteCv(cvId));
    await phone.waitForSync();

    expect(listServerTitles(server)).toEqual([]);
    expect([...phone.entries.keys()].join()).not.toContain(cvId);
  });

  it('reports a failed storage write and keeps the CV', async () => {
    const { phone, cvId } = await setUpPhone();
    failNextCall(phone.services.keyValueStore, 'setItem');

    expect(await phone.dispatch(deleteCv(cvId))).toBe('storageFailed');

    expect(listPhoneTitles(phone)).toEqual(['Main']);
  });
});
