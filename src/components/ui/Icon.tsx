import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useThemeColors, type ColorToken} from '../../theme/colors';

export type IconComponent = import('iconsax-react-native').Icon;

interface Props {
  icon: IconComponent;
  size?: number;
  color?: ColorToken;
  isFilled?: boolean;
}

/** A decorative icon. The enclosing control carries the accessible label. */
export default function Icon({
  icon: Glyph,
  size = 20,
  color = 'foreground',
  isFilled = false,
}: Props): ReactElement {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        variant={isFilled ? 'Bold' : 'Linear'}
      />
    </View>
  );
}
