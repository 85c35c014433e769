import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type {ReactElement, Ref} from 'react';
import {View} from 'react-native';
import {useContentPadding} from '../../hooks/ui/useContentPadding';
import {useRefreshControl} from '../../hooks/ui/useRefreshControl';

interface Props<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  ref?: Ref<FlashListRef<Item>>;
}

function ItemSeparator(): ReactElement {
  return <View className="h-3" />;
}

/** The virtualized counterpart of ScreenScrollView. */
export default function ScreenList<Item>({
  onRefresh,
  ...listProps
}: Props<Item>): ReactElement {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={useContentPadding()}
      ItemSeparatorComponent={ItemSeparator}
      maintainVisibleContentPosition={{disabled: true}}
      {...listProps}
    />
  );
}
