import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {normalizeSearchText} from '../../utils/normalizeSearchText';
import Text from '../ui/Text';
import OptionRow, {type Option} from './OptionRow';
import SearchField from './SearchField';

const MIN_SEARCHABLE_COUNT = 13;
const MAX_VISIBLE_COUNT = 60;

interface Props<Value> {
  options: readonly Option<Value>[];
  selectedValues: readonly (Value | undefined)[];
  role?: 'radio' | 'checkbox';
  onSelect: (value: Value) => void;
}

/** Radio or checkbox rows, with a search field when `options` is long. */
export default function OptionList<Value>({
  options,
  selectedValues,
  role,
  onSelect,
}: Props<Value>): ReactElement {
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = normalizeSearchText(searchText);
  const matches = options.filter(({label, description = ''}) =>
    normalizeSearchText(`${label} ${description}`).includes(query),
  );
  const hiddenCount = matches.length - MAX_VISIBLE_COUNT;

  return (
    <View className="gap-2">
      {options.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField
          label={t('options.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <View>
        {matches.slice(0, MAX_VISIBLE_COUNT).map(({value, ...option}) => (
          <OptionRow
            key={String(value)}
            {...option}
            role={role}
            isSelected={selectedValues.includes(value)}
            onPress={() => onSelect(value)}
          />
        ))}
      </View>
      {matches.length === 0 && (
        <Text color="foreground-subtle">{t('options.empty')}</Text>
      )}
      {hiddenCount > 0 && (
        <Text color="foreground-subtle">
          {t('options.hiddenCount', {count: hiddenCount})}
        </Text>
      )}
    </View>
  );
}
