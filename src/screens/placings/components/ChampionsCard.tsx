import Export from 'iconsax-react-native/dist/esm/Export';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import Artwork from '../../../components/artwork/Artwork';
import Button from '../../../components/ui/Button';
import HeroCard from '../../../components/ui/HeroCard';
import Text from '../../../components/ui/Text';
import {useShareLink} from '../../../hooks/ui/useShareLink';
import type {EventView} from '../../../services/generated/api';
import {LIGHT_COLORS, type ColorToken} from '../../../theme/colors';
import {formatDate} from '../../../utils/dateFormat';
import {formatList} from '../../../utils/formatList';
import {joinDetails} from '../../../utils/joinDetails';

const CONFETTI: [x: number, y: number, degrees: number, color: ColorToken][] = [
  [22, 34, 25, 'palette-gold'],
  [58, 16, -40, 'palette-sky'],
  [48, 74, 70, 'palette-pink'],
  [18, 118, -20, 'accent'],
  [62, 142, 45, 'palette-iris'],
  [250, 22, 35, 'palette-pink'],
  [292, 48, -30, 'palette-iris'],
  [264, 88, 80, 'palette-gold'],
  [296, 126, 20, 'palette-sky'],
  [252, 146, -55, 'accent'],
];

interface Props {
  event: EventView;
  divisionId: string;
  groupName: string;
  teamNames: string[];
}

export default function ChampionsCard({
  event,
  divisionId,
  groupName,
  teamNames,
}: Props): ReactElement {
  const {t} = useTranslation('placings', {keyPrefix: 'final'});
  const shareLink = useShareLink();
  const title = t('champions', {group: groupName, count: teamNames.length});
  const teams = formatList(teamNames);

  return (
    <HeroCard className="items-center gap-1">
      <View aria-hidden className="absolute left-0 right-0 top-2">
        <Svg width="100%" height={170} viewBox="0 0 320 170">
          {CONFETTI.map(([x, y, degrees, color]) => (
            <Rect
              key={x}
              x={x}
              y={y}
              width={6}
              height={12}
              rx={2}
              fill={LIGHT_COLORS[color]}
              transform={`rotate(${degrees} ${x} ${y})`}
            />
          ))}
        </Svg>
      </View>
      <Artwork name="trophy" />
      <Text
        role="heading"
        aria-level={2}
        variant="headline"
        color="accent"
        className="max-w-full text-center">
        {title}
      </Text>
      <Text
        variant="display"
        color="on-hero"
        className="max-w-full text-center">
        {teams}
      </Text>
      <Text
        variant="caption"
        color="on-hero-subtle"
        className="max-w-full text-center">
        {joinDetails(event.name, formatDate(event.endDate, 'full'))}
      </Text>
      <Button
        size="small"
        icon={Export}
        label={t('share')}
        accessibilityLabel={t('shareLabel', {group: groupName})}
        onPress={() =>
          shareLink({
            title: t('shareTitle', {teams, title, event: event.name}),
            url: `${event.shareUrl}/placings?divisionId=${divisionId}`,
          })
        }
        className="mt-3"
      />
    </HeroCard>
  );
}
