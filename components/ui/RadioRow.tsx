import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

type RadioRowProps = Pick<ListRowProps, 'title' | 'control'> &
  Required<Pick<ListRowProps, 'isChecked' | 'onPress'>>;

/** Belongs inside a view with `role="radiogroup"`. */
export function RadioRow(props: RadioRowProps): ReactNode {
  const icon = props.isChecked ? (
    <Icon name="radio-button-on" color="action" />
  ) : (
    <Icon name="radio-button-off" color="textSecondary" />
  );
  return <ListRow {...props} role="radio" leading={icon} trailing={null} />;
}
