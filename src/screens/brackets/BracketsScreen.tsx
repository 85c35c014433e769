import type {FC} from 'react';

// TODO: implement.
const BracketsScreen: FC = () => null;

export default BracketsScreen;
