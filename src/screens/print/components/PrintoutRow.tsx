import Printer from 'iconsax-react-native/dist/esm/Printer';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import ActionSheet from '../../../components/sheets/ActionSheet';
import type {IconComponent} from '../../../components/ui/Icon';
import ListRow from '../../../components/ui/ListRow';
import {usePrintDocument} from '../../../hooks/print/usePrintDocument';
import type {PrintDocument} from '../../../utils/print/renderDocument';

interface Props<Subject> {
  icon: IconComponent;
  title: string;
  description: string;
  /** Replaces `description` while `subjects` is empty. */
  unavailableDescription?: string;
  /** What can be printed. With more than one, the director chooses one or all. */
  subjects: Subject[];
  createDocument: (subjects: Subject[]) => Promise<PrintDocument>;
}

export default function PrintoutRow<
  Subject extends {id: string; name: string},
>({
  icon,
  title,
  description,
  unavailableDescription,
  subjects,
  createDocument,
}: Props<Subject>): ReactElement {
  const {t} = useTranslation('print');
  const printDocument = usePrintDocument();
  const [isChoosing, setIsChoosing] = useState(false);

  function printSubjects(selected: Subject[]): void {
    printDocument.mutate(() => createDocument(selected));
  }

  if (subjects.length === 0) {
    return (
      <ListRow
        icon={icon}
        tone="neutral"
        title={title}
        subtitle={unavailableDescription}
      />
    );
  }
  return (
    <>
      <ListRow
        icon={icon}
        tone="accent"
        title={title}
        subtitle={printDocument.isPending ? t('preparing') : description}
        onPress={() =>
          subjects.length > 1 ? setIsChoosing(true) : printSubjects(subjects)
        }
      />
      <ActionSheet
        isOpen={isChoosing}
        title={title}
        actions={[
          {
            label: t('all'),
            icon: Printer,
            onPress: () => printSubjects(subjects),
          },
          ...subjects.map(subject => ({
            label: subject.name,
            icon,
            onPress: () => printSubjects([subject]),
          })),
        ]}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
