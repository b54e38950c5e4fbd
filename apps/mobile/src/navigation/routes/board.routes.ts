import { AttentionScreen } from '../../screens/dispatcher/AttentionScreen';
import { BoardScreen } from '../../screens/dispatcher/BoardScreen';
import { SuggestionsScreen } from '../../screens/dispatcher/SuggestionsScreen';
import type { ScreenComponents } from '../routes';

export type BoardRoutes = {
  /** Defaults to today and all plants. */
  Board: { date?: string; plantId?: string } | undefined;
  Attention: undefined;
  /** `from` and `to` are timestamps. */
  Suggestions: { from: string; to: string; plantId?: string };
};

export const boardScreens: ScreenComponents<BoardRoutes> = {
  Board: BoardScreen,
  Attention: AttentionScreen,
  Suggestions: SuggestionsScreen,
};
