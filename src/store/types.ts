import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { QueryDependencies } from '../api/baseApi';
import type { Services } from '../services/Services';
import type { rootReducer } from './rootReducer';

/** The third argument of every thunk. */
export type StoreDependencies = QueryDependencies & {
  services: Services;
};

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<
  RootState,
  StoreDependencies,
  UnknownAction
>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  StoreDependencies,
  UnknownAction
>;
export type StartListening = TypedStartListening<
  RootState,
  AppDispatch,
  StoreDependencies
>;
