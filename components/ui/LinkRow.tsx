import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';

import { Icon, type IconName } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface LinkRowProps extends Pick<ListRowProps, 'title' | 'subtitle'> {
  href: Href;
  icon?: IconName;
}

export function LinkRow({ href, icon, ...rowProps }: LinkRowProps): ReactNode {
  return (
    <ListRow {...rowProps} leading={icon && <Icon name={icon} />} onPress={() => router.navigate(href)} />
  );
}
