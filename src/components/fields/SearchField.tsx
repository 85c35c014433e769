import CloseCircle from 'iconsax-react-native/dist/esm/CloseCircle';
import SearchNormal1 from 'iconsax-react-native/dist/esm/SearchNormal1';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {useThemeColors} from '../../theme/colors';
import Icon from '../ui/Icon';
import IconButton from '../ui/IconButton';

const MAX_QUERY_LENGTH = 100;

interface Props {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export default function SearchField({
  label,
  value,
  onChangeText,
}: Props): ReactElement {
  const {t} = useTranslation();
  const colors = useThemeColors();
  return (
    <View className="min-h-[52px] flex-row items-center gap-2.5 rounded-full border border-outline-strong/50 bg-surface pl-4 pr-1 web:focus-within:border-foreground">
      <Icon icon={SearchNormal1} color="foreground-subtle" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors['foreground-subtle']}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-w-0 flex-1 px-0 py-3 font-medium text-input text-foreground web:text-ellipsis web:placeholder:text-body"
      />
      {value !== '' && (
        <IconButton
          icon={CloseCircle}
          label={t('actions.clearSearch')}
          variant="plain"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
