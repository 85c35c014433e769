import Printer from 'iconsax-react-native/dist/esm/Printer';
import Refresh2 from 'iconsax-react-native/dist/esm/Refresh2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Button from '../../../components/ui/Button';
import Card from '../../../components/ui/Card';
import ListRow from '../../../components/ui/ListRow';
import type {FieldSlipView} from '../../../services/generated/api';
import SlipQrCode from './SlipQrCode';

interface Props {
  slip: FieldSlipView;
  fieldName: string;
  onShow: () => void;
  onPrint: () => void;
  onRotate: () => void;
}

export default function FieldSlipCard({
  slip,
  fieldName,
  onShow,
  onPrint,
  onRotate,
}: Props): ReactElement {
  const {t} = useTranslation('results');
  return (
    <Card hasPadding={false} className="px-4 pb-4 pt-1.5">
      <ListRow
        leading={<SlipQrCode url={slip.url} size={60} />}
        title={fieldName}
        subtitle={slip.active ? t('slips.active') : t('slips.inactive')}
        accessibilityLabel={t('slips.show', {field: fieldName})}
        onPress={onShow}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('slips.rotate')}
          accessibilityLabel={`${t('slips.rotate')}: ${fieldName}`}
          icon={Refresh2}
          variant="tonal"
          size="small"
          className="grow"
          onPress={onRotate}
        />
        <Button
          label={t('slips.print')}
          accessibilityLabel={`${t('slips.print')}: ${fieldName}`}
          icon={Printer}
          variant="tonal"
          size="small"
          className="grow"
          onPress={onPrint}
        />
      </View>
    </Card>
  );
}
