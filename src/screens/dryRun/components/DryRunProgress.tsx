import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';

import ActionBar from '../../../components/layout/ActionBar';
import ScreenScrollView from '../../../components/layout/ScreenScrollView';
import SkeletonCards from '../../../components/states/SkeletonCards';
import Button from '../../../components/ui/Button';
import HeroCard from '../../../components/ui/HeroCard';
import Text from '../../../components/ui/Text';
import {useThemeColors} from '../../../theme/colors';

interface Props {
  onCancel: () => void;
}

export default function DryRunProgress({onCancel}: Props): ReactElement {
  const {t} = useTranslation(['scheduling', 'common']);
  const colors = useThemeColors();
  const [elapsedSeconds, setElapsedSeconds] = useState(0);

  useEffect(() => {
    const timer = setInterval(
      () => setElapsedSeconds(seconds => seconds + 1),
      1000,
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <>
      <ScreenScrollView>
        <HeroCard className="gap-2">
          <View className="flex-row items-center gap-3">
            <ActivityIndicator
              aria-label={t('progress.title')}
              color={colors.accent}
            />
            <Text variant="title" color="on-hero" className="flex-1">
              {t('progress.title')}
            </Text>
            {elapsedSeconds > 0 && (
              <Text variant="bodyStrong" color="accent">
                {t('progress.elapsed', {count: elapsedSeconds})}
              </Text>
            )}
          </View>
          <Text color="on-hero-subtle">{t('progress.message')}</Text>
        </HeroCard>
        <SkeletonCards cardCount={2} rowCount={3} />
      </ScreenScrollView>
      <ActionBar>
        <Button
          label={t('common:actions.cancel')}
          variant="secondary"
          onPress={onCancel}
          className="grow"
        />
      </ActionBar>
    </>
  );
}
