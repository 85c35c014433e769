import {useNavigation} from '@react-navigation/native';
import ArrowLeft2 from 'iconsax-react-native/dist/esm/ArrowLeft2';
import {
  createContext,
  useContext,
  useEffect,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useContentPadding} from '../../hooks/ui/useContentPadding';
import IconButton from '../ui/IconButton';
import ScreenFrame from './ScreenFrame';
import ScreenTitle from './ScreenTitle';

/** An element that a group of routes shows under each of its headers. */
export const HeaderNoticeContext = createContext<ReactNode>(null);

interface Props {
  title: string;
  /** The title of the browser tab. Defaults to `title`. */
  pageTitle?: string;
  subtitle?: string;
  headerRight?: ReactNode;
  children: ReactNode;
}

export default function Screen({
  title,
  pageTitle = title,
  subtitle,
  headerRight,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {paddingHorizontal} = useContentPadding();
  const headerNotice = useContext(HeaderNoticeContext);

  useEffect(
    () => navigation.setOptions({title: pageTitle}),
    [navigation, pageTitle],
  );

  return (
    <ScreenFrame>
      <View style={{paddingHorizontal}}>
        <View className="flex-row items-center gap-3 py-3">
          <IconButton
            icon={ArrowLeft2}
            label={t('actions.back')}
            onPress={() => navigation.goBack()}
          />
          <ScreenTitle title={title} subtitle={subtitle} />
          {headerRight}
        </View>
        {headerNotice}
      </View>
      {children}
    </ScreenFrame>
  );
}
