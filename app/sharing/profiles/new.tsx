import { type ReactNode, useState } from 'react';

import { ShareProfileForm } from '@/components/sharing/ShareProfileForm';
import { createShareProfileEditor } from '@/lib/core/usecases/sharing/readShareProfile';
import { useRuntime } from '@/lib/hooks/useAppContext';

export default function NewShareProfileScreen(): ReactNode {
  const { context } = useRuntime();
  const [editor] = useState(() => createShareProfileEditor(context));
  return <ShareProfileForm isNew editor={editor} />;
}
