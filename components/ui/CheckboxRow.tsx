import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

export function CheckboxRow(
  props: Pick<ListRowProps, 'title' | 'subtitle' | 'isChecked' | 'onPress'>,
): ReactNode {
  const icon = props.isChecked ? (
    <Icon name="checkbox" color="action" />
  ) : (
    <Icon name="square-outline" color="textSecondary" />
  );
  return <ListRow {...props} role="checkbox" leading={icon} trailing={null} />;
}
