import { fireEvent, screen } from '@testing-library/react-native';
import { expandSection, renderEditor, saveCv, typeText } from '../support/editorSteps';
import { flushPendingWork, pressButton } from '../support/renderApp';

const JOB = {
  id: '5540257e-3860-4c51-99cf-2643a4db4b0a',
  role: 'Analyst',
  organization: 'Mavi Kargo',
  city: null,
  startMonth: '2021-03',
  isStartYearOnly: false,
  endMonth: '2022-06',
  isEndYearOnly: false,
  isCurrent: false,
  bullets: [],
};

async function openBlankForm(sectionLabel: string, buttonLabel: string) {
  const app = await renderEditor({ fullName: 'Gül Şen' });
  await expandSection(sectionLabel);
  await pressButton(buttonLabel);
  return app;
}

async function openJobForm() {
  const app = await renderEditor({ fullName: 'Gül Şen', experience: [JOB] });
  await expandSection('Experience');
  await pressButton(/^Analyst,/);
  return app;
}

async function submitAndSave(server) {
  await pressButton('Done');
  return saveCv(server);
}

describe('experience', () => {
  it('focuses the first field of a blank form', async () => {
    await openBlankForm('Experience', 'Add experience');

    expect(screen.getByLabelText('Role')).toHaveProp('autoFocus', true);
  });

  it('opens an existing item without the keyboard', async () => {
    await openJobForm();

    expect(screen.getByLabelText('Role')).toHaveProp('autoFocus', false);
  });

  it('marks each missing field on Done', async () => {
    await openBlankForm('Experience', 'Add experience');

    await pressButton('Done');

    expect(screen.getAllByText('Fill this in to continue.')).toHaveLength(2);
    expect(screen.getByText('Choose when you started.')).toBeOnTheScreen();
  });

  it('marks an end before the start as soon as it is picked', async () => {
    await openJobForm();
    await pressButton('End, Jun 2022');
    await pressButton('Earlier');

    await pressButton('Jan');

    expect(screen.getByText("The end can't be before the start.")).toBeOnTheScreen();
  });

  it('stores a year-only date as January with its flag', async () => {
    const { server } = await openJobForm();
    await pressButton('Start, Mar 2021');

    await pressButton('Year only');

    expect((await submitAndSave(server)).experience[0]).toMatchObject({
      startMonth: '2021-01',
      isStartYearOnly: true,
    });
  });

  it('clears the end of a current role', async () => {
    const { server } = await openJobForm();

    fireEvent.press(screen.getByRole('switch', { name: 'I work here now' }));
    await flushPendingWork();

    expect((await submitAndSave(server)).experience[0]).toMatchObject({
      isCurrent: true,
      endMonth: null,
    });
  });

  it('splits a pasted list into highlights', async () => {
    const { server } = await openJobForm();
    await pressButton('Add highlight');

    await typeText('Highlight 1', '• Cut delays\n• Built reports');

    expect((await submitAndSave(server)).experience[0].bullets).toEqual([
      'Cut delays',
      'Built reports',
    ]);
  });

  it('keeps every line of a list that is too long and says how many must go', async () => {
    await openJobForm();
    await pressButton('Add highlight');

    await typeText(
      'Highlight 1',
      Array.from({ length: 10 }, (_, index) => `Line ${index + 1}`).join('\n'),
    );

    expect(screen.getByLabelText('Highlight 10')).toHaveDisplayValue('Line 10');
    expect(screen.getByText('A role can have 8 highlights. Remove or merge 2.')).toBeOnTheScreen();
  });

  it('deletes the item', async () => {
    const { server } = await openJobForm();

    await pressButton('Delete');

    expect((await saveCv(server)).experience).toEqual([]);
  });

  it('asks before closing over typed text', async () => {
    await openJobForm();
    await typeText('Role', 'Lead Analyst');

    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('leaves the draft unchanged when nothing was edited', async () => {
    await openJobForm();

    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('links', () => {
  it('completes an address and detects its kind', async () => {
    const { server } = await openBlankForm('Links', 'Add link');

    await typeText('Web address', ' linkedin.com/in/x');

    expect((await submitAndSave(server)).links).toMatchObject([
      { kind: 'linkedin', url: 'https://linkedin.com/in/x' },
    ]);
  });

  it('refuses another scheme with a message', async () => {
    await openBlankForm('Links', 'Add link');
    await typeText('Web address', 'ftp://example.com');

    await pressButton('Done');

    expect(screen.getByText(/Only http and https links work/)).toBeOnTheScreen();
  });
});

describe('skills', () => {
  it('adds a comma-separated list at once', async () => {
    const { server } = await openBlankForm('Skills', 'Add skills');

    await typeText('Skills', 'Swift, Kotlin,');

    expect((await submitAndSave(server)).skills).toMatchObject([
      { name: 'Swift' },
      { name: 'Kotlin' },
    ]);
  });

  it('names a skill that is too long', async () => {
    await openBlankForm('Skills', 'Add skills');

    await typeText('Skills', `Go, ${'x'.repeat(41)}`);

    expect(screen.getByText(/is over 40 characters/)).toBeOnTheScreen();
  });
});
