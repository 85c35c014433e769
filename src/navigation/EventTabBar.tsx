import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useCurrentEvent} from '../hooks/events/useCurrentEvent';
import {useUnreadCount} from '../hooks/inbox/useUnreadCount';
import {useContentPadding} from '../hooks/ui/useContentPadding';
import EventTabButton from './EventTabButton';
import TabBarBackdrop from './TabBarBackdrop';
import type {EventTabParamList} from './types';

/** Includes the margin below the bar. */
export const TAB_BAR_HEIGHT = 76;
/** A narrower window needs the margins for five 44-point targets and a label. */
const MIN_PADDED_WIDTH = 350;
/** A window this wide has room for the label of every tab. */
const MIN_LABELLED_WIDTH = 600;

export default function EventTabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const {paddingHorizontal} = useContentPadding();
  const {width} = useWindowDimensions();
  const margin = width < MIN_PADDED_WIDTH ? 6 : paddingHorizontal;
  const unreadCount = useUnreadCount(useCurrentEvent().id);
  const bottom = Math.max(insets.bottom, 16);

  return (
    <>
      <TabBarBackdrop height={bottom + TAB_BAR_HEIGHT} />
      <View
        role="tablist"
        className="absolute h-16 flex-row items-center rounded-full border border-surface bg-surface px-[7px] dark:border-hero-variant dark:bg-surface-variant"
        style={[styles.shadow, {left: margin, right: margin, bottom}]}>
        {state.routes.map((route, index) => (
          <EventTabButton
            key={route.key}
            name={route.name as keyof EventTabParamList}
            isSelected={index === state.index}
            hasLabel={index === state.index || width >= MIN_LABELLED_WIDTH}
            badgeCount={route.name === 'Inbox' ? unreadCount : 0}
            onPress={() => navigation.navigate(route.name)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  shadow: {boxShadow: '0 8px 24px rgba(0, 0, 0, 0.16)'},
});
