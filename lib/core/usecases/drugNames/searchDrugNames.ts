import { type DrugName, Unavailable } from '@/lib/core/services/drugNames';
import type { UseCaseContext } from '@/lib/core/usecases/context';

export const MIN_SEARCH_LENGTH = 2;

export type DrugNameSearchResult =
  { matches: DrugName[] } | { failure: 'tooShort' | 'unavailable' | 'noMatches' };

export async function searchDrugNames(
  { services }: UseCaseContext,
  typedText: string,
): Promise<DrugNameSearchResult> {
  const text = typedText.trim();
  if (text.length < MIN_SEARCH_LENGTH) return { failure: 'tooShort' };
  if (!(await services.networkStatus.isConnected())) return { failure: 'unavailable' };
  try {
    const matches = await services.drugNames.search(text);
    return matches.length > 0 ? { matches } : { failure: 'noMatches' };
  } catch (error) {
    if (error instanceof Unavailable) return { failure: 'unavailable' };
    throw error;
  }
}
