import { type ComponentProps, useRef } from 'react';
import { useConfirmation } from '../context/ConfirmationContext';
import { describeFailure } from '../i18n/errorMessages';
import { showErrorMessage, showSuccessMessage } from './feedback/flashMessages';
import MenuRow from './MenuRow';
import type { Confirmation } from './sheets/ConfirmationSheet';

type Props = Pick<
  ComponentProps<typeof MenuRow>,
  'icon' | 'title' | 'subtitle'
> & {
  /** Makes the row destructive: it asks before sending. */
  confirmation?: Confirmation;
  successMessage: string;
  sendRequest: () => Promise<unknown>;
};

/** A menu row that sends one request at a time and reports its result. */
const RequestRow = ({
  confirmation,
  successMessage,
  sendRequest,
  ...rowProps
}: Props) => {
  const requestConfirmation = useConfirmation();
  const isSending = useRef(false);

  const runRequest = async () => {
    if (isSending.current) {
      return;
    }
    isSending.current = true;
    try {
      await sendRequest();
      showSuccessMessage(successMessage);
    } catch (error) {
      showErrorMessage(describeFailure(error));
    }
    isSending.current = false;
  };

  const handlePress = () => {
    if (confirmation) {
      requestConfirmation({ ...confirmation, isDestructive: true }).then(
        isConfirmed => {
          if (isConfirmed) {
            runRequest();
          }
        },
      );
    } else {
      runRequest();
    }
  };

  return (
    <MenuRow
      {...rowProps}
      isDestructive={confirmation !== undefined}
      onPress={handlePress}
    />
  );
};

export default RequestRow;
