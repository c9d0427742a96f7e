import { screen, waitFor, within } from '@testing-library/react-native';
import { Text as SvgText } from 'react-native-svg';
import { getCellWidth } from '../../src/screens/templatePicker/gridLayout';
import {
  getPdfViews,
  pressRadio,
  renderEditor,
  switchTemplate,
  waitForPreview,
} from '../support/exportSteps';
import { pressButton } from '../support/renderApp';

const FILTER_COUNT = 3;

async function renderPicker(cv = {}) {
  const app = await renderEditor({ cv });
  await pressButton('Template');
  return app;
}

function getCells() {
  return screen.getAllByRole('radio').slice(FILTER_COUNT);
}

function getCellNames() {
  return getCells().map(cell => cell.props.accessibilityLabel ?? cell.props['aria-label']);
}

/** The props of each line of text in the cell's thumbnail. A render replaces these objects. */
function getThumbnailLines(cell) {
  return within(cell)
    .UNSAFE_queryAllByType(SvgText)
    .map(line => line.props);
}

function getThumbnailText(cell) {
  return getThumbnailLines(cell)
    .map(line => line.children)
    .join(' ');
}

async function renderDrawnPicker(cv = {}) {
  await renderEditor({ cv, areThumbnailsDrawn: true });
  await pressButton('Template');
  await waitFor(() => expect(getCells().map(getThumbnailText)).not.toContain(''), {
    timeout: 30_000,
    interval: 200,
  });
}

describe('Template Picker', () => {
  it('lists all 13 templates before any thumbnail is drawn', async () => {
    await renderPicker();

    expect(getCells().map(getThumbnailText)).toEqual(Array(13).fill(''));
  });

  it("draws the user's own draft in every thumbnail", async () => {
    await renderDrawnPicker({ summary: 'Beekeeper.' });

    expect(getCells().map(getThumbnailText)).toEqual(
      Array(13).fill(expect.stringContaining('Beekeeper.')),
    );
  });

  it('marks the current template', async () => {
    await renderPicker({ templateId: 'nordic' });

    expect(screen.getByRole('radio', { name: 'Nordic' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Modern' })).not.toBeChecked();
  });

  it('lists the five free templates under Free', async () => {
    await renderPicker();

    await pressRadio('Free');

    expect(getCellNames().sort()).toEqual(['Classic', 'Developer', 'Minimal', 'Modern', 'Nordic']);
  });

  it('lists eight templates under Pro, each named as Pro', async () => {
    await renderPicker();

    await pressRadio('Pro');

    expect(getCellNames()).toEqual(Array(8).fill(expect.stringMatching(/, Pro$/)));
  });

  it('offers no preview of a template that the filter hides', async () => {
    await renderPicker({ templateId: 'luxe' });

    await pressRadio('Free');

    expect(screen.getByRole('button', { name: 'Choose a template' })).toBeDisabled();
  });

  it('sets a template as one undo step, however often it is tapped', async () => {
    await renderPicker();
    await pressRadio('Luxe, Pro');
    await pressRadio('Luxe, Pro');
    await pressButton('Back');

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
    await pressButton('Template');
    expect(screen.getByRole('radio', { name: 'Modern' })).toBeChecked();
  });

  it('redraws no thumbnail for a tap or a change of filter', async () => {
    await renderDrawnPicker();
    const linesBefore = new Set(getCells().flatMap(getThumbnailLines));

    await pressRadio('Luxe, Pro');
    await pressRadio('Free');
    await pressRadio('All');

    expect(
      getCells()
        .flatMap(getThumbnailLines)
        .filter(line => linesBefore.has(line)),
    ).toHaveLength(linesBefore.size);
  });
});

describe('Template Picker with a nearly empty draft', () => {
  it("shows the user's name over sample text, and says so", async () => {
    await renderDrawnPicker({ summary: null });

    expect(getThumbnailText(getCells()[0])).toMatch(/Gül Şen.*Northgate/);
    expect(screen.getByText(/^Sample text fills these pages/)).toBeOnTheScreen();
  });

  it('saves none of the sample text', async () => {
    const { server } = await renderPicker({ summary: null });
    await pressRadio('Classic');
    await pressButton('Back');

    await pressButton(/^Save/);

    expect(server.listCvs()[0]).toMatchObject({
      templateId: 'classic',
      summary: null,
      experience: [],
    });
  });
});

describe('moving between the Picker and Preview', () => {
  it.each([
    ['Preview', []],
    ['Template', ['Preview Modern']],
  ])('stacks no copy of either when it starts with %s', async (firstButton, nextButtons) => {
    await renderEditor();
    for (const name of [firstButton, ...nextButtons]) {
      await pressButton(name);
    }
    await waitForPreview();

    await switchTemplate('Classic');
    await switchTemplate('Nordic');
    await pressButton('Change template');

    expect(getPdfViews().length).toBeLessThanOrEqual(1);
    expect(
      screen.getAllByRole('radio', { name: 'Luxe, Pro', includeHiddenElements: true }),
    ).toHaveLength(1);
  });
});

describe('getCellWidth', () => {
  it.each([
    { screenWidth: 320, columnCount: 2, cellWidth: 136 },
    { screenWidth: 390, columnCount: 2, cellWidth: 171 },
    { screenWidth: 600, columnCount: 3, cellWidth: 178 },
    { screenWidth: 1180, columnCount: 4, cellWidth: 160 },
  ])('fits $columnCount columns on a screen $screenWidth wide', ({ screenWidth, cellWidth }) => {
    expect(getCellWidth(screenWidth)).toBe(cellWidth);
  });
});
