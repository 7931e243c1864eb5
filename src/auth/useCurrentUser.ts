import { hasPermission, type Permission, type User } from '@trivet/domain';
import { useAppSelector } from '../store/hooks';

/** For components inside the signed-in navigator. */
export function useCurrentUser(): User {
  const user = useAppSelector(state => state.session.user);
  if (!user) {
    throw new Error('useCurrentUser requires a signed-in user');
  }
  return user;
}

export function usePermission(permission: Permission): boolean {
  return hasPermission(useCurrentUser(), permission);
}
