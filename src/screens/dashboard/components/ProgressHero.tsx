import type {ReactElement} from 'react';
import {View} from 'react-native';
import Button from '../../../components/ui/Button';
import HeroCard from '../../../components/ui/HeroCard';
import ProgressBar from '../../../components/ui/ProgressBar';
import Text from '../../../components/ui/Text';

export interface HeroContent {
  caption: string;
  title: string;
  action?: {label: string; onPress: () => void};
}

interface Props extends HeroContent {
  fraction: number;
  progressLabel: string;
}

export default function ProgressHero({
  caption,
  title,
  action,
  fraction,
  progressLabel,
}: Props): ReactElement {
  return (
    <HeroCard className="gap-2.5">
      <View className="mb-2 flex-row flex-wrap items-center justify-between gap-3">
        <View aria-live="polite" className="max-w-full">
          <Text variant="caption" color="on-hero-subtle">
            {caption}
          </Text>
          <Text variant="display" color="on-hero">
            {title}
          </Text>
        </View>
        {action && <Button {...action} size="small" />}
      </View>
      <ProgressBar fraction={fraction} label={progressLabel} isOnHero />
      <Text variant="caption" color="on-hero-subtle">
        {progressLabel}
      </Text>
    </HeroCard>
  );
}
