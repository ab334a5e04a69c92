import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';

const SLIDE_TIMING = { duration: 250, easing: Easing.out(Easing.cubic) };

// Modal's own "slide" animation would move the backdrop too.
const useSlideInStyle = () => {
  const translateY = useSharedValue(useWindowDimensions().height);
  useEffect(() => {
    translateY.set(withTiming(0, SLIDE_TIMING));
  }, [translateY]);
  return useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));
};

/**
 * A bottom sheet, open while mounted. Put a ScrollBody or a list inside. It is a native modal that
 * covers dialogs and toasts, so close it before showing either. iOS cannot present a modal while it
 * dismisses another: swap one sheet's content or nest the second, and close the inner one first.
 */
const Sheet = ({ title, onClose, children }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const slideInStyle = useSlideInStyle();
  // A notification or a link can push a screen, which a modal would cover.
  const isScreenFocused = useIsFocused();
  return (
    <Modal
      visible={isScreenFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <Pressable accessible={false} focusable={false} onPress={onClose} style={styles.backdrop} />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            { marginTop: insets.top + spacing.xxxl, paddingBottom: insets.bottom },
            slideInStyle,
          ]}
        >
          <View style={styles.handle} />
          <Row spread style={styles.header}>
            <AppText role="heading" variant="heading" scaling="compact" numberOfLines={3}>
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  container: { flexShrink: 1, marginTop: 'auto' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.secondary,
  },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.md, paddingVertical: spacing.xs },
}));

export default Sheet;
