import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ShareProfileForm } from '@/components/sharing/ShareProfileForm';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { readShareProfile } from '@/lib/core/usecases/sharing/readShareProfile';
import { useReadModel } from '@/lib/hooks/useReadModel';

export default function EditShareProfileScreen(): ReactNode {
  const { profileId } = useLocalSearchParams<{ profileId: string }>();
  const editor = useReadModel(readShareProfile, profileId);
  return editor ? <ShareProfileForm key={profileId} editor={editor} /> : <NotFoundScreen />;
}
