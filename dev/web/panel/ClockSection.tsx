import { type ReactNode, useState, useSyncExternalStore } from 'react';

import {
  browserClock,
  setPreviewTime,
  setPreviewTimeZone,
  setPreviewWallTime,
  useClockStore,
} from '@/dev/web/services/clock';
import type { Unsubscribe } from '@/lib/core/domain/eventEmitter';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/lib/core/domain/time/durations';
import { toWallTime } from '@/lib/core/domain/time/wallTime';

import { PanelSection, PanelSelect } from './controls';

const TIME_ZONES = [
  'America/Los_Angeles',
  'America/New_York',
  'America/Santiago',
  'Europe/London',
  'Europe/Berlin',
  'Asia/Kolkata',
  'Asia/Tokyo',
  'Australia/Lord_Howe',
];

const CLOCK_STEPS = {
  '+10 minutes': 10 * MINUTE_MS,
  '+1 hour': HOUR_MS,
  '+1 day': DAY_MS,
  '+1 week': 7 * DAY_MS,
};

function subscribeToTime(onChange: () => void): Unsubscribe {
  const timer = setInterval(onChange, SECOND_MS);
  return () => clearInterval(timer);
}

function getWallTimeText(): string {
  const { localDate, localTime } = toWallTime(browserClock.getTime(), browserClock.getTimeZone());
  return `${localDate}T${localTime}`;
}

export function ClockSection(): ReactNode {
  const { timeZone } = useClockStore();
  const wallTimeText = useSyncExternalStore(subscribeToTime, getWallTimeText);
  // Kept apart from the clock's time, so that a new minute does not overwrite an edit.
  const [editedText, setEditedText] = useState<string | null>(null);
  const inputText = editedText ?? wallTimeText;

  function submitWallTime(): void {
    setPreviewWallTime(inputText);
    setEditedText(null);
  }

  return (
    <PanelSection title="Clock">
      <form action={submitWallTime}>
        <input
          type="datetime-local"
          aria-label="Date and time"
          value={inputText}
          onChange={({ target }) => setEditedText(target.value)}
          required
        />{' '}
        <button>Set clock</button>
      </form>
      <PanelSelect label="Time zone" options={TIME_ZONES} value={timeZone} onChange={setPreviewTimeZone} />
      {Object.entries(CLOCK_STEPS).map(([label, stepMs]) => (
        <button key={label} onClick={() => setPreviewTime(browserClock.getTime() + stepMs)}>
          {label}
        </button>
      ))}
    </PanelSection>
  );
}
