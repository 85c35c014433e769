import {useNavigation} from '@react-navigation/native';
import Setting2 from 'iconsax-react-native/dist/esm/Setting2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import BrandMark from '../../../components/artwork/BrandMark';
import Button from '../../../components/ui/Button';
import IconButton from '../../../components/ui/IconButton';
import Text from '../../../components/ui/Text';
import {useSessionStore} from '../../../store/sessionStore';

export default function SearchHeader(): ReactElement {
  const {t} = useTranslation(['search', 'common']);
  const navigation = useNavigation();
  const isSignedIn = useSessionStore(state => state.session !== null);
  return (
    <View className="flex-row items-center gap-2 pb-1 pt-3">
      {/* The name wraps out of the clipped row when it does not fit beside the logo. */}
      <View className="h-11 min-w-9 flex-1 flex-row flex-wrap items-center gap-x-2 overflow-hidden">
        <View className="h-11 justify-center">
          <BrandMark />
        </View>
        <Text variant="title">{t('common:appName')}</Text>
      </View>
      <Button
        label={t(isSignedIn ? 'myEvents' : 'runEvent')}
        variant="surface"
        size="small"
        className="shrink"
        onPress={() => navigation.navigate('MyEvents')}
      />
      <IconButton
        icon={Setting2}
        label={t('settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}
