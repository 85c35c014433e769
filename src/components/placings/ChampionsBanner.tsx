import type {FC} from 'react';

// TODO: implement.
const ChampionsBanner: FC<{event: object}> = () => null;

export default ChampionsBanner;
