import { Image, StyleSheet, View } from 'react-native';
import { useApi } from '../services/context';
import { useTheme } from '../theme/theme';
import { applyOpacity, avatarColors, radii } from '../theme/tokens';
import AppText from './AppText';

const TINT_OPACITY = 0.2;

const pickColor = (name) => {
  const hash = Array.from(name).reduce((sum, character) => sum + character.codePointAt(0), 0);
  return avatarColors[hash % avatarColors.length];
};

/**
 * The initial stays under the photo, so it shows while loading and offline. `localUri` is a picked
 * photo that has not been uploaded yet.
 */
const Avatar = ({ name, photoUrl, localUri, size = 40 }) => {
  const api = useApi();
  const { colorScheme, colors } = useTheme();
  const tint = pickColor(name);
  const uri = localUri ?? (photoUrl ? api.resolveUrl(photoUrl) : null);
  const frameStyle = {
    width: size,
    height: size,
    backgroundColor: applyOpacity(tint, TINT_OPACITY),
  };
  const initialStyle = {
    color: colorScheme === 'dark' ? tint : colors.text,
    fontSize: size * 0.42,
    lineHeight: size * 0.6,
  };
  return (
    <View aria-hidden style={[styles.frame, frameStyle]}>
      <AppText variant="strong" allowFontScaling={false} style={initialStyle}>
        {Array.from(name.trim())[0]?.toUpperCase()}
      </AppText>
      {uri && <Image source={{ uri }} style={StyleSheet.absoluteFill} />}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    overflow: 'hidden',
  },
});

export default Avatar;
