import EyeSlash from 'iconsax-react-native/dist/esm/EyeSlash';
import People from 'iconsax-react-native/dist/esm/People';
import ShieldTick from 'iconsax-react-native/dist/esm/ShieldTick';
import Sms from 'iconsax-react-native/dist/esm/Sms';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import ListCard from '../../../components/ui/ListCard';
import ListRow from '../../../components/ui/ListRow';

const TOPICS = [
  {name: 'children', icon: ShieldTick},
  {name: 'families', icon: People},
  {name: 'directors', icon: Sms},
  {name: 'tracking', icon: EyeSlash},
] as const;

export default function PrivacyStatement(): ReactElement {
  const {t} = useTranslation('settings');

  return (
    <ListCard>
      {TOPICS.map(({name, icon}) => (
        <ListRow
          key={name}
          icon={icon}
          tone="rule"
          title={t(`privacy.${name}.title`)}
          subtitle={t(`privacy.${name}.message`)}
        />
      ))}
    </ListCard>
  );
}
