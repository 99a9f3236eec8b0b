import { type ReactNode, useEffect, useReducer } from 'react';
import { useStore } from 'zustand';

import { browserAlarmSystem } from '@/dev/web/services/alarmSystem';
import { browserClock, useClockStore } from '@/dev/web/services/clock';
import { useTextScaleStore } from '@/dev/web/textScale';
import { HOUR_MS } from '@/lib/core/domain/time/durations';
import { listRedrawInstants } from '@/lib/core/domain/widgets/resolveWidgetContent';
import { renderWidget, WIDGET_NAMES } from '@/widgets/renderWidget';

import { PanelSection } from './controls';
import { WidgetElement } from './WidgetElement';

const WIDGETS = [
  { label: 'Small widget', widgetName: WIDGET_NAMES.small, width: 158, height: 158 },
  { label: 'Medium widget', widgetName: WIDGET_NAMES.medium, width: 326, height: 158 },
];

export function WidgetSection(): ReactNode {
  const { widgetSnapshot, queuedActions } = useStore(browserAlarmSystem.store);
  const { timeZone } = useClockStore();
  const { textScale } = useTextScaleStore();
  const [, requestRedraw] = useReducer((redrawCount: number) => redrawCount + 1, 0);
  const now = browserClock.getTime();
  const source = widgetSnapshot && { snapshot: widgetSnapshot, actions: queuedActions };
  const [redrawAt = Infinity] = source ? listRedrawInstants(source, now) : [];

  useEffect(() => {
    const timer = setTimeout(requestRedraw, Math.min(redrawAt - now, HOUR_MS));
    return () => clearTimeout(timer);
  });

  return (
    <PanelSection title="Widgets">
      <div className="home-screen">
        {WIDGETS.flatMap(({ label, ...widgetInfo }) =>
          Object.entries(renderWidget(widgetInfo, { source, now, timeZone, textScale })).map(
            ([colorScheme, element]) => (
              <section
                key={label + colorScheme}
                className="widget-flex"
                aria-label={`${label}, ${colorScheme}`}
                style={{ width: widgetInfo.width, height: widgetInfo.height }}
              >
                <WidgetElement element={element} />
              </section>
            ),
          ),
        )}
      </div>
    </PanelSection>
  );
}
