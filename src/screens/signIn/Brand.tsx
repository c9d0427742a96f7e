import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { displayName } from '../../../app.json';
import { path, size, tileRadius } from '../../../assets/icon/mark.json';
import { AppText } from '../../components/AppText';
import { SPACING, useColors } from '../../theme';

const MARK_SIZE = 40;

export function Brand() {
  const colors = useColors();
  return (
    <View style={styles.row}>
      <Svg width={MARK_SIZE} height={MARK_SIZE} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} rx={tileRadius} fill={colors.primary} />
        <Path d={path} fill={colors.onPrimary} fillRule="evenodd" />
      </Svg>
      <AppText variant="title">{displayName}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
