import ShieldTick from 'iconsax-react-native/dist/esm/ShieldTick';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import TextField from '../../../components/fields/TextField';
import ActionBar from '../../../components/layout/ActionBar';
import ScreenScrollView from '../../../components/layout/ScreenScrollView';
import Banner from '../../../components/ui/Banner';
import Button from '../../../components/ui/Button';
import Card from '../../../components/ui/Card';
import Text from '../../../components/ui/Text';
import {usePreviewImport} from '../../../hooks/import/usePreviewImport';
import type {ImportRequest} from '../../../services/generated/api';
import type {ImportDraft} from '../useImportChoices';

const MAX_TEXT_KIBIBYTES = 1024;

interface Props {
  eventId: string;
  text: string;
  /** The request of the last preview, if the director returned from one. */
  previousRequest: ImportRequest | undefined;
  onTextChange: (text: string) => void;
  onPreview: (draft: ImportDraft) => void;
}

export default function PasteStep({
  eventId,
  text,
  previousRequest,
  onTextChange,
  onPreview,
}: Props): ReactElement {
  const {t} = useTranslation('import');
  const [errorMessage, setErrorMessage] = useState<string>();
  const previewImport = usePreviewImport(eventId, (_error, message) =>
    setErrorMessage(message),
  );

  function changeText(nextText: string): void {
    // The length is a lower bound of the UTF-8 size; the server checks the exact size.
    const actual = Math.ceil(nextText.length / 1024);
    if (actual > MAX_TEXT_KIBIBYTES) {
      setErrorMessage(
        t('paste.tooLarge', {actual, maximum: MAX_TEXT_KIBIBYTES}),
      );
    } else {
      setErrorMessage(undefined);
      onTextChange(nextText);
    }
  }

  function previewText(): void {
    // Column indexes and line numbers are valid only for the text that they were chosen in.
    const request =
      previousRequest?.text === text
        ? previousRequest
        : {text, divisionChoices: previousRequest?.divisionChoices};
    previewImport.mutate(request, {
      onSuccess(preview) {
        if (preview.rows.length === 0 && !preview.ambiguity) {
          setErrorMessage(t('paste.noRows'));
        } else {
          onPreview({request, preview});
        }
      },
    });
  }

  return (
    <>
      <ScreenScrollView>
        <TextField
          multiline
          label={t('paste.label')}
          placeholder={t('paste.placeholder')}
          hint={t('paste.hint')}
          error={errorMessage}
          value={text}
          onChangeText={changeText}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          style={{minHeight: 200}}
        />
        <Card className="gap-2">
          <Text variant="headline">{t('paste.exampleTitle')}</Text>
          <Card variant="inset" hasPadding={false} className="gap-1 p-3">
            <Text variant="captionStrong">{t('paste.exampleColumns')}</Text>
            <Text variant="caption" color="foreground-subtle">
              {t('paste.exampleRows')}
            </Text>
          </Card>
        </Card>
        <Banner
          icon={ShieldTick}
          title={t('paste.privacyTitle')}
          message={t('paste.privacyMessage')}
        />
      </ScreenScrollView>
      <ActionBar>
        <Button
          label={t('paste.preview')}
          isDisabled={text.trim() === ''}
          isLoading={previewImport.isPending}
          onPress={previewText}
          className="grow"
        />
      </ActionBar>
    </>
  );
}
