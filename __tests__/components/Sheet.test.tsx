import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Keyboard, Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Sheet } from '../../src/components/Sheet';
import { SheetProvider } from '../../src/components/SheetProvider';
import { createI18n } from '../../src/i18n';

const i18n = createI18n('en');

function ScreenWithSheet({ isOpen, onClose = () => {} }) {
  return (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <SheetProvider>
          <Text>Screen content</Text>
          <Sheet title="Options" isOpen={isOpen} onClose={onClose}>
            <Text>Sheet content</Text>
          </Sheet>
        </SheetProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}

async function renderOpenSheet(onClose?) {
  render(<ScreenWithSheet isOpen onClose={onClose} />);
  await screen.findByText('Sheet content');
}

function pressBackdrop() {
  fireEvent.press(screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }));
}

describe('Sheet', () => {
  it('hides the screen under it from screen readers', async () => {
    await renderOpenSheet();

    expect(screen.queryByText('Screen content')).toBeNull();
  });

  it('gives the screen back to screen readers when it closes', async () => {
    await renderOpenSheet();

    screen.rerender(<ScreenWithSheet isOpen={false} />);

    expect(screen.getByText('Screen content')).toBeOnTheScreen();
  });

  it('asks to close when its handle is pressed', async () => {
    const onClose = jest.fn();
    await renderOpenSheet(onClose);

    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('asks to close when its backdrop is pressed before the first layout', async () => {
    const onClose = jest.fn();
    await renderOpenSheet(onClose);

    pressBackdrop();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('ignores a press on its backdrop while it closes', async () => {
    const onClose = jest.fn();
    await renderOpenSheet(onClose);
    screen.rerender(<ScreenWithSheet isOpen={false} onClose={onClose} />);

    pressBackdrop();

    expect(onClose).not.toHaveBeenCalled();
  });

  it('hides the keyboard at once when it is closed before it has finished opening', async () => {
    await renderOpenSheet();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    screen.rerender(<ScreenWithSheet isOpen={false} />);

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  it('opens again after it was closed before its first frame', async () => {
    render(<ScreenWithSheet isOpen />);
    screen.rerender(<ScreenWithSheet isOpen={false} />);

    screen.rerender(<ScreenWithSheet isOpen />);

    expect(await screen.findByText('Sheet content')).toBeOnTheScreen();
  });
});
