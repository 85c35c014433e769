import type {FC} from 'react';

// TODO: implement.
const InboxScreen: FC = () => null;

export default InboxScreen;
