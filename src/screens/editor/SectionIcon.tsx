import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { RADIUS, useColors, useIsTextLarge } from '../../theme';

const TILE_SIZE = 40;

/** Decorative, so it gives its room to large text. */
export function SectionIcon({ name }: { name: IconName }) {
  const colors = useColors();
  if (useIsTextLarge()) {
    return null;
  }
  return (
    <View style={[styles.tile, { backgroundColor: colors.mutedSurface }]}>
      <Icon name={name} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
});
