/* One em is 17 sp: it follows the phone's text size. */
.system-layer {
  font:
    calc(17px * var(--textScale)) / 1.3 GolosText_400Regular,
    sans-serif;
  overflow-wrap: anywhere;
}

:where(#system-ui) :is(p, ul) {
  margin: 0;
  padding: 0;
}

:where(#system-ui) strong {
  display: block;
  color: var(--textPrimary);
  font-family: GolosText_600SemiBold, sans-serif;
  font-weight: normal;
}

:where(#system-ui) button {
  min-height: 48px;
  padding: 0 8px;
  border: 0;
  border-radius: 12px;
  background: none;
  color: var(--action);
  font: inherit;
  font-family: GolosText_600SemiBold, sans-serif;
  cursor: pointer;
}

:where(#system-ui) button:active {
  opacity: 0.7;
}

.system-actions {
  display: flex;
  overflow-wrap: normal;
}

.system-actions button {
  flex: auto;
}

.system-cards {
  position: absolute;
  top: 0;
  width: 100%;
  max-height: 60%;
  overflow-y: auto;
}

.system-card {
  position: relative;
  margin: 8px 8px 12px;
  border: 1px solid var(--divider);
  border-radius: 20px;
  background: light-dark(#fff, var(--surface));
  box-shadow: 0 3px 8px #0003;
}

.system-card .system-actions {
  flex-wrap: wrap;
  border-top: 1px solid var(--divider);
}

.notification-content {
  box-sizing: border-box;
  width: 100%;
  padding: 12px 16px;
  color: var(--textSecondary);
  font: inherit;
  text-align: left;
  white-space: pre-line;
}

.notification-dismiss {
  position: absolute;
  top: 0;
  right: 0;
  width: 48px;
  color: var(--textSecondary);
  font:
    26px GolosText_400Regular,
    sans-serif;
}

/* As on Android, a button's label follows the text size only while it fits one line. */
.alarm {
  --spacing: 16px;
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  gap: var(--spacing);
  padding: 0 18px 24px;
  background: var(--background);
  color: var(--textSecondary);
  color-scheme: dark;
  text-align: center;
  container-type: inline-size;
}

.alarm-content {
  flex: 1;
  padding-top: 72px;
  overflow-y: auto;
}

.alarm-time {
  margin-bottom: var(--spacing);
  color: var(--textPrimary);
  font:
    min(76px, 21cqw) / 1.25 GolosText_500Medium,
    sans-serif;
  letter-spacing: -3px;
  white-space: nowrap;
}

.alarm li {
  padding: var(--spacing) 0;
  border-bottom: 1px solid var(--divider);
  list-style: none;
  text-align: left;
}

.alarm strong {
  font-size: 1.18em;
}

.alarm-take {
  min-height: 76px;
  background: var(--action);
  color: var(--onAction);
  font-size: min(1.3em, 14cqw);
}

.alarm-take::before {
  display: inline-block;
  width: 6px;
  height: 16px;
  margin-right: 16px;
  border: solid;
  border-width: 0 2px 2px 0;
  content: '';
  transform: rotate(42deg);
}

.alarm-snooze {
  min-height: 64px;
  background: var(--surface);
  color: var(--textPrimary);
  font:
    min(1.18em, 10cqw) GolosText_500Medium,
    sans-serif;
}

.alarm .system-actions {
  font-size: min(1em, 6.6cqw);
}

@media (height < 700px) {
  .alarm {
    --spacing: 8px;
    padding-bottom: 8px;
  }

  .alarm-content {
    padding-top: 24px;
  }

  .alarm-title {
    font-size: 20px;
  }

  .alarm-time {
    font-size: 45px;
    letter-spacing: -1px;
  }

  .alarm-take {
    min-height: 64px;
  }

  .alarm-snooze {
    min-height: 56px;
  }
}
