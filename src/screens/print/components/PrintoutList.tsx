import {useNavigation} from '@react-navigation/native';
import Book1 from 'iconsax-react-native/dist/esm/Book1';
import Calendar from 'iconsax-react-native/dist/esm/Calendar';
import Cup from 'iconsax-react-native/dist/esm/Cup';
import Location from 'iconsax-react-native/dist/esm/Location';
import ScanBarcode from 'iconsax-react-native/dist/esm/ScanBarcode';
import Signpost from 'iconsax-react-native/dist/esm/Signpost';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ListCard from '../../../components/ui/ListCard';
import ListRow from '../../../components/ui/ListRow';
import type {EventWithGames} from '../../../hooks/events/useEventWithGames';
import type {BracketsView, RulesView} from '../../../services/generated/api';
import {createBracketsDocument} from '../../../utils/print/createBracketsDocument';
import {createPosterDocument} from '../../../utils/print/createPosterDocument';
import {createRulesDocument} from '../../../utils/print/createRulesDocument';
import {
  createScheduleDocument,
  listScheduleSheets,
} from '../../../utils/print/createScheduleDocument';
import PrintoutRow from './PrintoutRow';

interface Props extends EventWithGames {
  brackets: BracketsView;
  rules: RulesView;
}

export default function PrintoutList({
  event,
  games,
  brackets,
  rules,
}: Props): ReactElement {
  const {t} = useTranslation('print');
  const navigation = useNavigation();
  const bracketDivisions = event.divisions.filter(({id}) =>
    games.some(game => game.divisionId === id && game.kind === 'bracket'),
  );

  return (
    <ListCard>
      <PrintoutRow
        icon={Signpost}
        title={t('poster.title')}
        description={t('poster.description')}
        subjects={[event]}
        createDocument={() => createPosterDocument(event)}
      />
      <PrintoutRow
        icon={Location}
        title={t('fieldSchedule.title')}
        description={t('fieldSchedule.description')}
        unavailableDescription={t('noGames')}
        subjects={listScheduleSheets(event.venue.fields, games, 'fieldId')}
        createDocument={sheets => createScheduleDocument(event, sheets)}
      />
      <PrintoutRow
        icon={Calendar}
        title={t('divisionSchedule.title')}
        description={t('divisionSchedule.description')}
        unavailableDescription={t('noGames')}
        subjects={listScheduleSheets(event.divisions, games, 'divisionId')}
        createDocument={sheets => createScheduleDocument(event, sheets)}
      />
      <PrintoutRow
        icon={Cup}
        title={t('brackets.title')}
        description={t('brackets.description')}
        unavailableDescription={t('noBrackets')}
        subjects={bracketDivisions}
        createDocument={divisions =>
          createBracketsDocument(
            event,
            brackets.divisions.filter(({divisionId}) =>
              divisions.some(({id}) => id === divisionId),
            ),
          )
        }
      />
      <PrintoutRow
        icon={Book1}
        title={t('rules.title')}
        description={t('rules.description')}
        unavailableDescription={t('noDivisions')}
        subjects={event.divisions}
        createDocument={divisions =>
          createRulesDocument(event, rules, divisions)
        }
      />
      {event.state !== 'complete' && (
        <ListRow
          icon={ScanBarcode}
          tone="accent"
          title={t('slips.title')}
          subtitle={t('slips.description')}
          onPress={() => navigation.navigate('FieldSlips', {eventId: event.id})}
        />
      )}
    </ListCard>
  );
}
