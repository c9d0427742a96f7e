import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { createJpeg } from '../store/cvSteps';
import { createFakeServer, createProblem } from '../support/fakeServer';
import {
  createCv,
  flushPendingWork,
  getCvCard,
  openCv,
  pressButton,
  renderApp,
  runCardAction,
  setOnline,
} from '../support/renderApp';

const SERVER_ERROR = createProblem(500, 'internal_error');
const FULL_ACCOUNT = Array.from({ length: 100 }, (_, index) => ({ title: `CV ${index}` }));

function listTitles(server) {
  return server.listCvs().map(({ title }) => title);
}

async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await flushPendingWork();
}

async function signInWithListFault(fault) {
  const app = await renderApp({ cvs: [{}], isSignedIn: false });
  app.server.failNext('GET /cvs', fault);
  await pressButton('Continue with Google');
  return app;
}

describe('the states of the CV list', () => {
  it('offers to create a CV when there is none', async () => {
    await renderApp();

    expect(screen.getByText('No CVs yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'New CV' })).toBeOnTheScreen();
  });

  it('shows a skeleton, not the empty state, during the first load', async () => {
    await signInWithListFault('stall');

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(screen.queryByText('No CVs yet')).toBeNull();
  });

  it('loads the list on a retry after a failure', async () => {
    await signInWithListFault(SERVER_ERROR);

    await pressButton('Try again');

    expect(getCvCard('Main')).toBeOnTheScreen();
  });

  it('lets the user start a CV while the first load waits for a connection', async () => {
    const { services } = await signInWithListFault('dropRequest');

    await setOnline(services, false);

    expect(screen.getByText(/^Your CVs will appear when you reconnect/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'New CV' })).toBeEnabled();
  });

  it('shows cached CVs under a banner when it starts offline', async () => {
    await renderApp({ cvs: [{}], isOnline: false });

    expect(screen.getByText(/^You're offline/)).toBeOnTheScreen();
    expect(getCvCard('Main')).toBeOnTheScreen();
  });

  it("fetches another phone's CV on pull to refresh", async () => {
    const { server } = await renderApp();
    server.seedCv(createCv({ title: 'From the tablet' }));

    await pullToRefresh();

    expect(getCvCard('From the tablet')).toBeOnTheScreen();
  });

  it('reports a failed refresh and keeps the cards', async () => {
    const { server } = await renderApp({ cvs: [{}] });
    server.failNext('GET /cvs', SERVER_ERROR);

    await pullToRefresh();

    expect(screen.getByText("Couldn't refresh your CVs.")).toBeOnTheScreen();
    expect(getCvCard('Main')).toBeOnTheScreen();
  });

  it('mounts only the first cards of a full account', async () => {
    await renderApp({ cvs: FULL_ACCOUNT });

    expect(screen.getAllByText(/^CV \d+$/).length).toBeLessThan(10);
  });
});

describe('a card', () => {
  it('names the language, the template and the last edit', async () => {
    await renderApp({ cvs: [{ language: 'tr', templateId: 'nordic' }] });

    expect(getCvCard('Main')).toHaveAccessibleName('Main, Türkçe · Nordic, Edited today');
  });

  it('opens the editor', async () => {
    await renderApp({ cvs: [{ fullName: 'Ada Lovelace' }] });

    await openCv('Main');

    expect(screen.getByText('Ada Lovelace')).toBeOnTheScreen();
  });

  it('shows "Waiting to sync" until the connection returns', async () => {
    const { services } = await renderApp({ cvs: [{}], isOnline: false });
    await runCardAction('Main', 'duplicate');
    expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();

    await setOnline(services, true);

    expect(screen.queryByText('Waiting to sync')).toBeNull();
  });

  it('names the sections that the server refused', async () => {
    const { server } = await renderApp({ cvs: [{}] });
    const errors = [
      { field: 'email', code: 'invalid_format' },
      { field: 'experience.0.role', code: 'too_long' },
      { field: 'experience.1.role', code: 'required' },
    ];
    server.failNext('PUT /cvs', createProblem(400, 'validation_failed', { errors }));

    await runCardAction('Main', 'duplicate');

    expect(
      screen.getByText('Not synced. Check these and save again: Personal, Experience.'),
    ).toBeOnTheScreen();
  });

  it('syncs a save refused by a full account once the user follows its advice', async () => {
    const { server } = await renderApp({ cvs: [{}] });
    FULL_ACCOUNT.slice(1).forEach(fields => server.seedCv(createCv(fields)));
    await runCardAction('Main', 'duplicate');
    expect(screen.getByText(/Delete another CV to make room/)).toBeOnTheScreen();

    await runCardAction('Main', 'delete');
    await pressButton('Delete');

    expect(listTitles(server)).toContain('Main (copy)');
  });

  it('asks for another photo when the server refuses the file', async () => {
    const server = createFakeServer();
    server.seedCv(createCv({ photoKey: createUuid() }), { photoBytes: createJpeg() });
    await renderApp({ server });
    server.failNext('PUT /cvs/:id/photo', createProblem(422, 'photo_invalid'));

    await runCardAction('Main', 'duplicate');

    expect(screen.getByText(/the photo wasn't accepted/)).toBeOnTheScreen();
  });
});

describe('the actions of a card', () => {
  it('duplicates a CV from its menu', async () => {
    const { server } = await renderApp({ cvs: [{}] });
    await pressButton('More actions for Main');

    await pressButton('Duplicate');

    expect(listTitles(server)).toEqual(['Main', 'Main (copy)']);
  });

  it('makes one copy for a double tap', async () => {
    const { server } = await renderApp({ cvs: [{}] });
    await pressButton('More actions for Main');

    await pressButton('Duplicate');
    await pressButton('Duplicate');

    expect(server.listCvs()).toHaveLength(2);
  });

  it('does not open a CV that another phone deleted while its menu was open', async () => {
    const { server, storedCvs } = await renderApp({ cvs: [{}] });
    await pressButton('More actions for Main');
    server.removeCv(storedCvs[0].id);
    await pullToRefresh();

    await pressButton('Edit');

    expect(screen.getByText('No CVs yet')).toBeOnTheScreen();
  });

  it('deletes a CV after a confirmation that names it', async () => {
    const { server } = await renderApp({ cvs: [{}, { title: 'Old' }] });
    await runCardAction('Old', 'delete');
    expect(screen.getByText(/^“Old” will be deleted/)).toBeOnTheScreen();

    await pressButton('Delete');

    expect(listTitles(server)).toEqual(['Main']);
  });

  it('keeps the CV after Cancel', async () => {
    await renderApp({ cvs: [{}] });
    await runCardAction('Main', 'delete');

    await pressButton('Cancel');

    expect(getCvCard('Main')).toBeOnTheScreen();
  });

  it('reports a deletion that cannot be stored, and keeps the card', async () => {
    const { services } = await renderApp({ cvs: [{}] });
    jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('disk full'));
    await runCardAction('Main', 'delete');

    await pressButton('Delete');

    expect(screen.getByText(/^Couldn't save the change on this phone/)).toBeOnTheScreen();
    expect(getCvCard('Main')).toBeOnTheScreen();
  });
});

describe('an account with 100 CVs', () => {
  it('explains the limit instead of opening the New CV sheet', async () => {
    await renderApp({ cvs: FULL_ACCOUNT });

    await pressButton('New CV');

    expect(screen.getByText('You have 100 CVs')).toBeOnTheScreen();
  });

  it('explains the limit instead of duplicating', async () => {
    await renderApp({ cvs: FULL_ACCOUNT });

    await runCardAction(screen.getAllByText(/^CV \d+$/)[0].props.children, 'duplicate');

    expect(screen.getByText('You have 100 CVs')).toBeOnTheScreen();
  });
});
