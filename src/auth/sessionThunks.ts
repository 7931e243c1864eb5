import type { SessionResponse, VerifyRequest } from '@trivet/domain';
import { postCodeRequest, postSignOut, postVerification } from '../api/authApi';
import { baseApi } from '../api/baseApi';
import type { SessionEndReason } from '../api/tokenManager';
import type { AppThunk } from '../store/types';
import { removeCache } from '../sync/cache/cacheStorage';
import { sessionEnded, sessionStarted } from './sessionSlice';
import { removeSessionUser, writeSessionUser } from './sessionStorage';

export function requestSignInCode(email: string): AppThunk {
  return (_dispatch, _getState, { apiClient }) =>
    postCodeRequest(apiClient, email);
}

export function startSession(session: SessionResponse): AppThunk {
  return async (
    dispatch,
    _getState,
    { services, apiClient, syncScheduler },
  ) => {
    // An interrupted sign-out can leave the previous user's cache behind.
    await removeCache(services.storage);
    await apiClient.tokenManager.saveTokens(session);
    await writeSessionUser(services.storage, session.user);
    dispatch(sessionStarted(session.user));
    services.crashReporter.setUserId(session.user.id);
    syncScheduler.start();
  };
}

export function signInWithCode(request: VerifyRequest): AppThunk {
  return async (dispatch, _getState, { apiClient }) =>
    dispatch(startSession(await postVerification(apiClient, request)));
}

/** Clears the tokens and the cache. The queue and its photos stay for the next user of the device. */
export function endSession(reason: SessionEndReason | null): AppThunk {
  return async (dispatch, getState, { services, apiClient, syncScheduler }) => {
    const { storage, files, crashReporter } = services;
    // Otherwise a sync that is waiting for a refresh would delay this until the timeout.
    apiClient.tokenManager.abortRefresh();
    await syncScheduler.stop();
    if (getState().session.user === null) {
      return;
    }
    dispatch(sessionEnded(reason));
    crashReporter.setUserId(null);
    await Promise.all([
      apiClient.tokenManager.clearTokens(),
      removeSessionUser(storage),
      removeCache(storage),
      files.deleteAllFiles(),
    ]).catch(error => crashReporter.recordError(error));
    dispatch(baseApi.util.resetApiState());
  };
}

export function signOutUser(): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    const refreshToken = await apiClient.tokenManager
      .getRefreshToken()
      .catch(() => null);
    await dispatch(endSession(null));
    if (refreshToken !== null) {
      // Revocation is best effort: offline, the deleted token is left to expire.
      await postSignOut(apiClient, refreshToken).catch(() => undefined);
    }
  };
}
