import type {ReactElement} from 'react';
import {hasFinalScore, SIDES} from '../../../utils/gameResult';
import {joinClasses} from '../../../utils/joinClasses';
import {getTeamNames, type SlipGame} from '../slipGames';
import SlipMonogram from './SlipMonogram';

interface Props {
  game: SlipGame;
  isLarge?: boolean;
}

/** The read-only teams and runs of a game. */
export default function SlipScoreRows({
  game,
  isLarge = false,
}: Props): ReactElement {
  const winningRuns = Math.max(game.homeRuns ?? 0, game.awayRuns ?? 0);
  return (
    <div className="flex flex-col gap-2">
      {SIDES.map(side => {
        const teamName = game[`${side}TeamName`];
        const runs = game[`${side}Runs`];
        const isSubtle =
          teamName === null || (hasFinalScore(game) && runs !== winningRuns);
        return (
          <div
            key={side}
            className={joinClasses(
              'flex items-center gap-2.5',
              isSubtle && 'text-foreground-subtle',
            )}>
            <SlipMonogram teamName={teamName} />
            <div className="flex-1 font-semibold text-headline">
              {getTeamNames(game)[side]}
            </div>
            <div
              className={joinClasses(
                'shrink-0 font-bold',
                isLarge ? 'text-display' : 'text-title',
              )}>
              {runs}
            </div>
          </div>
        );
      })}
    </div>
  );
}
