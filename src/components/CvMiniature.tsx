import { StyleSheet, View } from 'react-native';
import type { CvContent } from '../generated';
import { usePhotoUri } from '../store/usePhotoUri';
import { RADIUS, SHADOW } from '../theme';
import { PageThumbnail } from './PageThumbnail';

/** The first page of a saved CV, at a size too small to read. */
export function CvMiniature({ cv, width }: { cv: CvContent; width: number }) {
  const photoUri = usePhotoUri(cv.photoKey);
  return (
    <View style={styles.page}>
      <PageThumbnail cv={cv} photoUri={photoUri} width={width} detail="bars" />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { overflow: 'hidden', borderRadius: RADIUS.page, boxShadow: SHADOW.page },
});
