import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import TeamMonogram from '../../../components/teams/TeamMonogram';
import ListRow from '../../../components/ui/ListRow';
import Text from '../../../components/ui/Text';
import {formatOrdinal} from '../../../utils/formatOrdinal';

interface Props {
  rank: number;
  teamName: string;
  subtitle?: string;
  trailing?: ReactNode;
  onPress: () => void;
}

export default function PlacingRow({
  rank,
  teamName,
  subtitle,
  ...rowProps
}: Props): ReactElement {
  const {t} = useTranslation('placings');
  const label = t('final.row', {rank: formatOrdinal(rank), team: teamName});
  return (
    <ListRow
      title={teamName}
      subtitle={subtitle}
      accessibilityLabel={subtitle ? `${label}, ${subtitle}` : label}
      leading={
        <>
          <Text variant="bodyStrong" className="min-w-8">
            {formatOrdinal(rank)}
          </Text>
          <TeamMonogram teamName={teamName} />
        </>
      }
      {...rowProps}
    />
  );
}
