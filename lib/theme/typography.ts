export const DISPLAY_FONT_FAMILY = 'BarlowCondensed_600SemiBold';

export interface TypeStyle {
  fontSize: number;
  lineHeight: number;
  fontFamily?: string;
  fontWeight?: '400' | '500' | '600' | '700';
}

/** Barlow Condensed needs a line of 1.2 em: below that, phones clip accents and descenders. */
export const TYPOGRAPHY = {
  timer: { fontFamily: DISPLAY_FONT_FAMILY, fontSize: 76, lineHeight: 84 },
  pageTitle: { fontFamily: DISPLAY_FONT_FAMILY, fontSize: 40, lineHeight: 48 },
  headline: { fontFamily: DISPLAY_FONT_FAMILY, fontSize: 32, lineHeight: 39 },
  sheetTitle: { fontFamily: DISPLAY_FONT_FAMILY, fontSize: 28, lineHeight: 34 },
  cardTitle: { fontFamily: DISPLAY_FONT_FAMILY, fontSize: 24, lineHeight: 29 },
  statistic: { fontFamily: DISPLAY_FONT_FAMILY, fontSize: 26, lineHeight: 30 },
  section: { fontSize: 17, lineHeight: 23, fontWeight: '700' },
  rowTitle: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  supporting: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  supportingStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  label: { fontSize: 12, lineHeight: 17, fontWeight: '500' },
  labelStrong: { fontSize: 12, lineHeight: 17, fontWeight: '700' },
} as const satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
