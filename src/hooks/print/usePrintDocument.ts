import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {showToast} from '../../components/ui/showToast';
import {
  type PrintDocument,
  renderDocument,
} from '../../utils/print/renderDocument';
import {usePlatformServices} from '../runtime/usePlatformServices';

type DocumentBuilder = () => Promise<PrintDocument>;

/** Prints the document that the builder passed to `mutate` returns. Needs no connection. */
export function usePrintDocument(): UseMutationResult<
  void,
  Error,
  DocumentBuilder
> {
  const {t} = useTranslation('print');
  const {printHtml} = usePlatformServices();
  return useMutation({
    networkMode: 'always',
    mutationFn: async (buildDocument: DocumentBuilder) => {
      const printDocument = await buildDocument();
      await printHtml(renderDocument(printDocument), printDocument.title);
    },
    onError: () => showToast(t('failed'), 'error'),
  });
}
