import Calendar from 'iconsax-react-native/dist/esm/Calendar';
import CalendarRemove from 'iconsax-react-native/dist/esm/CalendarRemove';
import Clock from 'iconsax-react-native/dist/esm/Clock';
import Flash from 'iconsax-react-native/dist/esm/Flash';
import People from 'iconsax-react-native/dist/esm/People';
import Warning2 from 'iconsax-react-native/dist/esm/Warning2';

import type {IconComponent} from '../../components/ui/Icon';
import type {Conflict} from '../../services/generated/api';

interface ConflictKind {
  icon: IconComponent;
  /** The screen on which the director can fix the conflict. */
  route:
    'EventSetup' | 'Divisions' | 'Tiers' | 'SchedulingConstraints' | 'Games';
}

/** Only a game that was scheduled before the dry run can violate a constraint. */
const STORED_GAME: ConflictKind = {icon: Warning2, route: 'Games'};

export const CONFLICT_KINDS: Record<Conflict['kind'], ConflictKind> = {
  unscheduled_game: {icon: CalendarRemove, route: 'EventSetup'},
  team_without_pool: {icon: People, route: 'Divisions'},
  excessive_hours: {icon: Clock, route: 'EventSetup'},
  poolmate_game: {icon: People, route: 'Tiers'},
  consecutive_games: {icon: Flash, route: 'SchedulingConstraints'},
  pool_game_on_last_day: {icon: Calendar, route: 'SchedulingConstraints'},
  bracket_game_before_last_day: {
    icon: Calendar,
    route: 'SchedulingConstraints',
  },
  outside_event_hours: STORED_GAME,
  date_not_allowed: STORED_GAME,
  field_not_allowed: STORED_GAME,
  field_closed: STORED_GAME,
  team_unavailable: STORED_GAME,
  linked_teams_overlap: STORED_GAME,
  short_turnover: STORED_GAME,
  unscheduled_source: STORED_GAME,
};
