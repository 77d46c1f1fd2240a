import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { EpochDay } from '../domain/calendar';
import type { CardSelection } from '../domain/card';

export type RootScreenName = 'Home' | 'Search' | 'Dashboard' | 'Settings';

/** Every tab's stack has its own root and all the inner screens. */
export type StackParams = Record<RootScreenName, undefined> & {
  /** `isExhausted` means that a session on this selection had no card left. */
  ChapterDetail: CardSelection & { isExhausted?: boolean };
  ChapterProgress: { chapterId: number };
  Study: undefined;
  TestResults: { attemptId: string };
  /** A null `chapterId` stands for the chapters selected on the dashboard. */
  TestHistory: { chapterId: number | null; period?: { firstDay: EpochDay; lastDay: EpochDay } };
  Ranking: undefined;
  CountedCards: { criterion: 'seen' | 'mastered' | 'flagged' };
  MyCards: undefined;
  /** Without `cardId`, adds a card; `chapterId` then preselects its chapter. */
  CardEditor: { cardId?: string; chapterId?: number | null };
};

export type StackNavigation = NativeStackNavigationProp<StackParams>;
export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;
