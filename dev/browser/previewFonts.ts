import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { NotoColorEmoji_400Regular } from '@expo-google-fonts/noto-color-emoji/400Regular';
import { Asset } from 'expo-asset';

const INTER_BY_WEIGHT = {
  400: Inter_400Regular,
  500: Inter_500Medium,
  600: Inter_600SemiBold,
  700: Inter_700Bold,
};

/** Declares the families that `public/index.html` uses, so that every machine draws the same text. */
export function declarePreviewFonts(): void {
  const style = document.createElement('style');
  style.textContent = Object.entries(INTER_BY_WEIGHT)
    .map(([weight, font]) => {
      const source = `url("${Asset.fromModule(font).uri}")`;
      return `@font-face { font-family: Inter; font-weight: ${weight}; src: ${source} }`;
    })
    .join('\n');
  document.head.append(style);

  // Outside the style sheet, so that view capture does not embed this large font in each picture.
  const emojiSource = `url("${Asset.fromModule(NotoColorEmoji_400Regular).uri}")`;
  document.fonts.add(new FontFace('Preview Emoji', emojiSource, { display: 'swap' }));
}
