import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';

import {usePlatformServices} from '../runtime/usePlatformServices';
import type {InboxItem} from './useInboxItems';

/** Marks `items` as read while the calling screen is focused, and returns the ids marked since it gained focus. */
export function useMarkItemsRead(items: InboxItem[] | undefined): string[] {
  const {inboxItems} = usePlatformServices().database;
  const [markedIds, setMarkedIds] = useState<string[]>([]);

  useFocusEffect(
    useCallback(() => {
      const unreadItems = items?.filter(item => !item.isRead) ?? [];
      if (unreadItems.length > 0) {
        inboxItems.save(unreadItems.map(item => ({...item, isRead: true})));
        setMarkedIds(ids => [...ids, ...unreadItems.map(({id}) => id)]);
      }
    }, [items, inboxItems]),
  );
  useFocusEffect(useCallback(() => () => setMarkedIds([]), []));

  return markedIds;
}
