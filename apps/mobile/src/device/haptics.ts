export interface Haptics {
  playFeedback(kind: 'success' | 'warning' | 'selection'): void;
}
