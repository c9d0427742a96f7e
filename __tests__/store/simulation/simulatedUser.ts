import { selectConflict, selectConflictIds, selectCvList } from '../../../src/store/cvSelectors';
import {
  deleteCv,
  duplicateCv,
  openCv,
  openNewCv,
  resolveConflict,
  saveDraft,
} from '../../../src/store/cvThunks';
import { draftClosed } from '../../../src/store/draftSlice';
import { selectSessionStatus } from '../../../src/store/sessionSlice';
import { signIn } from '../../../src/store/sessionThunks';
import { createJpeg, editDraft, getDraft, pickPhoto } from '../cvSteps';

/** Each save appends a unique word to the summary, and a title identifies a CV across new ids. */
export function listSaveMarkers(cv) {
  return (cv?.summary?.split(' ') ?? []).map(word => `${cv.title}/${word}`);
}

/** Acts on the phones as a person would, and records what was saved and what was given up. */
export function createSimulatedUser(random) {
  const savedMarkers = new Set();
  const discardedMarkers = new Set();
  const photos = new Map();
  const discardedPhotoKeys = new Set();
  const conflictKinds = [];
  let nameCount = 0;

  function createName() {
    nameCount += 1;
    return `n${nameCount}`;
  }

  function recordDiscard(discardedCv, keptCv) {
    const keptMarkers = listSaveMarkers(keptCv);
    listSaveMarkers(discardedCv)
      .filter(marker => !keptMarkers.includes(marker))
      .forEach(marker => discardedMarkers.add(marker));
    if (discardedCv?.photoKey !== keptCv?.photoKey) {
      discardedPhotoKeys.add(discardedCv?.photoKey);
    }
  }

  async function saveEdit(phone) {
    const { cv, savedCv } = getDraft(phone);
    const editedCv = { ...cv, summary: [cv.summary, createName()].filter(Boolean).join(' ') };
    editDraft(phone, editedCv);
    recordDiscard(savedCv, editedCv);
    if ((await phone.dispatch(saveDraft())) === 'saved') {
      savedMarkers.add(listSaveMarkers(editedCv).at(-1));
    }
  }

  async function changePhoto(phone) {
    const jpegBytes = createJpeg(photos.size);
    await pickPhoto(phone, jpegBytes).then(
      photoKey => photos.set(photoKey, jpegBytes),
      () => {},
    );
  }

  function answerConflict(phone) {
    const { cvId, kind, mine, theirs } = phone.select(
      selectConflict,
      phone.select(selectConflictIds)[0],
    );
    conflictKinds.push(kind);
    const choice = random.pickItem(['mine', 'theirs']);
    if (choice === 'theirs') {
      recordDiscard(mine.cv, theirs?.cv);
    } else {
      recordDiscard(theirs?.cv, kind === 'editedBeforeDeletion' ? null : mine.cv);
    }
    return phone.dispatch(resolveConflict(cvId, choice));
  }

  function listEditorActions(phone) {
    return [
      [6, () => saveEdit(phone)],
      [2, () => changePhoto(phone)],
      [1, () => editDraft(phone, { photoKey: null })],
      [3, () => phone.dispatch(draftClosed())],
    ];
  }

  function listCvListActions(phone) {
    const record = random.pickItem(phone.select(selectCvList));
    const createAction = [1, () => phone.dispatch(openNewCv(createName(), 'en'))];
    if (!record) {
      return [createAction];
    }
    function removeCv() {
      recordDiscard(record.cv, null);
      return phone.dispatch(deleteCv(record.id));
    }
    return [
      createAction,
      [10, () => phone.dispatch(openCv(record.id))],
      [1, () => phone.dispatch(duplicateCv(record.id, createName()))],
      // With no write pending, the deletion applies to exactly the content that the user sees.
      [phone.hasPendingWrite() ? 0 : 4, removeCv],
    ];
  }

  /** Signs in or answers a conflict, or returns `null` when the app asks for neither. */
  function findRequiredAction(phone) {
    if (phone.select(selectSessionStatus) === 'signedOut') {
      return () => phone.dispatch(signIn('google'));
    }
    return phone.select(selectConflictIds).length > 0 ? () => answerConflict(phone) : null;
  }

  async function perform(phone, action) {
    if (action === null || phone.isUserWaiting || phone.select(selectSessionStatus) === 'loading') {
      return;
    }
    const { store } = phone;
    phone.isUserWaiting = true;
    await action();
    if (phone.store === store) {
      phone.isUserWaiting = false;
    }
  }

  return {
    savedMarkers,
    discardedMarkers,
    photos,
    discardedPhotoKeys,
    conflictKinds,

    performRequiredAction: phone => perform(phone, findRequiredAction(phone)),

    performRandomAction(phone) {
      const requiredAction = findRequiredAction(phone);
      const isSignedIn = phone.select(selectSessionStatus) === 'signedIn';
      if (!isSignedIn || (requiredAction && random.nextFloat() < 0.4)) {
        return perform(phone, requiredAction);
      }
      const actions = getDraft(phone) ? listEditorActions(phone) : listCvListActions(phone);
      return perform(phone, random.pickWeighted(actions));
    },
  };
}
