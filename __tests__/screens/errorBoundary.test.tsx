import { screen } from '@testing-library/react-native';
import { renderEditor, typeText } from '../support/editorSteps';
import { pressButton } from '../support/renderApp';

it('offers a way back to the unsaved draft when a screen fails to render', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { services } = await renderEditor();
  services.PdfView.mockImplementation(() => {
    throw new Error('render failed');
  });
  await typeText('Full name', 'Gül Şen');
  await pressButton('Preview');
  await screen.findByText('Something went wrong');

  await pressButton('Back');

  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Gül Şen');
});

it('asks before leaving an Editor that failed to render with unsaved changes', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { services } = await renderEditor();
  await typeText('Full name', 'Gül Şen');
  // The denied-permission banner reads this property while it renders.
  services.photoPicker.pickPhoto.mockResolvedValue({ status: 'denied' });
  Object.defineProperty(services.device, 'openAppSettings', {
    get() {
      throw new Error('render failed');
    },
  });
  await pressButton('Add photo');
  await screen.findByText('Something went wrong');

  await pressButton('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
