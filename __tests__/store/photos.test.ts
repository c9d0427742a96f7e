import { v4 as createUuid } from 'uuid';
import { selectConflict, selectCvRecord, selectSyncStatus } from '../../src/store/cvSelectors';
import {
  deleteCv,
  duplicateCv,
  openCv,
  resolveConflict,
  saveDraft,
} from '../../src/store/cvThunks';
import { selectHasUnsavedChanges } from '../../src/store/draftSelectors';
import { draftClosed } from '../../src/store/draftSlice';
import { readPhoto, storeDraftPhoto } from '../../src/store/photoThunks';
import { selectPhotoFile } from '../../src/store/photosSlice';
import { refreshCvs } from '../../src/store/syncThunks';
import {
  createCv,
  createJpeg,
  editDraft,
  failNextCall,
  pickPhoto,
  saveEdit,
  savePhoto,
  setUpPhone,
} from './cvSteps';

function listFileRoots(phone) {
  return [...phone.files.keys()].map(path => path.split('/')[0]);
}

async function setUpPhoneWithPhoto() {
  const photoKey = createUuid();
  return { photoKey, ...(await setUpPhone({ photoKey }, { photoBytes: createJpeg(1) })) };
}

describe('an unsaved crop', () => {
  async function setUpCrop() {
    const { server, phone, cvId } = await setUpPhone();
    phone.dispatch(openCv(cvId));
    return { server, phone, cvId, photoKey: await pickPhoto(phone) };
  }

  it('is shown from the cache and is not stored', async () => {
    const { phone, photoKey } = await setUpCrop();

    expect(phone.select(selectPhotoFile, photoKey).uri).toMatch(/^file:\/\/\/cache\//);
    expect(listFileRoots(phone)).toEqual(['cache']);
  });

  it('moves to the documents directory on Save', async () => {
    const { phone } = await setUpCrop();

    await phone.dispatch(saveDraft());

    expect(listFileRoots(phone)).toEqual(['documents']);
  });

  it('is removed when the draft is discarded', async () => {
    const { phone } = await setUpCrop();

    phone.dispatch(draftClosed());
    await phone.waitForSync();

    expect(listFileRoots(phone)).toEqual([]);
  });

  it('is removed by the next launch', async () => {
    const { phone } = await setUpCrop();

    await phone.launch();

    expect(listFileRoots(phone)).toEqual([]);
  });

  it('survives a sync that runs before the draft refers to it', async () => {
    const { phone } = await setUpCrop();
    const photoKey = await phone.dispatch(storeDraftPhoto(createJpeg(2)));

    await phone.dispatch(refreshCvs());

    expect(await phone.dispatch(readPhoto(photoKey))).toEqual(createJpeg(2));
  });

  it('leaves the draft unsaved when its file cannot be stored', async () => {
    const { phone } = await setUpCrop();
    failNextCall(phone.services.files, 'writeFile');

    expect(await phone.dispatch(saveDraft())).toBe('storageFailed');

    expect(phone.select(selectHasUnsavedChanges)).toBe(true);
  });

  it('is reported on Save when the system has purged the cache', async () => {
    const { phone } = await setUpCrop();
    phone.files.clear();

    expect(await phone.dispatch(saveDraft())).toBe('photoMissing');
  });
});

describe('uploading', () => {
  it('sends a photo saved offline after its CV, across a restart', async () => {
    const { server, phone, cvId } = await setUpPhone();
    phone.goOffline();
    await savePhoto(phone, cvId, createJpeg(7));
    await phone.launch();

    await phone.goOnline();

    expect(server.getPhoto(cvId)).toEqual(createJpeg(7));
  });

  it('sends only the bytes of a view into a larger buffer', async () => {
    const { server, phone, cvId } = await setUpPhone();
    const view = Uint8Array.of(0, ...createJpeg(7), 0).subarray(1, 5);
    jest.spyOn(phone.services.files, 'readFile').mockResolvedValue(view);

    await savePhoto(phone, cvId);
    await phone.waitForSync();

    expect(server.getPhoto(cvId)).toEqual(createJpeg(7));
  });

  it('keeps the CV pending until the bytes arrive', async () => {
    const { server, phone, cvId } = await setUpPhone();
    server.failNext('PUT /cvs/:id/photo', 'dropRequest');

    await savePhoto(phone, cvId);
    await phone.waitForSync();

    expect(phone.select(selectSyncStatus, cvId)).toBe('pending');
  });

  it('still sends the bytes after another phone has edited the text', async () => {
    const { server, phone, cvId } = await setUpPhone();
    server.failNext('PUT /cvs/:id/photo', 'dropRequest');
    const photoKey = await savePhoto(phone, cvId, createJpeg(7));
    await phone.waitForSync();
    server.seedCv(createCv({ title: 'Theirs', photoKey }), { id: cvId });

    await phone.dispatch(refreshCvs());

    expect(server.getPhoto(cvId)).toEqual(createJpeg(7));
  });

  it('does not repeat for a text edit', async () => {
    const { server, phone, cvId } = await setUpPhoneWithPhoto();

    await saveEdit(phone, cvId, { title: 'Edited' });
    await phone.waitForSync();

    expect(server.listRequests('PUT /cvs/:id/photo')).toEqual([]);
  });

  it('repeats for a duplicate', async () => {
    const { server, phone, cvId } = await setUpPhoneWithPhoto();

    await phone.dispatch(duplicateCv(cvId, 'Copy'));
    await phone.waitForSync();

    expect(server.getPhoto(server.listCvs()[1].id)).toEqual(createJpeg(1));
  });

  it('reports a photo that the server refuses', async () => {
    const { phone, cvId } = await setUpPhone();

    await savePhoto(phone, cvId, Uint8Array.of(1, 2, 3));
    await phone.waitForSync();

    expect(phone.select(selectCvRecord, cvId).refusal.code).toBe('photo_invalid');
  });
});

describe('a newer photo from another phone', () => {
  async function setUpConflict() {
    const { server, phone, cvId } = await setUpPhoneWithPhoto();
    server.seedCv(createCv({ photoKey: createUuid() }), { id: cvId, photoBytes: createJpeg(2) });
    await saveEdit(phone, cvId, { title: 'Mine' });
    await phone.waitForSync();
    return { server, phone, cvId };
  }

  it('is not overwritten unasked', async () => {
    const { server, phone, cvId } = await setUpConflict();

    expect(server.getPhoto(cvId)).toEqual(createJpeg(2));
    expect(phone.select(selectConflict, cvId).changedSections).toContain('photo');
  });

  it('is replaced by the older photo on "Keep mine"', async () => {
    const { server, phone, cvId } = await setUpConflict();

    await phone.dispatch(resolveConflict(cvId, 'mine'));
    await phone.waitForSync();

    expect(server.getPhoto(cvId)).toEqual(createJpeg(1));
  });

  it('is downloaded on "Reload", and the older file is removed', async () => {
    const { phone, cvId } = await setUpConflict();

    await phone.dispatch(resolveConflict(cvId, 'theirs'));
    await phone.waitForSync();

    expect([...phone.files.values()]).toEqual([createJpeg(2)]);
  });
});

describe('downloading', () => {
  it('makes the photo available offline', async () => {
    const { phone, photoKey } = await setUpPhoneWithPhoto();
    phone.goOffline();

    await phone.launch();

    expect(await phone.dispatch(readPhoto(photoKey))).toEqual(createJpeg(1));
  });

  it('waits for a photo that the other phone has not uploaded yet', async () => {
    const photoKey = createUuid();
    const { server, phone, cvId } = await setUpPhone({ photoKey });
    expect(phone.select(selectPhotoFile, photoKey)).toBeNull();
    server.seedCv(createCv({ photoKey }), { id: cvId, photoBytes: createJpeg(1) });

    await phone.dispatch(refreshCvs());

    expect(await phone.dispatch(readPhoto(photoKey))).toEqual(createJpeg(1));
  });

  it("does not store a captive portal's page as the photo", async () => {
    const { server, phone } = await setUpPhone();
    server.seedCv(createCv({ photoKey: createUuid() }), { photoBytes: createJpeg() });
    server.failNext('GET /cvs/:id/photo', { status: 200, body: '<html>Log in</html>' });

    await phone.dispatch(refreshCvs());

    expect(phone.files.size).toBe(0);
  });
});

describe('a photo file', () => {
  it('is removed with its CV', async () => {
    const { phone, cvId } = await setUpPhoneWithPhoto();

    await phone.dispatch(deleteCv(cvId));
    await phone.waitForSync();

    expect(phone.files.size).toBe(0);
  });

  it('stays while a duplicate refers to it', async () => {
    const { phone, cvId } = await setUpPhoneWithPhoto();
    await phone.dispatch(duplicateCv(cvId, 'Copy'));

    await phone.dispatch(deleteCv(cvId));
    await phone.waitForSync();

    expect(phone.files.size).toBe(1);
  });

  it('stays while only an undo step refers to it', async () => {
    const { phone, cvId, photoKey } = await setUpPhoneWithPhoto();
    phone.dispatch(openCv(cvId));
    editDraft(phone, { photoKey: null });

    await phone.dispatch(deleteCv(cvId));
    await phone.waitForSync();

    expect(await phone.dispatch(readPhoto(photoKey))).toEqual(createJpeg(1));
  });
});
