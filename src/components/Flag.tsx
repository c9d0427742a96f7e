import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import type { Language } from '../generated';
import { FLAG_COLORS, SPACING } from '../theme';

const FLAG_SIZE = { width: 18, height: 12 };

/** Decorative: the language's name stands beside it. */
export function Flag({ language }: { language: Language }) {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg {...FLAG_SIZE} viewBox="0 0 60 40">
        {language === 'tr' ? <TurkishFlag /> : <BritishFlag />}
      </Svg>
    </View>
  );
}

function TurkishFlag() {
  return (
    <>
      <Rect width={60} height={40} fill={FLAG_COLORS.turkishRed} />
      <Circle cx={21} cy={20} r={10} fill={FLAG_COLORS.white} />
      <Circle cx={23.5} cy={20} r={8} fill={FLAG_COLORS.turkishRed} />
      <Path d="M28.8 20l9.05-2.94-5.6 7.7v-9.52l5.6 7.7z" fill={FLAG_COLORS.white} />
    </>
  );
}

function BritishFlag() {
  const diagonals = 'M0 0l60 40M60 0L0 40';
  const cross = 'M30 0v40M0 20h60';
  return (
    <>
      <Rect width={60} height={40} fill={FLAG_COLORS.britishBlue} />
      <Path d={diagonals} stroke={FLAG_COLORS.white} strokeWidth={8} />
      <Path d={diagonals} stroke={FLAG_COLORS.britishRed} strokeWidth={2.7} />
      <Path d={cross} stroke={FLAG_COLORS.white} strokeWidth={13.3} />
      <Path d={cross} stroke={FLAG_COLORS.britishRed} strokeWidth={8} />
    </>
  );
}

const styles = StyleSheet.create({
  frame: { ...FLAG_SIZE, overflow: 'hidden', borderRadius: SPACING.xxs },
});
