import type {ReactElement} from 'react';
import {View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {LIGHT_COLORS} from '../../../theme/colors';

interface Props {
  url: string;
  size: number;
}

/** Dark on light in both themes, because some scanners cannot read an inverted code. */
export default function SlipQrCode({url, size}: Props): ReactElement {
  return (
    <View
      aria-hidden
      className="self-center rounded-field border border-outline"
      style={{
        backgroundColor: LIGHT_COLORS.surface,
        padding: Math.max(size / 10, 10),
      }}>
      <QRCode
        value={url}
        size={size}
        color={LIGHT_COLORS.foreground}
        backgroundColor={LIGHT_COLORS.surface}
      />
    </View>
  );
}
