import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {showToast} from '../../components/ui/showToast';
import {describeError} from '../../refusals/describeError';
import type {DivisionView} from '../../services/generated/api';
import {createId} from '../../utils/createId';
import type {WriteInput} from '../../writes/writeDefinitions';
import {useEventLookup} from '../events/useEventLookup';
import {
  type QueuedWriteOptions,
  useQueuedWrite,
} from '../writes/useQueuedWrite';

type CreateTierInput = WriteInput<'createTier'> & {
  copyDivisions: DivisionView[];
};

/**
 * Queues a tier and, unless it is refused, a copy in each of `copyDivisions`. `options.onError`
 * receives the refusal of the tier; refusals of copies appear in a toast that names their divisions.
 */
export function useCreateTier(
  eventId: string,
  options: QueuedWriteOptions,
): UseMutationResult<void, Error, CreateTierInput> {
  const {t} = useTranslation('tiers');
  const lookup = useEventLookup(eventId);
  const createTier = useQueuedWrite('createTier', eventId, options);
  const createCopy = useQueuedWrite('createTier', eventId, {onError: () => {}});

  return useMutation({
    async mutationFn({copyDivisions, ...input}: CreateTierInput) {
      await createTier.mutateAsync(input);
      const results = await Promise.allSettled(
        copyDivisions.map(({id}) =>
          createCopy.mutateAsync({
            ...input,
            tierId: createId(),
            divisionId: id,
          }),
        ),
      );
      const refusals = results.flatMap((result, index) =>
        result.status === 'rejected'
          ? t('editor.copyRefused', {
              division: copyDivisions[index]?.name,
              reason: describeError(result.reason, lookup),
            })
          : [],
      );
      if (refusals.length > 0) {
        showToast(refusals.join(' '), 'error');
      }
    },
  });
}
