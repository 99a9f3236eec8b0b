import type { ReactNode } from 'react';

import { translateText } from '@/lib/i18n';
import { useIsNarrowLayout } from '@/lib/theme/useIsNarrowLayout';

import { Button, type ButtonProps } from './Button';

/** The action in a tab's header. In a narrow layout only its icon fits beside the title. */
export function AddButton(props: Required<Pick<ButtonProps, 'accessibilityLabel' | 'onPress'>>): ReactNode {
  const label = useIsNarrowLayout() ? '' : translateText('common.add');
  return <Button variant="tonal" icon="add" label={label} {...props} />;
}
