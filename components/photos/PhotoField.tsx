import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import type { PhotoSource } from '@/lib/core/services/photoPicker';
import { importPhoto } from '@/lib/core/usecases/photos/importPhoto';
import { type PromptChoice, requestChoice, requestConfirmation } from '@/lib/hooks/prompts';
import { showWriteFailure } from '@/lib/hooks/showWriteFailure';
import { useRuntime } from '@/lib/hooks/useAppContext';
import { useExclusiveHandler } from '@/lib/hooks/useExclusiveHandler';
import { usePhotoUri } from '@/lib/hooks/usePhotoUri';
import { translateText } from '@/lib/i18n';
import { BORDER_RADIUS, INPUT_HEIGHT } from '@/lib/theme/layout';
import { useColors } from '@/lib/theme/useColors';

import { PhotoImage } from './PhotoImage';

interface PhotoFieldProps {
  /** The photo's file name. */
  value: string | null;
  onChange: (value: string | null) => void;
}

export function PhotoField({ value, onChange }: PhotoFieldProps): ReactNode {
  const { context } = useRuntime();
  const uri = usePhotoUri(value);
  const label = translateText(value === null ? 'photos.add' : 'photos.change');

  async function addPhoto(source: PhotoSource): Promise<void> {
    const result = await importPhoto(context, source);
    if (result.status === 'imported') onChange(result.photoFileName);
    if (result.status !== 'cameraDenied') return;
    const shouldUseLibrary = await requestConfirmation({
      ...translateText('photos.cameraDenied', { returnObjects: true }),
      confirmLabel: translateText('photos.library'),
    });
    if (shouldUseLibrary) await addPhoto('library');
  }

  const { runHandler: editPhoto } = useExclusiveHandler(async () => {
    const choices: PromptChoice<PhotoSource | 'remove'>[] = [
      { value: 'camera', label: translateText('photos.camera') },
      { value: 'library', label: translateText('photos.library'), variant: 'secondary' },
    ];
    if (value !== null)
      choices.push({ value: 'remove', label: translateText('photos.remove'), variant: 'destructive' });

    const choice = await requestChoice({
      title: label,
      message: translateText('photos.explanation'),
      choices,
    });
    try {
      if (choice === 'remove') onChange(null);
      else if (choice) await addPhoto(choice);
    } catch (error) {
      await showWriteFailure(error, translateText('photos.importFailed', { returnObjects: true }));
    }
  });

  return (
    <PressableSurface
      aria-label={label}
      onPress={editPhoto}
      style={[styles.button, { backgroundColor: useColors().surface }]}
    >
      {uri ? <PhotoImage uri={uri} width={INPUT_HEIGHT} /> : <Icon name="camera-outline" color="action" />}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: INPUT_HEIGHT,
    height: INPUT_HEIGHT,
    borderRadius: BORDER_RADIUS,
  },
});
