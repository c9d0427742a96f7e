import { fireEvent, screen } from '@testing-library/react-native';
import {
  createCv,
  getCvCard,
  openCv,
  pressButton,
  relaunchApp,
  renderApp,
  runCardAction,
  setOnline,
} from '../support/renderApp';

function typeHeadline(text: string) {
  fireEvent.changeText(screen.getByLabelText('Headline'), text);
}

/** Leaves the editor open on a save that has not synced. */
async function saveOffline() {
  const app = await renderApp({ cvs: [{}], isOnline: false });
  await openCv('Main');
  typeHeadline('Mine');
  await pressButton('Save');
  return { ...app, cvId: app.storedCvs[0].id };
}

function editElsewhere(server, id: string) {
  server.seedCv(createCv({ headline: 'Theirs', templateId: 'luxe' }), { id });
}

async function createEditConflict() {
  const app = await saveOffline();
  editElsewhere(app.server, app.cvId);
  await setOnline(app.services, true);
  await screen.findByText('Edited on another phone');
  return app;
}

describe('a CV edited on two phones', () => {
  it('shows both edit times', async () => {
    await createEditConflict();

    expect(screen.getByLabelText(/^This phone, Today, \d\d:\d\d$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Other phone, Today, \d\d:\d\d$/)).toBeOnTheScreen();
  });

  it('names the sections that differ', async () => {
    await createEditConflict();

    expect(screen.getByLabelText('What differs: Template, Personal')).toBeOnTheScreen();
  });

  it('uploads this version after "Keep mine"', async () => {
    const { server } = await createEditConflict();

    await pressButton('Keep mine');

    expect(server.listCvs()).toMatchObject([{ headline: 'Mine' }]);
  });

  it('shows the other version in the open editor after "Reload"', async () => {
    await createEditConflict();

    await pressButton('Reload');

    expect(screen.getByText('Theirs', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('warns that "Reload" discards unsaved changes', async () => {
    const { server, services, cvId } = await saveOffline();
    typeHeadline('Not saved yet');
    editElsewhere(server, cvId);

    await setOnline(services, true);

    expect(
      await screen.findByText('“Reload” also discards your unsaved changes.'),
    ).toBeOnTheScreen();
  });

  it('changes neither version after "Decide later"', async () => {
    const { server } = await createEditConflict();

    await pressButton('Decide later');

    expect(server.listCvs()).toMatchObject([{ headline: 'Theirs' }]);
    expect(screen.getByDisplayValue('Mine', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('asks again at the next save, with no "Saved" over the question', async () => {
    const { services } = await createEditConflict();
    await relaunchApp(services);
    await pressButton('Decide later');
    await openCv('Main');
    typeHeadline('Mine again');

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Keep mine' })).toBeOnTheScreen();
    expect(screen.queryByText('Saved', { includeHiddenElements: true })).toBeNull();
  });

  it('asks again at the next launch, also offline', async () => {
    const { services } = await createEditConflict();
    await pressButton('Decide later');
    await setOnline(services, false);

    await relaunchApp(services);

    expect(await screen.findByRole('button', { name: 'Keep mine' })).toBeOnTheScreen();
  });

  it('lets the user choose again when the choice cannot be stored', async () => {
    const { services } = await createEditConflict();
    jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValueOnce(new Error('disk full'));

    await pressButton('Keep mine');

    expect(screen.getByText(/^Couldn't save the change on this phone/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Keep mine' })).toBeEnabled();
  });
});

describe('a CV deleted on another phone', () => {
  async function createDeletionConflict() {
    const app = await saveOffline();
    app.server.removeCv(app.cvId);
    await setOnline(app.services, true);
    return app;
  }

  it('can be kept as a new CV', async () => {
    const { server } = await createDeletionConflict();

    await pressButton('Keep as a new CV');

    expect(server.listCvs()).toMatchObject([{ title: 'Main', headline: 'Mine' }]);
  });

  it('closes the editor when it is deleted here too', async () => {
    await createDeletionConflict();

    await pressButton('Delete it here too');

    expect(screen.getByText('No CVs yet')).toBeOnTheScreen();
  });
});

describe('a deletion that meets a newer edit', () => {
  async function deleteStaleCv() {
    const app = await renderApp({ cvs: [{}] });
    editElsewhere(app.server, app.storedCvs[0].id);
    await runCardAction('Main', 'delete');
    await pressButton('Delete');
    return app;
  }

  it('lists the newer edit after "Keep the CV"', async () => {
    await deleteStaleCv();

    await pressButton('Keep the CV');

    expect(getCvCard('Main')).toHaveAccessibleName(/Luxe/);
  });

  it('deletes it after "Delete anyway"', async () => {
    const { server } = await deleteStaleCv();

    await pressButton('Delete anyway');

    expect(server.listCvs()).toEqual([]);
  });
});
