import { render, screen } from '@testing-library/react-native';
import { Image, Text } from 'react-native-svg';
import { PageThumbnail } from '../../src/components/PageThumbnail';
import { createCv } from '../pdf/support/cvBuilders';

function getTexts() {
  return screen.UNSAFE_queryAllByType(Text).map(text => text.props.children.trim());
}

describe('PageThumbnail', () => {
  const cv = createCv({ headline: 'Analyst' });

  it('draws the text of the first page', () => {
    render(<PageThumbnail cv={cv} photoUri={null} width={160} detail="text" />);

    expect(getTexts()).toEqual(['Ada Lin', 'Analyst', 'AL']);
  });

  it('draws the photo when there is one', () => {
    render(<PageThumbnail cv={cv} photoUri="file:///photo.jpg" width={160} detail="bars" />);

    expect(screen.UNSAFE_getByType(Image).props.href).toEqual({ uri: 'file:///photo.jpg' });
  });

  it('follows a change of the CV', () => {
    render(<PageThumbnail cv={cv} photoUri={null} width={160} detail="bars" />);

    screen.rerender(
      <PageThumbnail
        cv={{ ...cv, fullName: 'Gül Şen' }}
        photoUri={null}
        width={160}
        detail="bars"
      />,
    );

    expect(getTexts()).toEqual(['Gül Şen', 'GŞ']);
  });

  it('is hidden from screen readers', () => {
    render(<PageThumbnail cv={cv} photoUri={null} width={160} detail="text" />);

    expect(screen.root).not.toBeVisible();
  });
});
