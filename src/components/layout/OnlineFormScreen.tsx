import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import ConnectionNotice from '../../sync/components/ConnectionNotice';
import Button from '../Button';
import ActionBar from './ActionBar';
import Screen from './Screen';
import ScreenHeader from './ScreenHeader';
import ScreenScrollView from './ScreenScrollView';

type Props = {
  title: string;
  subtitle?: string;
  submitLabel: string;
  isSubmitting: boolean;
  onSubmit: () => void;
  children: ReactNode;
};

/** A pushed screen whose form is saved to the server, and so needs a connection. */
const OnlineFormScreen = ({
  title,
  subtitle,
  submitLabel,
  isSubmitting,
  onSubmit,
  children,
}: Props) => {
  const navigation = useNavigation();

  return (
    <Screen>
      <ScreenHeader
        title={title}
        subtitle={subtitle}
        onBack={navigation.goBack}
      />
      <ScreenScrollView>
        <ConnectionNotice />
        {children}
      </ScreenScrollView>
      <ActionBar>
        <Button
          label={submitLabel}
          isLoading={isSubmitting}
          onPress={onSubmit}
        />
      </ActionBar>
    </Screen>
  );
};

export default OnlineFormScreen;
