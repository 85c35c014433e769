import type {ReactElement} from 'react';
import {View} from 'react-native';
import Artwork, {type ArtworkName} from '../artwork/Artwork';
import Button from '../ui/Button';
import Text from '../ui/Text';

interface Action {
  label: string;
  onPress: () => void;
  isLoading?: boolean;
}

interface Props {
  artwork: ArtworkName;
  title: string;
  message?: string;
  action?: Action;
  secondaryAction?: Action;
}

/** Centers itself in the free space of a ScreenScrollView. */
export default function EmptyState({
  artwork,
  title,
  message,
  action,
  secondaryAction,
}: Props): ReactElement {
  return (
    <View className="grow items-center justify-center gap-1.5 pb-12 pt-6">
      <Artwork name={artwork} />
      <Text
        role="heading"
        aria-level={2}
        variant="title"
        className="mt-3 max-w-full text-center">
        {title}
      </Text>
      {message ? (
        <Text color="foreground-subtle" className="w-full max-w-80 text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} className="mt-4" />}
      {secondaryAction && <Button {...secondaryAction} variant="plain" />}
    </View>
  );
}
