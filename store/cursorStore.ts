import { create } from 'zustand';

interface CursorState {
  /** The day that the user moved the cursor to; null for the default. */
  requestedDay: number | null;
  highlightedKey: string | null;
}

/** Kept apart from the comparison itself, so that moving the cursor rebuilds no series. */
export const useCursorStore = create<CursorState>(() => ({
  requestedDay: null,
  highlightedKey: null,
}));

export function moveCursor(requestedDay: number): void {
  useCursorStore.setState({ requestedDay });
}

export function highlightSeries(highlightedKey: string | null): void {
  useCursorStore.setState({ highlightedKey });
}

export function resetCursor(): void {
  useCursorStore.setState(useCursorStore.getInitialState());
}
