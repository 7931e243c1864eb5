import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useAppSelector } from '../store/hooks';
import { colors } from '../theme';
import MainNavigator from './MainNavigator';
import SignInNavigator from './SignInNavigator';

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.page,
  },
};

const RootNavigator = () => {
  const isSignedIn = useAppSelector(state => state.session.user !== null);

  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      {isSignedIn ? <MainNavigator /> : <SignInNavigator />}
    </NavigationContainer>
  );
};

export default RootNavigator;
