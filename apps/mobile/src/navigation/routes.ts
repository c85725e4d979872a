import type { SearchRequest } from '@aforesaid/contract';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type SearchParams = Pick<SearchRequest, 'q' | 'source' | 'model' | 'from' | 'to'>;

/** Carries the search that led here, so that its address alone restores both screens. */
export interface ConversationParams extends SearchParams {
  id: string;
  /** The ordinal of the message to land on. */
  at?: number;
}

/** React Navigation wants an index signature, which a mapped type has and an interface lacks. */
type ParamList<Routes> = { [Name in keyof Routes]: Routes[Name] };

export type SearchStackParams = ParamList<{
  Search: SearchParams | undefined;
  Conversation: ConversationParams;
}>;

export type ImportStackParams = ParamList<{ Import: undefined; LocalSources: undefined }>;

export type TabParams = ParamList<{
  SearchTab: NavigatorScreenParams<SearchStackParams> | undefined;
  ImportTab: NavigatorScreenParams<ImportStackParams> | undefined;
  Insights: undefined;
  Settings: undefined;
}>;

export type SearchStackScreenProps<Name extends keyof SearchStackParams> = NativeStackScreenProps<
  SearchStackParams,
  Name
>;
export type ImportStackScreenProps<Name extends keyof ImportStackParams> = NativeStackScreenProps<
  ImportStackParams,
  Name
>;
