import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import Card from './Card';
import Glow from './Glow';

interface Props extends ViewProps {
  onPress?: () => void;
}

/** A card that is dark in both themes. Its text uses the `on-hero` and `accent` colors. */
export default function HeroCard({
  children,
  ...cardProps
}: Props): ReactElement {
  return (
    <Card variant="hero" hasPadding={false} {...cardProps}>
      <View className="pointer-events-none absolute right-0 top-0 h-40 w-60">
        <Glow opacity={0.32} />
      </View>
      {children}
    </Card>
  );
}
