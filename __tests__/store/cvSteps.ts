import { createBlankCv } from '../../src/cv/blankCv';
import { selectCvList } from '../../src/store/cvSelectors';
import { openCv, openNewCv, saveDraft } from '../../src/store/cvThunks';
import { draftClosed, draftEdited } from '../../src/store/draftSlice';
import { storeDraftPhoto } from '../../src/store/photoThunks';
import { createFakeServer } from '../support/fakeServer';
import { createPhone } from '../support/fakeServerPhone';

export function createCv(fields = {}) {
  return { ...createBlankCv('Main', 'en'), ...fields };
}

/** Starts with the JPEG signature; `marker` tells photos apart. */
export function createJpeg(marker = 1) {
  return Uint8Array.of(0xff, 0xd8, 0xff, marker);
}

/** A signed-in, synced phone whose account has no CV. */
export async function setUpEmptyPhone() {
  const server = createFakeServer();
  const phone = createPhone(server);
  await phone.signIn();
  return { server, phone };
}

/** A signed-in, synced phone whose account has one CV, titled "Main". */
export async function setUpPhone(fields = {}, seedOptions = {}) {
  const server = createFakeServer();
  const { id: cvId } = server.seedCv(createCv(fields), seedOptions);
  const phone = createPhone(server);
  await phone.signIn();
  return { server, phone, cvId };
}

export function editDraft(phone, fields) {
  phone.dispatch(draftEdited({ cv: fields }));
}

export async function pickPhoto(phone, jpegBytes = createJpeg()) {
  const photoKey = await phone.dispatch(storeDraftPhoto(jpegBytes));
  editDraft(phone, { photoKey });
  return photoKey;
}

async function saveAndClose(phone) {
  expect(await phone.dispatch(saveDraft())).toBe('saved');
  phone.dispatch(draftClosed());
}

// The steps below resolve after the local write, without waiting for the sync.

export async function saveEdit(phone, cvId, fields) {
  phone.dispatch(openCv(cvId));
  editDraft(phone, fields);
  await saveAndClose(phone);
}

export async function savePhoto(phone, cvId, jpegBytes = createJpeg()) {
  phone.dispatch(openCv(cvId));
  const photoKey = await pickPhoto(phone, jpegBytes);
  await saveAndClose(phone);
  return photoKey;
}

export async function saveNewCv(phone, title, fields = {}) {
  phone.dispatch(openNewCv(title, 'en'));
  editDraft(phone, fields);
  const { cvId } = getDraft(phone);
  await saveAndClose(phone);
  return cvId;
}

export function getDraft(phone) {
  return phone.store.getState().draft;
}

export function listPhoneTitles(phone) {
  return phone.select(selectCvList).map(({ cv }) => cv.title);
}

export function listServerTitles(server, subject?) {
  return server.listCvs(subject).map(({ title }) => title);
}

/** Every key and file on the phone, the keychain's included. */
export function listStoredData(phone) {
  return [...phone.entries.keys(), ...phone.files.keys(), ...phone.secrets.keys()];
}

export function failNextCall(service, methodName) {
  jest.spyOn(service, methodName).mockRejectedValueOnce(new Error('The disk is full'));
}
