import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ILLUSTRATION_CVS } from '../cv/illustrationCvs';
import type { CvContent, TemplateId } from '../generated';
import { useLanguage } from '../hooks/useLanguage';
import { PAGE_ASPECT_RATIO } from '../pdf/layout/page';
import { RADIUS, SHADOW } from '../theme';
import { PageThumbnail } from './PageThumbnail';

/** The height of a page, as a share of the fan's height. */
const PAGE_HEIGHT_RATIO = 0.86;
/** How far a side page moves, as shares of the page width, and how far it turns. */
const SIDE_PAGE = { offsetX: 0.5, offsetY: 0.14, angleDegrees: 9 };
/** Below this width text is unreadable, and bars are cheaper to draw. */
const MIN_TEXT_PAGE_WIDTH = 100;

interface PageFanProps {
  templateIds: readonly [left: TemplateId, centre: TemplateId, right: TemplateId];
  height: number;
  /** Defaults to a fictional CV in the interface language. */
  cv?: CvContent;
  photoUri?: string | null;
}

/** A decorative spread of one CV in three templates. */
export function PageFan({ templateIds, height, cv, photoUri = null }: PageFanProps) {
  const language = useLanguage();
  const pageProps = {
    cv: cv ?? ILLUSTRATION_CVS[language],
    photoUri,
    width: Math.round(height * PAGE_HEIGHT_RATIO * PAGE_ASPECT_RATIO),
  };
  return (
    <View aria-hidden style={[styles.fan, { height }]}>
      <FanPage {...pageProps} templateId={templateIds[0]} direction={-1} />
      <FanPage {...pageProps} templateId={templateIds[2]} direction={1} />
      <FanPage {...pageProps} templateId={templateIds[1]} direction={0} />
    </View>
  );
}

interface FanPageProps {
  cv: CvContent;
  photoUri: string | null;
  templateId: TemplateId;
  width: number;
  direction: -1 | 0 | 1;
}

function FanPage({ cv, photoUri, templateId, width, direction }: FanPageProps) {
  const templateCv = useMemo(() => ({ ...cv, templateId }), [cv, templateId]);
  const transform = [
    { translateX: direction * SIDE_PAGE.offsetX * width },
    { translateY: Math.abs(direction) * SIDE_PAGE.offsetY * width },
    { rotate: `${direction * SIDE_PAGE.angleDegrees}deg` },
  ];
  return (
    <View style={[styles.page, { transform }]}>
      <PageThumbnail
        cv={templateCv}
        photoUri={photoUri}
        width={width}
        detail={width < MIN_TEXT_PAGE_WIDTH ? 'bars' : 'text'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { alignSelf: 'stretch', alignItems: 'center', pointerEvents: 'none' },
  page: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: RADIUS.page,
    boxShadow: SHADOW.floating,
  },
});
