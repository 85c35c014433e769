import {useState, type PropsWithChildren, type ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {DEFAULT_ROOT_FONT_SIZE} from './fontScales';
import {FontScaleContext} from './useFontScale';

/** A phone's text size changes `fontScale`, and a browser's changes the length of 1rem. */
export default function FontScaleProvider({
  children,
}: PropsWithChildren): ReactElement {
  const {fontScale} = useWindowDimensions();
  const [remSize, setRemSize] = useState(DEFAULT_ROOT_FONT_SIZE);
  return (
    <FontScaleContext value={(fontScale * remSize) / DEFAULT_ROOT_FONT_SIZE}>
      <View
        className="absolute w-[1rem]"
        onLayout={({nativeEvent}) =>
          setRemSize(Math.round(nativeEvent.layout.width))
        }
      />
      {children}
    </FontScaleContext>
  );
}
