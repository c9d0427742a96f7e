import { createBlankCv } from '../../src/cv/blankCv';
import { selectHasUnsavedChanges, selectLaterStepCount } from '../../src/store/draftSelectors';
import {
  draftEdited,
  draftOpened,
  draftReducer,
  draftSaved,
  draftUndone,
  fieldTyped,
  typingEnded,
} from '../../src/store/draftSlice';

const CV = createBlankCv('Main', 'en');

function reduceActions(...actions) {
  return [draftOpened({ cvId: 'cv', cv: CV, isSaved: true }), ...actions].reduce(
    draftReducer,
    null,
  );
}

function typeName(...texts) {
  return texts.map(text => fieldTyped({ field: 'fullName', text }));
}

function renameCv(title) {
  return draftEdited({ cv: { title } });
}

describe('typing', () => {
  it('makes all keystrokes in a field one undo step', () => {
    expect(reduceActions(...typeName('A', 'Ad', 'Ada'), draftUndone()).cv).toEqual(CV);
  });

  it('starts a new step when the field is entered again', () => {
    const draft = reduceActions(
      ...typeName('Ada'),
      typingEnded(),
      ...typeName('Ada L'),
      draftUndone(),
    );

    expect(draft.cv.fullName).toBe('Ada');
  });

  it('keeps a trailing space while the user types', () => {
    expect(reduceActions(...typeName('Ada ')).cv.fullName).toBe('Ada ');
  });

  it('trims the field when typing ends', () => {
    expect(reduceActions(...typeName(' Ada '), typingEnded()).cv.fullName).toBe('Ada');
  });

  it('trims the field when another edit interrupts typing', () => {
    expect(reduceActions(...typeName(' Ada '), renameCv('Other')).cv.fullName).toBe('Ada');
  });

  it('leaves no step when the typed text is erased again', () => {
    expect(reduceActions(...typeName('A', ''), typingEnded()).undoStack).toEqual([]);
  });
});

describe('undo', () => {
  it('keeps the last 50 steps', () => {
    const edits = Array.from({ length: 60 }, (_, index) => renameCv(`Title ${index + 1}`));

    const draft = reduceActions(...edits, ...edits.map(() => draftUndone()));

    expect(draft.cv.title).toBe('Title 10');
  });

  it('adds no step for an edit that changes nothing', () => {
    expect(reduceActions(draftEdited({ cv: { skills: [] } })).undoStack).toEqual([]);
  });

  it('restores the CV from before a named step', () => {
    const second = renameCv('Second');

    const draft = reduceActions(
      renameCv('First'),
      second,
      renameCv('Third'),
      draftUndone(second.payload.stepId),
    );

    expect(draft.cv.title).toBe('First');
  });

  it('counts the steps after a named step', () => {
    const first = renameCv('First');

    const draft = reduceActions(first, renameCv('Second'), renameCv('Third'));

    expect(selectLaterStepCount({ draft }, first.payload.stepId)).toBe(2);
  });

  it('has no unsaved changes after the only edit is undone', () => {
    expect(
      selectHasUnsavedChanges({ draft: reduceActions(renameCv('Other'), draftUndone()) }),
    ).toBe(false);
  });
});

describe('saving', () => {
  const savedAction = draftSaved({ cvId: 'cv', cv: { ...CV, title: 'Saved' } });

  it('clears the undo stack', () => {
    expect(reduceActions(renameCv('Saved'), savedAction).undoStack).toEqual([]);
  });

  it('keeps text typed during the write, marked unsaved', () => {
    const draft = reduceActions(renameCv('Saved'), ...typeName('Ada'), savedAction);

    expect([draft.cv.fullName, selectHasUnsavedChanges({ draft })]).toEqual(['Ada', true]);
  });

  it('ignores the save of another CV', () => {
    const draft = reduceActions(
      renameCv('Saved'),
      draftSaved({ ...savedAction.payload, cvId: 'other' }),
    );

    expect(selectHasUnsavedChanges({ draft })).toBe(true);
  });

  it('counts a CV that was never saved as unsaved', () => {
    const draft = reduceActions(draftOpened({ cvId: 'new', cv: CV, isSaved: false }));

    expect(selectHasUnsavedChanges({ draft })).toBe(true);
  });
});
