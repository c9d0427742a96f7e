import { Image, StyleSheet, View } from 'react-native';
import { RADIUS, useColors } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const AVATAR_SIZE = 56;

interface AvatarProps {
  photoUri: string | null;
  initials: string;
}

export function Avatar({ photoUri, initials }: AvatarProps) {
  const colors = useColors();
  if (photoUri !== null) {
    return <Image aria-hidden source={{ uri: photoUri }} style={styles.circle} />;
  }
  return (
    <View aria-hidden style={[styles.circle, { backgroundColor: colors.primary }]}>
      {initials ? (
        <AppText variant="header" color="onPrimary" allowFontScaling={false}>
          {initials}
        </AppText>
      ) : (
        <Icon name="person-outline" color="onPrimary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
