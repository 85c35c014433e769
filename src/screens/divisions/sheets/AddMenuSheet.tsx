import {useNavigation} from '@react-navigation/native';
import Category from 'iconsax-react-native/dist/esm/Category';
import ClipboardText from 'iconsax-react-native/dist/esm/ClipboardText';
import Layer from 'iconsax-react-native/dist/esm/Layer';
import People from 'iconsax-react-native/dist/esm/People';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ActionSheet, {
  type SheetAction,
} from '../../../components/sheets/ActionSheet';
import type {DivisionView} from '../../../services/generated/api';
import type {SheetState} from './SetupSheet';

interface Props {
  eventId: string;
  division: DivisionView | undefined;
  onOpenSheet: (sheet: SheetState) => void;
  onClose: () => void;
}

export default function AddMenuSheet({
  eventId,
  division,
  onOpenSheet,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation('teams');
  const navigation = useNavigation();
  const actions: SheetAction[] = [
    {
      label: t('add.import'),
      description: t('add.importHint'),
      icon: ClipboardText,
      onPress: () => navigation.navigate('ImportTeams', {eventId}),
    },
  ];
  if (division) {
    const divisionId = division.id;
    const description = t('add.inDivision', {name: division.name});
    actions.push(
      {
        label: t('add.team'),
        description,
        icon: People,
        onPress: () => onOpenSheet({kind: 'createTeam', divisionId}),
      },
      {
        label: t('add.pool'),
        description,
        icon: Category,
        onPress: () => onOpenSheet({kind: 'pool', divisionId}),
      },
    );
  }
  actions.push({
    label: t('add.division'),
    icon: Layer,
    onPress: () => onOpenSheet({kind: 'division'}),
  });

  return (
    <ActionSheet
      isOpen
      title={t('add.title')}
      actions={actions}
      onClose={onClose}
    />
  );
}
