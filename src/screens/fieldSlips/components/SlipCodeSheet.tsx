import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Sheet from '../../../components/sheets/Sheet';
import Button from '../../../components/ui/Button';
import Text from '../../../components/ui/Text';
import {useShareLink} from '../../../hooks/ui/useShareLink';
import type {FieldSlipView} from '../../../services/generated/api';
import SlipQrCode from './SlipQrCode';

interface Props {
  slip: FieldSlipView;
  fieldName: string;
  onPrint: () => void;
  onClose: () => void;
}

/** Shows a slip large enough for an umpire to scan from the director's phone. */
export default function SlipCodeSheet({
  slip,
  fieldName,
  onPrint,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation('results');
  const shareLink = useShareLink();
  const title = t('slips.sheet.title', {field: fieldName});
  return (
    <Sheet
      isOpen
      title={title}
      subtitle={t('slips.sheet.message')}
      onClose={onClose}>
      <SlipQrCode url={slip.url} size={220} />
      <Text
        selectable
        variant="caption"
        color="foreground-subtle"
        className="text-center">
        {slip.url}
      </Text>
      <Button label={t('slips.sheet.print')} onPress={onPrint} />
      <Button
        label={t('slips.sheet.share')}
        variant="tonal"
        onPress={() => shareLink({title, url: slip.url})}
      />
    </Sheet>
  );
}
