import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import ConnectionNotice from '../../sync/components/ConnectionNotice';
import Button from '../Button';
import ActionBar from './ActionBar';
import FormScrollView from './FormScrollView';
import Screen from './Screen';
import ScreenHeader from './ScreenHeader';

type Props = {
  title: string;
  subtitle?: string;
  submitLabel: string;
  isSubmitting?: boolean;
  isSubmitDisabled?: boolean;
  isDestructive?: boolean;
  /** Each increase scrolls to the first field error. */
  submitCount?: number;
  onSubmit: () => void;
  /** Closes the screen unless given. */
  onBack?: () => void;
  children: ReactNode;
};

/** A pushed screen whose form is saved to the server, and so needs a connection. */
const OnlineFormScreen = ({
  title,
  subtitle,
  submitLabel,
  isSubmitting,
  isSubmitDisabled,
  isDestructive,
  submitCount = 0,
  onSubmit,
  onBack,
  children,
}: Props) => {
  const navigation = useNavigation();

  return (
    <Screen>
      <ScreenHeader
        title={title}
        subtitle={subtitle}
        onBack={onBack ?? navigation.goBack}
      />
      <FormScrollView submitCount={submitCount}>
        <ConnectionNotice />
        {children}
      </FormScrollView>
      <ActionBar>
        <Button
          label={submitLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          isLoading={isSubmitting}
          isDisabled={isSubmitDisabled}
          onPress={onSubmit}
        />
      </ActionBar>
    </Screen>
  );
};

export default OnlineFormScreen;
