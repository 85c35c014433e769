import MinusCircle from 'iconsax-react-native/dist/esm/MinusCirlce';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import TeamMonogram from '../../../components/teams/TeamMonogram';
import Button from '../../../components/ui/Button';
import Divider from '../../../components/ui/Divider';
import IconButton from '../../../components/ui/IconButton';
import Tag from '../../../components/ui/Tag';
import Text from '../../../components/ui/Text';
import type {ImportRow, RowChoice} from '../../../services/generated/api';
import {useIsLargeText} from '../../../theme/useIsLargeText';
import {joinClasses} from '../../../utils/joinClasses';
import {joinDetails} from '../../../utils/joinDetails';

interface Props {
  row: ImportRow;
  /** Consecutive rows form one card, whose corners the first and last row draw. */
  isFirst: boolean;
  isLast: boolean;
  onChoose: (choice: RowChoice) => void;
}

export default function PreviewRow({
  row,
  isFirst,
  isLast,
  onChoose,
}: Props): ReactElement {
  const {t} = useTranslation('import');
  const isLargeText = useIsLargeText();
  const {lineNumber, name, errors} = row;
  const isIncluded = errors.length === 0;
  const toggleRow = (): void => onChoose({lineNumber, isIncluded: !isIncluded});
  const includeButton = !isIncluded && row.isIncludable && (
    <Button
      label={t('rows.include')}
      accessibilityLabel={t('rows.includeLabel', {name})}
      variant="tonal"
      size="small"
      onPress={toggleRow}
    />
  );

  return (
    <View
      className={joinClasses(
        'border-x border-outline bg-surface px-4',
        isFirst && 'rounded-t-card border-t pt-1',
        isLast && 'rounded-b-card border-b pb-1',
      )}>
      {!isFirst && <Divider />}
      <View className="min-h-14 flex-row items-center gap-3 py-2.5">
        {!isLargeText && <TeamMonogram teamName={name || undefined} />}
        <View accessible className="flex-1">
          <Text
            variant="headline"
            color={name ? 'foreground' : 'foreground-subtle'}
            numberOfLines={3}>
            {name || t('rows.blankName')}
          </Text>
          <Text variant="caption" color="foreground-subtle" numberOfLines={3}>
            {joinDetails(
              !isIncluded && t('rows.line', {lineNumber}),
              row.divisionName,
              row.club,
              row.city,
            )}
          </Text>
          {!isIncluded && (
            <View className="flex-row flex-wrap gap-1 pt-1.5">
              {errors.map(error => (
                <Tag
                  key={error}
                  tone="caution"
                  label={t(`rows.errors.${error}`)}
                />
              ))}
            </View>
          )}
        </View>
        {isIncluded && (
          <View className="-mr-2.5">
            <IconButton
              icon={MinusCircle}
              variant="plain"
              label={t('rows.excludeLabel', {name})}
              onPress={toggleRow}
            />
          </View>
        )}
        {!isLargeText && includeButton}
      </View>
      {isLargeText && includeButton && (
        <View className="pb-3">{includeButton}</View>
      )}
    </View>
  );
}
