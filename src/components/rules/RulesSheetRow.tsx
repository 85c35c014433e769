import {useNavigation} from '@react-navigation/native';
import Book1 from 'iconsax-react-native/dist/esm/Book1';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {RootStackParamList} from '../../navigation/types';
import ListRow from '../ui/ListRow';

export default function RulesSheetRow(
  params: RootStackParamList['RulesSheet'],
): ReactElement {
  const {t} = useTranslation('event');
  const navigation = useNavigation();
  return (
    <ListRow
      icon={Book1}
      tone="rule"
      title={t('venue.rulesSheet')}
      subtitle={t('venue.rulesSheetSummary')}
      onPress={() => navigation.navigate('RulesSheet', params)}
    />
  );
}
