import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PageThumbnail } from '../../components/PageThumbnail';
import type { CvContent } from '../../generated';
import { useIsScreenAtRest } from '../../hooks/useIsScreenAtRest';
import { useServices } from '../../hooks/useServices';
import { useColors } from '../../theme';

interface PdfPagesProps {
  /** `null` while the file is being made. */
  uri: string | null;
  /** With `photoUri`, gives the outline of page 1 that shows until the file has loaded. */
  cv: CvContent;
  photoUri: string | null;
  onError: () => void;
}

/**
 * The app's only `PdfView`. Android crashes when the viewer's document is freed while it is
 * drawing, so the viewer is mounted between transitions and replaced only after it has loaded.
 */
export function PdfPages({ uri, cv, photoUri, onError }: PdfPagesProps) {
  const { t } = useTranslation();
  const { PdfView } = useServices();
  const backgroundColor = useColors().recessedCanvas;
  const isAtRest = useIsScreenAtRest();
  const [width, setWidth] = useState(0);
  const [mountedUri, setMountedUri] = useState<string | null>(null);
  const [loadedUri, setLoadedUri] = useState<string | null>(null);

  if (uri !== null && uri !== mountedUri && loadedUri === mountedUri && isAtRest) {
    setMountedUri(uri);
  }

  return (
    <View style={styles.pages} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {mountedUri !== null && (
        <PdfView
          key={mountedUri}
          uri={mountedUri}
          backgroundColor={backgroundColor}
          onLoad={() => setLoadedUri(mountedUri)}
          onError={onError}
        />
      )}
      {(uri === null || uri !== loadedUri) && (
        <View
          accessible
          role="progressbar"
          aria-label={t('preview.loading')}
          style={[styles.cover, { backgroundColor }]}
        >
          {width > 0 && <PageThumbnail cv={cv} photoUri={photoUri} width={width} detail="bars" />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1, overflow: 'hidden' },
  cover: { position: 'absolute', inset: 0 },
});
