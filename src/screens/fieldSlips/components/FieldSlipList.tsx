import Printer from 'iconsax-react-native/dist/esm/Printer';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import ActionBar from '../../../components/layout/ActionBar';
import ScreenList from '../../../components/layout/ScreenList';
import Banner from '../../../components/ui/Banner';
import Button from '../../../components/ui/Button';
import {useEventNames} from '../../../hooks/events/useEventNames';
import {usePrintDocument} from '../../../hooks/print/usePrintDocument';
import type {EventView, FieldSlipView} from '../../../services/generated/api';
import {createSlipsDocument} from '../../../utils/print/createSlipsDocument';
import FieldSlipCard from './FieldSlipCard';
import RotateSlipSheet from './RotateSlipSheet';
import SlipCodeSheet from './SlipCodeSheet';

interface Props {
  event: EventView;
  slips: FieldSlipView[];
  onRefresh: () => Promise<void>;
}

export default function FieldSlipList({
  event,
  slips,
  onRefresh,
}: Props): ReactElement {
  const {t} = useTranslation('results');
  const {getFieldName} = useEventNames(event.id);
  const printDocument = usePrintDocument();
  const [shownSlip, setShownSlip] = useState<FieldSlipView>();
  const [rotatingFieldId, setRotatingFieldId] = useState<string>();

  function printSlips(selectedSlips: FieldSlipView[]): void {
    printDocument.mutate(() => createSlipsDocument(event, selectedSlips));
  }

  return (
    <>
      <ScreenList
        data={slips}
        keyExtractor={slip => slip.fieldId}
        onRefresh={onRefresh}
        ListHeaderComponent={
          <View className="pb-3">
            <Banner
              title={t('slips.intro.title')}
              message={t('slips.intro.message')}
            />
          </View>
        }
        renderItem={({item: slip}) => (
          <FieldSlipCard
            slip={slip}
            fieldName={getFieldName(slip.fieldId)}
            onShow={() => setShownSlip(slip)}
            onPrint={() => printSlips([slip])}
            onRotate={() => setRotatingFieldId(slip.fieldId)}
          />
        )}
      />
      <ActionBar>
        <Button
          label={t('slips.printAll', {count: slips.length})}
          icon={Printer}
          isLoading={printDocument.isPending}
          onPress={() => printSlips(slips)}
          className="grow"
        />
      </ActionBar>
      {shownSlip && (
        <SlipCodeSheet
          slip={shownSlip}
          fieldName={getFieldName(shownSlip.fieldId)}
          onPrint={() => printSlips([shownSlip])}
          onClose={() => setShownSlip(undefined)}
        />
      )}
      {rotatingFieldId && (
        <RotateSlipSheet
          eventId={event.id}
          fieldId={rotatingFieldId}
          fieldName={getFieldName(rotatingFieldId)}
          onClose={() => setRotatingFieldId(undefined)}
        />
      )}
    </>
  );
}
