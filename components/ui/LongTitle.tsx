import type { ReactNode } from 'react';

import { AppText } from './AppText';

/** At the largest text size, a longer title would make the fixed header fill most of a small screen. */
const MAX_HEADER_TITLE_LENGTH = 28;

export function isLongTitle(title = ''): boolean {
  return title.length > MAX_HEADER_TITLE_LENGTH;
}

/** Shows a title that `ScreenHeader` omits for its length, at the top of the scrolling content. */
export function LongTitle({ title }: { title?: string }): ReactNode {
  return isLongTitle(title) ? (
    <AppText role="heading" variant="heading">
      {title}
    </AppText>
  ) : null;
}
