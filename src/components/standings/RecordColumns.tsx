import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useFontScale} from '../../theme/useFontScale';
import Text from '../ui/Text';

/** In points at 100% text size. */
const COLUMN_WIDTHS = {record: 42, runs: 28};

interface Props {
  record: string;
  runsFor: string | number;
  runsAgainst: string | number;
  /** Omitted for the column headings, which screen readers skip. */
  accessibilityLabel?: string;
}

export default function RecordColumns({
  record,
  runsFor,
  runsAgainst,
  accessibilityLabel,
}: Props): ReactElement {
  const fontScale = useFontScale();
  const isHeading = accessibilityLabel === undefined;
  return (
    <View
      accessible={!isHeading}
      role="group"
      aria-hidden={isHeading}
      aria-label={accessibilityLabel}
      className="flex-row items-center">
      <Text
        variant={isHeading ? 'caption' : 'bodyStrong'}
        color={isHeading ? 'foreground-subtle' : 'foreground'}
        style={{minWidth: COLUMN_WIDTHS.record * fontScale}}
        className="text-right">
        {record}
      </Text>
      {[runsFor, runsAgainst].map((runs, index) => (
        <Text
          key={index}
          variant={isHeading ? 'caption' : 'body'}
          color="foreground-subtle"
          style={{minWidth: COLUMN_WIDTHS.runs * fontScale}}
          className="text-right">
          {runs}
        </Text>
      ))}
    </View>
  );
}
