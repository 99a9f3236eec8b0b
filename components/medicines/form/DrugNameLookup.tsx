import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import { LiveRegion } from '@/components/ui/LiveRegion';
import type { DrugName } from '@/lib/core/services/drugNames';
import {
  type DrugNameSearchResult,
  MIN_SEARCH_LENGTH,
  searchDrugNames,
} from '@/lib/core/usecases/drugNames/searchDrugNames';
import { useCommand } from '@/lib/hooks/useCommand';
import { translateText } from '@/lib/i18n';
import { SPACING } from '@/lib/theme/layout';

interface DrugNameLookupProps {
  typedName: string;
  onSelect: (match: DrugName) => void;
}

export function DrugNameLookup({ typedName, onSelect }: DrugNameLookupProps): ReactNode {
  const runSearch = useCommand(searchDrugNames);
  const [search, setSearch] = useState<{ text: string; result: DrugNameSearchResult } | null>(null);
  // Editing the name discards the result, also one that arrives afterwards.
  if (search && search.text !== typedName) setSearch(null);
  const result = search?.result;
  const failure = result && 'failure' in result ? result.failure : null;
  const statusText = failure
    ? translateText(`drugNames.failure.${failure}`, { minLength: MIN_SEARCH_LENGTH })
    : translateText('drugNames.hint');

  async function lookUpName(): Promise<void> {
    const outcome = await runSearch(typedName);
    if (outcome.isSuccess) setSearch({ text: typedName, result: outcome.value });
  }

  function selectMatch(match: DrugName): void {
    setSearch(null);
    onSelect(match);
  }

  return (
    <View style={styles.row}>
      <Button
        variant="text"
        icon="search-outline"
        showsProgress
        label={translateText('drugNames.lookUp')}
        onPress={lookUpName}
      />
      <LiveRegion message={statusText} isInitiallySilent style={styles.status}>
        <AppText variant="caption" color={failure ? 'warning' : 'textSecondary'}>
          {statusText}
        </AppText>
      </LiveRegion>
      {result && 'matches' in result && (
        <Dialog title={translateText('drugNames.matches')} onDismiss={() => setSearch(null)}>
          <View>
            {result.matches.map((match, matchIndex) => (
              <ListRow key={matchIndex} title={match.name} onPress={() => selectMatch(match)} />
            ))}
          </View>
          <Button
            variant="text"
            label={translateText('drugNames.keepTypedName')}
            onPress={() => setSearch(null)}
          />
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  status: { flexShrink: 1 },
});
