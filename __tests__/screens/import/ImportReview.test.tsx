import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  createAddOperation,
  createJobOperation,
  createSetOperation,
  createSkillOperations,
  createUndatedJobOperation,
  JOB_VALUES,
} from '../../support/importFixtures';
import { pressButton } from '../../support/renderApp';
import { createImportServer, createPickedPdf, importPdf } from './importSteps';

function openReview(operations, options = {}) {
  return importPdf({ server: createImportServer(operations), ...options });
}

function getCheckbox(name) {
  return screen.getByRole('checkbox', { name });
}

describe('the review', () => {
  it('names the value that a field would replace', async () => {
    await openReview([createSetOperation({ email: 'new@example.com' })], {
      cv: { email: 'old@example.com' },
    });

    expect(getCheckbox('new@example.com, Email · replaces old@example.com')).toBeChecked();
  });

  it('leaves an item that the CV has unchecked', async () => {
    await openReview([createJobOperation()], {
      cv: { experience: [{ id: randomUUID(), ...JOB_VALUES }] },
    });

    expect(getCheckbox(/^Head of Mobile.*Already in this CV$/)).not.toBeChecked();
  });

  it('says how many values were dropped', async () => {
    await importPdf({ server: createImportServer([createJobOperation()], 2) });

    expect(screen.getByText(/^2 details were left out/)).toBeOnTheScreen();
  });

  it('shows a file name with markup as text', async () => {
    await openReview([createJobOperation()], {
      pdf: createPickedPdf({ fileName: '<b>{{cv}}.pdf' }),
    });

    expect(screen.getByText('<b>{{cv}}.pdf')).toBeOnTheScreen();
  });

  it('counts only the checked items on the button', async () => {
    await openReview(createSkillOperations(['Swift', 'Kotlin', 'Go']));

    fireEvent.press(getCheckbox('Kotlin'));

    expect(screen.getByRole('button', { name: 'Apply 2 items' })).toBeEnabled();
  });

  it('disables the button after Clear all', async () => {
    await openReview(createSkillOperations(['Swift', 'Kotlin']));

    await pressButton('Clear all: Skills');

    expect(screen.getByRole('button', { name: 'Nothing selected' })).toBeDisabled();
  });

  it('asks before it closes', async () => {
    await openReview([createJobOperation()]);

    await pressButton('Close');

    expect(screen.getByText(/Reading it again uses another import/)).toBeOnTheScreen();
  });
});

describe('a marked item', () => {
  it.each([
    [createUndatedJobOperation(), 'Add a start date to include it'],
    [
      createJobOperation({ bullets: Array(9).fill('Led') }, [
        { field: 'bullets', code: 'too_many' },
      ]),
      'Keep at most 8 highlights to include it',
    ],
    [
      createJobOperation({ bullets: ['a'.repeat(301)] }, [
        { field: 'bullets.0', code: 'too_long' },
      ]),
      'Shorten a long highlight to include it',
    ],
    [
      createAddOperation('languages', { language: 'German', level: null }, [
        { field: 'level', code: 'required' },
      ]),
      'Choose a level to include it',
    ],
  ])('says what to fix (%#)', async (operation, expectedNote) => {
    await openReview([operation]);

    expect(screen.getByText(expectedNote)).toBeOnTheScreen();
  });

  it('is checked after it is fixed in the entry form', async () => {
    await openReview([createJobOperation({ role: '' }, [{ field: 'role', code: 'required' }])]);
    await pressButton(/Add the role to include it$/);

    fireEvent.changeText(screen.getByLabelText('Role'), 'Tutor');
    await pressButton('Done');

    expect(getCheckbox(/^Tutor, Northgate Retail/)).toBeChecked();
  });

  it('is checked after a long summary is shortened', async () => {
    await openReview([
      createSetOperation({ summary: 'a'.repeat(1501) }, [{ field: 'summary', code: 'too_long' }]),
    ]);
    await pressButton(/Shorten it to include it$/);

    fireEvent.changeText(screen.getByLabelText('Summary'), 'Mobile engineer.');
    await pressButton('Done');

    expect(getCheckbox('Mobile engineer.')).toBeChecked();
  });
});
