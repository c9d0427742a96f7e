import { render } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';
import { NativePdfView } from '../../src/adapters/pdfView/nativePdfView';

jest.mock('react-native-pdf', () => jest.fn(() => null));

function createView(props) {
  return <NativePdfView uri="file:///cv.pdf" backgroundColor="gray" {...props} />;
}

function getLibraryProps() {
  return Pdf.mock.lastCall[0];
}

it('reports a loaded document', () => {
  const onLoad = jest.fn();
  render(createView({ onLoad }));

  getLibraryProps().onLoadComplete(2, '/cv.pdf');

  expect(onLoad).toHaveBeenCalledWith();
});

it('reports a document that cannot be opened', () => {
  const onError = jest.fn();
  render(createView({ onError }));

  getLibraryProps().onError(new Error('Load pdf failed'));

  expect(onError).toHaveBeenCalledWith();
});

it.each(['source', 'style'])('keeps the %s prop identical across renders', propName => {
  const { rerender } = render(createView({ onLoad() {} }));
  const firstValue = getLibraryProps()[propName];

  rerender(createView({ onLoad() {} }));

  expect(getLibraryProps()[propName]).toBe(firstValue);
});
