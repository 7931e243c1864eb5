import { useEffect, useSyncExternalStore } from 'react';

const listeners = new Set<() => void>();
let openModalCount = 0;

function setOpenModalCount(count: number): void {
  openModalCount = count;
  listeners.forEach(listener => listener());
}

function subscribeToModals(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Counts the calling component as an open Modal for as long as it is mounted. */
export function useModalTracking(): void {
  useEffect(() => {
    setOpenModalCount(openModalCount + 1);
    return () => setOpenModalCount(openModalCount - 1);
  }, []);
}

export function useIsModalOpen(): boolean {
  return useSyncExternalStore(subscribeToModals, () => openModalCount > 0);
}
