import type {IconProps} from 'iconsax-react-native';
import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';

/** Replaces iconsax's star, whose filled variant is struck through. */
export default function StarIcon({
  size,
  color,
  variant,
}: IconProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d="M12 2.8l2.9 6 6.5.9-4.7 4.6 1.1 6.5-5.8-3.1-5.8 3.1 1.1-6.5-4.7-4.6 6.5-.9z"
        fill={variant === 'Bold' ? color : 'none'}
        stroke={color}
        strokeWidth={1.6}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
