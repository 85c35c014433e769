import type {ReactElement} from 'react';
import {createLazyComponent} from '../../utils/createLazyComponent';
import type {SheetModalProps} from './SheetModal';

// Loading on first use keeps Reanimated and Gesture Handler out of the first page load.
const SheetModal = createLazyComponent(
  () => import(/* webpackChunkName: "sheet" */ './SheetModal'),
);

interface Props extends SheetModalProps {
  isOpen: boolean;
}

/** A bottom sheet. Its children are mounted only while `isOpen` is true. */
export default function Sheet({
  isOpen,
  ...modalProps
}: Props): ReactElement | null {
  return isOpen ? <SheetModal {...modalProps} /> : null;
}
