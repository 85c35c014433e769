import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import OptionSheet from '../../../components/sheets/OptionSheet';
import type {IconComponent} from '../../../components/ui/Icon';
import ListRow from '../../../components/ui/ListRow';
import {usePrintDocument} from '../../../hooks/print/usePrintDocument';
import type {PrintDocument} from '../../../utils/print/renderDocument';

const ALL_SUBJECTS = 'all';

interface Props<Subject> {
  icon: IconComponent;
  title: string;
  description: string;
  /** Replaces `description` while `subjects` is empty. */
  unavailableDescription?: string;
  /** What can be printed. With more than one, the director chooses one or all. */
  subjects: Subject[];
  createDocument: (
    subjects: Subject[],
  ) => PrintDocument | Promise<PrintDocument>;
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

  function printSubjects(selectedId: string): void {
    const selected = subjects.filter(
      ({id}) => selectedId === ALL_SUBJECTS || id === selectedId,
    );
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
          subjects.length > 1
            ? setIsChoosing(true)
            : printSubjects(ALL_SUBJECTS)
        }
      />
      <OptionSheet
        isOpen={isChoosing}
        title={title}
        options={[
          {value: ALL_SUBJECTS, label: t('all')},
          ...subjects.map(({id, name}) => ({value: id, label: name})),
        ]}
        onSelect={printSubjects}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
