import { selectConflict, selectCvList, selectSyncStatus } from '../../src/store/cvSelectors';
import { deleteCv, openCv, resolveConflict, saveDraft } from '../../src/store/cvThunks';
import { selectHasUnsavedChanges } from '../../src/store/draftSelectors';
import { refreshCvs } from '../../src/store/syncThunks';
import {
  createCv,
  editDraft,
  failNextCall,
  getDraft,
  listPhoneTitles,
  listServerTitles,
  saveEdit,
  setUpPhone,
} from './cvSteps';

async function choose(phone, cvId, choice) {
  await phone.dispatch(resolveConflict(cvId, choice));
  await phone.waitForSync();
}

describe('a CV edited on another phone', () => {
  async function setUpConflict() {
    const { server, phone, cvId } = await setUpPhone();
    phone.goOffline();
    await saveEdit(phone, cvId, { title: 'Mine' });
    const theirCv = server.seedCv(createCv({ title: 'Theirs', phone: '555' }), { id: cvId });
    await phone.goOnline();
    return { server, phone, cvId, theirCv };
  }

  it('is found in the background, with both edit times and the sections that differ', async () => {
    const { phone, cvId, theirCv } = await setUpConflict();

    expect(phone.select(selectConflict, cvId)).toMatchObject({
      kind: 'editedElsewhere',
      mine: { cv: { title: 'Mine' }, editedAt: expect.any(String) },
      theirs: { cv: { title: 'Theirs' }, editedAt: theirCv.updatedAt },
      changedSections: ['title', 'personal'],
    });
  });

  it('changes neither copy until the user chooses, even after a restart and a save', async () => {
    const { server, phone, cvId } = await setUpConflict();

    await phone.launch();
    await saveEdit(phone, cvId, { title: 'Mine again' });
    await phone.waitForSync();

    expect(phone.select(selectSyncStatus, cvId)).toBe('conflict');
    expect([listPhoneTitles(phone), listServerTitles(server)]).toEqual([
      ['Mine again'],
      ['Theirs'],
    ]);
  });

  it('is overwritten by "Keep mine"', async () => {
    const { server, phone, cvId } = await setUpConflict();

    await choose(phone, cvId, 'mine');

    expect(listServerTitles(server)).toEqual(['Mine']);
  });

  it('asks again when it was edited once more before "Keep mine"', async () => {
    const { server, phone, cvId } = await setUpConflict();
    server.seedCv(createCv({ title: 'Theirs again' }), { id: cvId });

    await choose(phone, cvId, 'mine');

    expect(phone.select(selectConflict, cvId).theirs.cv.title).toBe('Theirs again');
  });

  it('replaces this copy on "Reload", also offline', async () => {
    const { phone, cvId } = await setUpConflict();
    phone.goOffline();

    await choose(phone, cvId, 'theirs');

    expect(listPhoneTitles(phone)).toEqual(['Theirs']);
    expect(phone.select(selectSyncStatus, cvId)).toBe('synced');
  });

  it('replaces the open draft on "Reload"', async () => {
    const { phone, cvId } = await setUpConflict();
    phone.dispatch(openCv(cvId));

    await choose(phone, cvId, 'theirs');

    expect(getDraft(phone).cv.title).toBe('Theirs');
    expect(phone.select(selectHasUnsavedChanges)).toBe(false);
  });

  it('stays in conflict when the choice cannot be stored', async () => {
    const { phone, cvId } = await setUpConflict();
    failNextCall(phone.services.keyValueStore, 'setItem');

    expect(await phone.dispatch(resolveConflict(cvId, 'theirs'))).toBe('storageFailed');

    expect(phone.select(selectSyncStatus, cvId)).toBe('conflict');
  });

  it('conflicts with a draft that was opened before a refresh brought the edit', async () => {
    const { server, phone, cvId } = await setUpPhone();
    phone.dispatch(openCv(cvId));
    server.seedCv(createCv({ title: 'Theirs' }), { id: cvId });
    await phone.dispatch(refreshCvs());

    editDraft(phone, { title: 'Mine' });
    await phone.dispatch(saveDraft());
    await phone.waitForSync();

    expect(phone.select(selectSyncStatus, cvId)).toBe('conflict');
  });

  it('does not conflict when both phones made the same edit', async () => {
    const { server, phone, cvId } = await setUpPhone();
    server.seedCv(createCv({ title: 'Same' }), { id: cvId });

    await saveEdit(phone, cvId, { title: 'Same' });
    await phone.waitForSync();

    expect(phone.select(selectSyncStatus, cvId)).toBe('synced');
  });
});

