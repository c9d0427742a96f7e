import { screen } from '@testing-library/react-native';
import { renderEditor, typeText } from '../support/editorSteps';
import { flushPendingWork, pressButton } from '../support/renderApp';

/** Presses Save on an edited CV and holds the write until the test finishes or fails it. */
async function startSave() {
  const { services } = await renderEditor();
  await typeText('Headline', 'Analyst');
  const write = {};
  jest
    .spyOn(services.keyValueStore, 'setItem')
    .mockReturnValueOnce(
      new Promise((resolve, reject) => Object.assign(write, { resolve, reject })),
    );
  await pressButton('Save');
  return {
    async finishWrite() {
      write.resolve();
      await flushPendingWork();
    },
    async failWrite() {
      write.reject(new Error('disk full'));
      await flushPendingWork();
    },
  };
}

describe('while a save is being written', () => {
  it('disables Save', async () => {
    await startSave();

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('tells a screen reader that the CV is saving', async () => {
    await startSave();

    expect(screen.getByRole('button', { name: 'Main, saving' })).toBeOnTheScreen();
  });

  it('does not offer to discard the changes on Back', async () => {
    await startSave();

    await pressButton('Back');

    expect(screen.queryByText('Discard changes?')).not.toBeOnTheScreen();
  });

  it('completes a Back once the write has finished', async () => {
    const { finishWrite } = await startSave();
    await pressButton('Back');

    await finishWrite();

    expect(screen.getByRole('heading', { name: 'My CVs' })).toBeOnTheScreen();
  });

  it('cancels a Back when the write fails', async () => {
    const { failWrite } = await startSave();
    await pressButton('Back');

    await failWrite();
    await pressButton('OK');

    expect(screen.getByLabelText('Headline')).toHaveDisplayValue('Analyst');
  });

  it('does not resume a cancelled Back after a later save', async () => {
    const { failWrite } = await startSave();
    await pressButton('Back');
    await failWrite();
    await pressButton('OK');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Main' })).toBeOnTheScreen();
  });

  it('enables Save afterwards for text that was typed meanwhile', async () => {
    const { finishWrite } = await startSave();
    await typeText('Headline', 'Senior Analyst');

    await finishWrite();

    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });
});
