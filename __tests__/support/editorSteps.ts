import { fireEvent, screen } from '@testing-library/react-native';
import { flushPendingWork, openCv, pressButton, renderApp } from './renderApp';

/** Opens a saved CV with `fields` in the Editor. Without a name, its Personal card is expanded. */
export async function renderEditor(fields = {}) {
  const app = await renderApp({ cvs: [fields] });
  await openCv('Main');
  return app;
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushPendingWork();
}

export async function expandSection(label: string) {
  await pressButton(new RegExp(`^${label},`));
}

/** Presses Save and returns the CV that the server then holds. */
export async function saveCv(server) {
  await pressButton('Save');
  return server.listCvs()[0];
}
