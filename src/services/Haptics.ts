export interface Haptics {
  playTick(): void;
  playSuccess(): void;
  playWarning(): void;
}
