import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { RadioRow } from '@/components/ui/RadioRow';
import { ALARM_TONES, type AlarmTone } from '@/lib/core/domain/medicines/medicine';
import { useServices } from '@/lib/hooks/useAppContext';
import { translateText } from '@/lib/i18n';

export function getToneName(tone: AlarmTone): string {
  return translateText(`reminders.tones.names.tone${tone}`);
}

/** Without props, the list only previews the tones. */
type TonePickerProps =
  { value: AlarmTone; onChange: (tone: AlarmTone) => void } | { value?: never; onChange?: never };

export function TonePicker({ value, onChange }: TonePickerProps): ReactNode {
  const { tonePlayer } = useServices();
  const [playingTone, setPlayingTone] = useState<AlarmTone | null>(null);

  useEffect(() => {
    if (playingTone !== null) return tonePlayer.playTone(playingTone, () => setPlayingTone(null));
  }, [playingTone, tonePlayer]);

  function renderRow(tone: AlarmTone): ReactNode {
    const name = getToneName(tone);
    const isPlaying = tone === playingTone;
    const icon = isPlaying ? 'stop-circle' : 'play-circle-outline';
    const previewProps = {
      accessibilityLabel: translateText(isPlaying ? 'reminders.tones.stop' : 'reminders.tones.play', {
        name,
      }),
      onPress: () => setPlayingTone(isPlaying ? null : tone),
    };

    if (!onChange) {
      return (
        <ListRow
          key={tone}
          title={name}
          trailingIcon={<Icon name={icon} color="action" />}
          {...previewProps}
        />
      );
    }
    return (
      <RadioRow
        key={tone}
        title={name}
        isChecked={tone === value}
        onPress={() => {
          onChange(tone);
          setPlayingTone(tone);
        }}
        control={<IconButton icon={icon} color="action" {...previewProps} />}
      />
    );
  }

  return (
    <View role={onChange ? 'radiogroup' : 'group'} aria-label={translateText('reminders.tones.label')}>
      {ALARM_TONES.map(renderRow)}
    </View>
  );
}
