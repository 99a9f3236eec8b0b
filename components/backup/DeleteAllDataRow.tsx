import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { useDeleteAllData } from '@/lib/hooks/useDeleteAllData';
import { translateText } from '@/lib/i18n';

export function DeleteAllDataRow(): ReactNode {
  return (
    <ListRow
      title={translateText('storage.deleteAll.action')}
      titleColor="destructive"
      onPress={useDeleteAllData()}
    />
  );
}
