import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import Banner from '../../../components/ui/Banner';
import Button from '../../../components/ui/Button';
import {describeError} from '../../../refusals/describeError';
import type {ApiError} from '../../../services/ApiError';

interface Props {
  mutation: {isPending: boolean; error: ApiError | null};
  onPress: () => void;
}

/** The last control of a sheet, with the refusal of its latest save above it. */
export default function SaveButton({mutation, onPress}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      {mutation.error && (
        <Banner tone="danger" message={describeError(mutation.error)} />
      )}
      <Button
        label={t('actions.save')}
        isLoading={mutation.isPending}
        onPress={onPress}
        className="mt-2"
      />
    </>
  );
}
