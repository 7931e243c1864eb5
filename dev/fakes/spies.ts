import type { CrashReporter } from '../../src/services/CrashReporter';
import type { LocalFile } from '../../src/services/Files';
import type { Haptics } from '../../src/services/Haptics';
import type { Sharing } from '../../src/services/Sharing';

export function createHapticsSpy(): Haptics & { playedEffects: string[] } {
  const playedEffects: string[] = [];
  return {
    playTick: () => playedEffects.push('tick'),
    playSuccess: () => playedEffects.push('success'),
    playWarning: () => playedEffects.push('warning'),
    playedEffects,
  };
}

export function createSharingSpy(): Sharing & { sharedFiles: LocalFile[] } {
  const sharedFiles: LocalFile[] = [];
  return {
    async shareFile(file) {
      sharedFiles.push(file);
    },
    sharedFiles,
  };
}

interface CrashReporterSpy extends CrashReporter {
  userIds: (string | null)[];
  recordedErrors: unknown[];
}

export function createCrashReporterSpy(): CrashReporterSpy {
  const userIds: (string | null)[] = [];
  const recordedErrors: unknown[] = [];
  return {
    setUserId: userId => userIds.push(userId),
    recordError: error => recordedErrors.push(error),
    userIds,
    recordedErrors,
  };
}
