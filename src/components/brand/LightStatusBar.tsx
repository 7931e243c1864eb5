import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';

/** Light status bar content over a gradient header, for as long as the screen is focused. */
const LightStatusBar = () =>
  useIsFocused() ? <StatusBar barStyle="light-content" /> : null;

export default LightStatusBar;
