import {
  createContext,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import ConfirmationSheet, {
  type Confirmation,
} from '../components/sheets/ConfirmationSheet';

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;
type PendingRequest = {
  confirmation: Confirmation;
  resolve: (isConfirmed: boolean) => void;
};

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

export const ConfirmationProvider = ({ children }: { children: ReactNode }) => {
  const [request, setRequest] = useState<PendingRequest | null>(null);

  const requestConfirmation = useCallback<RequestConfirmation>(
    confirmation =>
      new Promise(resolve => setRequest({ confirmation, resolve })),
    [],
  );

  // A request that a later one replaces is declined, so that its caller does not wait for ever.
  useEffect(() => () => request?.resolve(false), [request]);

  const resolveRequest = (isConfirmed: boolean) => {
    setRequest(null);
    request?.resolve(isConfirmed);
  };

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {request && (
        <ConfirmationSheet
          {...request.confirmation}
          onResult={resolveRequest}
        />
      )}
    </ConfirmationContext>
  );
};

/** Inside an open `Sheet`, render `ConfirmationContent` instead. */
export function useConfirmation(): RequestConfirmation {
  const requestConfirmation = useContext(ConfirmationContext);
  if (!requestConfirmation) {
    throw new Error('useConfirmation requires a ConfirmationProvider ancestor');
  }
  return requestConfirmation;
}
