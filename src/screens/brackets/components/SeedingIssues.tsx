import {t} from 'i18next';
import InfoCircle from 'iconsax-react-native/dist/esm/InfoCircle';
import Warning2 from 'iconsax-react-native/dist/esm/Warning2';
import type {ReactElement} from 'react';

import Banner from '../../../components/ui/Banner';
import type {EntrantGroup, SeedingIssue} from '../../../services/generated/api';
import {formatOverallRanks} from '../../../utils/brackets/formatTier';
import type {EventNames} from '../../../utils/eventLookup';
import {formatList} from '../../../utils/formatList';
import {formatOrdinal} from '../../../utils/formatOrdinal';

interface Props {
  issues: SeedingIssue[];
  names: EventNames;
}

function formatEntrants(entrants: EntrantGroup, names: EventNames): string {
  switch (entrants.kind) {
    case 'pool_rank':
      return t('tiers:issues.poolRank', {
        rank: formatOrdinal(entrants.poolRank),
        count: entrants.teamCount,
      });
    case 'overall_ranks':
      return formatOverallRanks(entrants);
    case 'teams':
      return formatList(entrants.teamIds.map(names.getTeamName).sort());
  }
}

function formatBlockingIssue(
  issue: Exclude<SeedingIssue, {kind: 'unclaimed'}>,
  names: EventNames,
): string {
  switch (issue.kind) {
    case 'too_small':
      return t('tiers:issues.tooSmall', {
        tier: names.getTierName(issue.tierId),
        count: issue.teamCount,
      });
    case 'too_large':
      return t('tiers:issues.tooLarge', {
        tier: names.getTierName(issue.tierId),
        count: issue.teamCount,
      });
    case 'mixed_seeding':
      return t('tiers:issues.mixedSeeding');
    case 'overlap':
      return t('tiers:issues.overlap', {
        tiers: formatList(issue.tierIds.map(names.getTierName)),
        entrants: formatEntrants(issue.entrants, names),
      });
  }
}

export default function SeedingIssues({issues, names}: Props): ReactElement {
  const blockingIssues = issues.filter(issue => issue.kind !== 'unclaimed');
  const unclaimedIssues = issues.filter(issue => issue.kind === 'unclaimed');
  return (
    <>
      {blockingIssues.length > 0 && (
        <Banner
          tone="caution"
          icon={Warning2}
          title={t('tiers:issues.blockingTitle')}
          message={blockingIssues
            .map(issue => formatBlockingIssue(issue, names))
            .join('\n')}
        />
      )}
      {unclaimedIssues.length > 0 && (
        <Banner
          icon={InfoCircle}
          message={t('tiers:issues.unclaimed', {
            entrants: formatList(
              unclaimedIssues.map(({entrants}) =>
                formatEntrants(entrants, names),
              ),
            ),
          })}
        />
      )}
    </>
  );
}
