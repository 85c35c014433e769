import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {AccessibilityInfo, Animated, Platform} from 'react-native';

interface Props {
  value: unknown;
  initialScale: number;
  children: ReactNode;
}

async function animateScale(
  scale: Animated.Value,
  initialScale: number,
): Promise<void> {
  if (!(await AccessibilityInfo.isReduceMotionEnabled())) {
    scale.setValue(initialScale);
    Animated.timing(scale, {
      toValue: 1,
      duration: 200,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }
}

/** Animates `children` from `initialScale` to 1 when `value` changes, unless motion is reduced. */
export default function ScaleOnChange({
  value,
  initialScale,
  children,
}: Props): ReactElement {
  const [scale] = useState(() => new Animated.Value(1));
  const previousValueRef = useRef(value);

  useEffect(() => {
    if (previousValueRef.current !== value) {
      previousValueRef.current = value;
      animateScale(scale, initialScale);
    }
  }, [value, scale, initialScale]);

  return (
    <Animated.View style={{transform: [{scale}]}}>{children}</Animated.View>
  );
}
