import { screen } from '@testing-library/react-native';
import { renderEditor, typeText } from '../support/editorSteps';

// An element that renders again gets a new props object, so an identical one shows that it did not.
it.each([
  ['another field of the section', () => screen.getByLabelText('Phone')],
  ['another section', () => screen.getByText('Experience')],
  ['the toolbar', () => screen.getByText('Preview')],
  ['the header', () => screen.getByText('Save')],
  ['the list below the Editor', () => screen.getByText('My CVs', { includeHiddenElements: true })],
])('does not render %s on a keystroke', async (_, getElement) => {
  await renderEditor();
  await typeText('Full name', 'G');
  const propsBefore = getElement().props;

  await typeText('Full name', 'Gü');

  expect(getElement().props).toBe(propsBefore);
});
