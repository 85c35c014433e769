import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useFontScale} from '../../theme/useFontScale';
import {joinClasses} from '../../utils/joinClasses';
import Artwork, {type ArtworkName} from '../artwork/Artwork';
import Button from '../ui/Button';
import Text from '../ui/Text';

/** In a shorter window the artwork shrinks, which keeps the action in view. */
const MIN_FULL_SIZE_HEIGHT = 700;
const COMPACT_ARTWORK_SCALE = 0.7;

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
  const {height} = useWindowDimensions();
  const isCompact = height / useFontScale() < MIN_FULL_SIZE_HEIGHT;
  return (
    <View
      className={joinClasses(
        'grow items-center justify-center gap-1.5',
        isCompact ? 'pb-6' : 'pb-12 pt-6',
      )}>
      <Artwork name={artwork} scale={isCompact ? COMPACT_ARTWORK_SCALE : 1} />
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
      {action && <Button {...action} className="mt-4 min-w-40" />}
      {secondaryAction && <Button {...secondaryAction} variant="plain" />}
    </View>
  );
}
