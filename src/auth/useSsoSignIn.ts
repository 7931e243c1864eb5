import { useCallback, useEffect, useState } from 'react';
import { describeFailure } from '../i18n/errorMessages';
import { useAppDispatch } from '../store/hooks';
import { resumeSsoSignIn, signInWithSso } from './ssoThunks';

export function useSsoSignIn() {
  const dispatch = useAppDispatch();
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  const showFailure = useCallback(
    (error: unknown) => setErrorMessage(describeFailure(error)),
    [],
  );

  useEffect(() => {
    dispatch(resumeSsoSignIn()).catch(showFailure);
  }, [dispatch, showFailure]);

  const startSignIn = (email: string) => {
    setErrorMessage(undefined);
    setIsSigningIn(true);
    dispatch(signInWithSso(email))
      .catch(showFailure)
      .finally(() => setIsSigningIn(false));
  };

  return { startSignIn, isSigningIn, errorMessage };
}
