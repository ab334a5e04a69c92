import { useWindowDimensions } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_RANGE = [-16, 16];
const SWIPE_DISTANCE = 60;
// A short, fast swipe counts as the distance that it would cover in this time.
const PROJECTION_SECONDS = 0.1;
const SLIDE_CONFIG = { duration: 180 };

/** State shared by SwipeAreas that move together. `onShift` receives 1 (next) or -1 (previous). */
export const useSwipe = (onShift) => {
  const { width } = useWindowDimensions();
  const translateX = useSharedValue(0);
  const slidePeriod = (offset) => {
    onShift(offset);
    translateX.set((offset * width) / 3);
    translateX.set(withTiming(0, SLIDE_CONFIG));
  };
  return { translateX, slidePeriod };
};

/** Follows a horizontal drag and leaves vertical ones to the scroll view around it. */
const SwipeArea = ({ swipe: { translateX, slidePeriod }, style, children }) => {
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translateX.get() }] }));
  const gesture = usePanGesture({
    activeOffsetX: ACTIVATION_RANGE,
    failOffsetY: ACTIVATION_RANGE,
    onUpdate: ({ translationX }) => {
      'worklet';
      translateX.set(translationX);
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      const distance = translationX + velocityX * PROJECTION_SECONDS;
      if (canceled || Math.abs(distance) < SWIPE_DISTANCE) {
        translateX.set(withTiming(0, SLIDE_CONFIG));
      } else {
        scheduleOnRN(slidePeriod, distance < 0 ? 1 : -1);
      }
    },
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View collapsable={false} style={[style, slideStyle]}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
};

export default SwipeArea;
