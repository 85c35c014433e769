import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import SearchField from '../../components/fields/SearchField';
import ScreenFrame from '../../components/layout/ScreenFrame';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import Text from '../../components/ui/Text';
import {useSearchEvents} from '../../hooks/events/useSearchEvents';
import {useDebouncedValue} from '../../hooks/ui/useDebouncedValue';
import {useIsLargeText} from '../../theme/useIsLargeText';
import FollowedTeamsSection from './components/FollowedTeamsSection';
import SearchHeader from './components/SearchHeader';
import SearchResults from './components/SearchResults';
import SuggestedEvents from './components/SuggestedEvents';

const SEARCH_DELAY_MS = 250;

export default function SearchScreen(): ReactElement {
  const {t} = useTranslation('search');
  const isLargeText = useIsLargeText();
  const [text, setText] = useState('');
  const queryText = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  const searchQuery = useSearchEvents(queryText);

  return (
    <ScreenFrame>
      <ScreenScrollView onRefresh={searchQuery.refetch}>
        <SearchHeader />
        <Text role="heading" variant="display">
          {t('title')}
        </Text>
        <SearchField
          label={t('placeholder')}
          value={text}
          onChangeText={setText}
        />
        {isLargeText && text === '' && (
          // At this text size the placeholder is truncated before it mentions codes.
          <Text aria-hidden variant="caption" color="foreground-subtle">
            {t('codeHint')}
          </Text>
        )}
        {queryText ? (
          <SearchResults query={searchQuery} onClear={() => setText('')} />
        ) : (
          <>
            <FollowedTeamsSection />
            <SuggestedEvents query={searchQuery} />
          </>
        )}
      </ScreenScrollView>
    </ScreenFrame>
  );
}
