import type {PropsWithChildren, ReactElement} from 'react';
import {KeyboardAvoidingView, useColorScheme, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Glow from '../ui/Glow';

/** The background, top safe area and keyboard avoidance of every screen. */
export default function ScreenFrame({
  children,
}: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const isDark = useColorScheme() === 'dark';
  return (
    <View role="main" className="flex-1 bg-background">
      <View className="absolute right-0 top-0 h-56 w-full max-w-[900px]">
        <Glow opacity={isDark ? 0.18 : 0.5} />
      </View>
      <KeyboardAvoidingView
        behavior="padding"
        style={{flex: 1, paddingTop: insets.top}}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
