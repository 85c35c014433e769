import type {ReactElement} from 'react';
import {View} from 'react-native';

import Text from '../ui/Text';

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
        className="min-w-10 text-right">
        {record}
      </Text>
      {[runsFor, runsAgainst].map((runs, index) => (
        <Text
          key={index}
          variant={isHeading ? 'caption' : 'body'}
          color="foreground-subtle"
          className="min-w-7 text-right">
          {runs}
        </Text>
      ))}
    </View>
  );
}
