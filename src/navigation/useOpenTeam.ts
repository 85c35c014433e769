import {useNavigation, useRoute} from '@react-navigation/native';
import {useCallback} from 'react';
import type {RootNavigation} from './types';

/** Returns a function that opens a team's page. On another team's page, `navigate` would replace that team. */
export function useOpenTeam(code: string): (teamId: string) => void {
  const navigation = useNavigation<RootNavigation>();
  const {params} = useRoute();
  const currentTeamId =
    params && 'teamId' in params ? params.teamId : undefined;

  return useCallback(
    teamId => {
      // The focus check ignores the second press of a double tap.
      if (teamId !== currentTeamId && navigation.isFocused()) {
        navigation.push('Team', {code, teamId});
      }
    },
    [navigation, code, currentTeamId],
  );
}