describe('a CV deleted on another phone', () => {
  async function setUpConflict() {
    const { server, phone, cvId } = await setUpPhone();
    phone.dispatch(openCv(cvId));
    server.removeCv(cvId);
    editDraft(phone, { title: 'Mine' });
    await phone.dispatch(saveDraft());
    await phone.dispatch(refreshCvs());
    return { server, phone, cvId };
  }

  it('stays on this phone until the user chooses', async () => {
    const { phone, cvId } = await setUpConflict();

    expect(listPhoneTitles(phone)).toEqual(['Mine']);
    expect(phone.select(selectConflict, cvId).kind).toBe('deletedElsewhere');
  });

  it('can be kept as a new CV', async () => {
    const { server, phone, cvId } = await setUpConflict();

    await choose(phone, cvId, 'mine');

    expect(listServerTitles(server)).toEqual(['Mine']);
    expect(phone.select(selectCvList).map(({ id }) => id)).toEqual([server.listCvs()[0].id]);
  });

  it('moves the open draft, with its unsaved edits, to the new CV', async () => {
    const { server, phone, cvId } = await setUpConflict();
    editDraft(phone, { title: 'Unsaved' });

    await choose(phone, cvId, 'mine');

    expect(getDraft(phone)).toMatchObject({
      cvId: server.listCvs()[0].id,
      cv: { title: 'Unsaved' },
    });
  });

  it('can be let go, which closes its draft', async () => {
    const { phone, cvId } = await setUpConflict();

    await choose(phone, cvId, 'theirs');

    expect(listPhoneTitles(phone)).toEqual([]);
    expect(getDraft(phone)).toBeNull();
  });

  it('needs no choice when this phone deleted it too', async () => {
    const { server, phone, cvId } = await setUpPhone();
    server.removeCv(cvId);

    await phone.dispatch(deleteCv(cvId));
    await phone.waitForSync();

    expect(phone.select(selectConflict, cvId)).toBeNull();
  });
});

describe('deleting a CV that another phone has edited', () => {
  async function setUpConflict() {
    const { server, phone, cvId } = await setUpPhone();
    server.seedCv(createCv({ title: 'Theirs' }), { id: cvId });
    await phone.dispatch(deleteCv(cvId));
    await phone.waitForSync();
    return { server, phone, cvId };
  }

  it('asks first, and lists the CV again', async () => {
    const { server, phone, cvId } = await setUpConflict();

    expect(phone.select(selectConflict, cvId).kind).toBe('editedBeforeDeletion');
    expect([listPhoneTitles(phone), listServerTitles(server)]).toEqual([['Main'], ['Theirs']]);
  });

  it('deletes it when the user insists', async () => {
    const { server, phone, cvId } = await setUpConflict();

    await choose(phone, cvId, 'mine');

    expect([listPhoneTitles(phone), listServerTitles(server)]).toEqual([[], []]);
  });

  it('keeps the newer edit otherwise', async () => {
    const { server, phone, cvId } = await setUpConflict();

    await choose(phone, cvId, 'theirs');

    expect([listPhoneTitles(phone), listServerTitles(server)]).toEqual([['Theirs'], ['Theirs']]);
  });
});
