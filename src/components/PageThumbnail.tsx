import { memo, useId, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, Image, Path, Rect, Text } from 'react-native-svg';
import type { CvContent } from '../generated';
import { getFont } from '../pdf/fonts/font';
import { PAGE_ASPECT_RATIO, PAGE_HEIGHT, PAGE_WIDTH, PAPER_COLOR } from '../pdf/layout/page';
import type { PhotoItem, TextItem } from '../pdf/layout/page';
import { layoutFirstPage } from '../pdf/layoutCv';
import { createThumbnailItems, type PathItem, type ThumbnailDetail } from '../pdf/thumbnail';

interface PageThumbnailProps {
  cv: CvContent;
  photoUri: string | null;
  width: number;
  /** `bars` draws small text as bars, which is far cheaper and reads better on a small page. */
  detail: ThumbnailDetail;
}

function FirstPage({ cv, photoUri, width, detail }: PageThumbnailProps) {
  const hasPhoto = photoUri !== null;
  const items = useMemo(
    () => createThumbnailItems(layoutFirstPage(cv, { hasPhoto }), detail),
    [cv, hasPhoto, detail],
  );

  return (
    <View aria-hidden style={styles.page}>
      <Svg
        width={width}
        height={width / PAGE_ASPECT_RATIO}
        viewBox={`0 0 ${PAGE_WIDTH} ${PAGE_HEIGHT}`}
      >
        <Rect width={PAGE_WIDTH} height={PAGE_HEIGHT} fill={PAPER_COLOR} />
        {items.map((item, index) => {
          switch (item.kind) {
            case 'path':
              return <PagePath key={index} item={item} />;
            case 'text':
              return <PageText key={index} item={item} />;
            case 'photo':
              return photoUri && <PagePhoto key={index} item={item} uri={photoUri} />;
          }
        })}
      </Svg>
    </View>
  );
}

/** The first page of the PDF of `cv`. It is decorative: the control around it carries the label. */
export const PageThumbnail = memo(FirstPage);

function PagePath({ item: { data, paint, opacity } }: { item: PathItem }) {
  return (
    <Path
      d={data}
      fill={paint.fill ?? 'none'}
      fillOpacity={opacity}
      stroke={paint.stroke}
      strokeWidth={paint.strokeWidth}
      strokeDasharray={paint.dash}
    />
  );
}

function PageText({ item }: { item: TextItem }) {
  const { weight, italicAngle } = getFont(item.font).pack;
  return (
    <Text
      x={item.x}
      y={item.y}
      fill={item.color}
      fontFamily={item.font}
      fontSize={item.size}
      // iOS picks the regular face of the family unless the weight and the style are given too.
      fontWeight={weight}
      fontStyle={italicAngle === 0 ? 'normal' : 'italic'}
      letterSpacing={item.letterSpacing * item.size}
    >
      {item.text}
    </Text>
  );
}

function PagePhoto({ item: { x, y, diameter }, uri }: { item: PhotoItem; uri: string }) {
  const clipId = useId();
  const radius = diameter / 2;
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Circle cx={x + radius} cy={y + radius} r={radius} />
        </ClipPath>
      </Defs>
      <Image
        href={{ uri }}
        x={x}
        y={y}
        width={diameter}
        height={diameter}
        preserveAspectRatio="xMidYMid slice"
        clipPath={`url(#${clipId})`}
      />
    </>
  );
}

const styles = StyleSheet.create({
  page: { pointerEvents: 'none' },
});
