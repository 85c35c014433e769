import type {FC} from 'react';

// TODO: implement.
const StandingsScreen: FC = () => null;

export default StandingsScreen;
