import { readSampleCv } from '../../scripts/pdf/sampleCvs';
import { TEMPLATE_IDS } from '../../src/cv/templates';
import { layoutFirstPage } from '../../src/pdf/layoutCv';
import { createThumbnailItems } from '../../src/pdf/thumbnail';
import { getTextItems } from './support/readPages';

function layoutSample(templateId) {
  return layoutFirstPage({ ...readSampleCv('twelve-jobs-en'), templateId }, { hasPhoto: false });
}

function getTexts(items) {
  return getTextItems({ items }).map(item => item.text);
}

describe('a thumbnail', () => {
  it('has all the text of the page in text detail', () => {
    const page = layoutSample('modern');

    expect(getTexts(createThumbnailItems(page, 'text'))).toEqual(getTexts(page.items));
  });

  it('has only the name and the initials as text in bars detail', () => {
    expect(getTexts(createThumbnailItems(layoutSample('modern'), 'bars'))).toEqual([
      'Deniz Whitfield ',
      'DW ',
    ]);
  });

  it.each(TEMPLATE_IDS)('of %s takes at most 30 SVG nodes in bars detail', templateId => {
    expect(createThumbnailItems(layoutSample(templateId), 'bars').length).toBeLessThanOrEqual(30);
  });
});
