// Registers the style rules that are scaled below.
import '@/components/ui/AppText';

import { PixelRatio } from 'react-native';

import { TEXT_VARIANTS } from '@/lib/theme/typography';

import { createProfileStore } from './profile';

export const useTextScaleStore = createProfileStore('textScale', { textScale: 1 });

const overrideSheet = new CSSStyleSheet();
document.adoptedStyleSheets = [...document.adoptedStyleSheets, overrideSheet];

/** Simulates the phone's text size setting, which react-native-web ignores, by overriding its font rules. */
export function applyTextScale(): void {
  const { textScale } = useTextScaleStore.getState();
  const appRules =
    document.querySelector<HTMLStyleElement>('#react-native-stylesheet')?.sheet?.cssRules ?? [];
  const overrides = (Array.from(appRules) as Partial<CSSStyleRule>[]).flatMap(({ selectorText, style }) => {
    // Each variant has its own line height.
    const variant = Object.values(TEXT_VARIANTS).find(
      ({ lineHeight }) => style?.lineHeight === `${lineHeight}px`,
    );
    if (!variant || textScale === 1) return [];
    const scale = Math.min(textScale, variant.maxScale);
    return `#phone ${selectorText} { font-size: ${variant.fontSize * scale}px; line-height: ${variant.lineHeight * scale}px }`;
  });
  const inputOverride = `#root :is(input, textarea) { font-size: ${TEXT_VARIANTS.body.fontSize * textScale}px }`;
  overrideSheet.replaceSync([...overrides, inputOverride].join('\n'));
}

PixelRatio.getFontScale = () => useTextScaleStore.getState().textScale;
useTextScaleStore.subscribe(applyTextScale);
