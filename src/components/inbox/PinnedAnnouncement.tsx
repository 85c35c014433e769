import type {FC} from 'react';

// TODO: implement.
const PinnedAnnouncement: FC<{event: object}> = () => null;

export default PinnedAnnouncement;
