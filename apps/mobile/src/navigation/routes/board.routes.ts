import { AttentionScreen } from '../../screens/dispatcher/AttentionScreen';
import { BoardScreen } from '../../screens/dispatcher/BoardScreen';
import { SuggestionsScreen } from '../../screens/dispatcher/SuggestionsScreen';
import type { ScreenComponents } from '../routes';

export type BoardRoutes = {
  /** Defaults to today and all plants. `focusTime` is the timestamp that the timeline opens at. */
  Board: { date?: string; plantId?: string; focusTime?: string } | undefined;
  Attention: undefined;
  /** `from` and `to` are timestamps. */
  Suggestions: { from: string; to: string; plantId?: string };
};

export const boardScreens: ScreenComponents<BoardRoutes> = {
  Board: BoardScreen,
  Attention: AttentionScreen,
  Suggestions: SuggestionsScreen,
};
