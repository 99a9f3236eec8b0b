import type { DisplayFormatter } from './displayFormatter';
import type { TranslateText } from './translateText';

/** What a pure function needs to produce user-facing text. `UseCaseContext` satisfies it. */
export interface TextContext {
  formatter: DisplayFormatter;
  translateText: TranslateText;
}
