import { createNativeStackNavigator } from '@react-navigation/native-stack';
import CodeEntryScreen from '../auth/screens/CodeEntryScreen';
import OrganisationSetupScreen from '../auth/screens/OrganisationSetupScreen';
import SignInScreen from '../auth/screens/SignInScreen';
import type { SignInStackParamList } from '../types/navigation';

const Stack = createNativeStackNavigator<SignInStackParamList>();

const SignInNavigator = () => (
  <Stack.Navigator screenOptions={{ headerShown: false }}>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
    <Stack.Screen
      name="OrganisationSetup"
      component={OrganisationSetupScreen}
    />
  </Stack.Navigator>
);

export default SignInNavigator;
