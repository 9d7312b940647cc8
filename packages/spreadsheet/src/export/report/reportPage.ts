interface ReportPage {
  widthPt: number;
  heightPt: number;
  marginPt: number;
}

export const MARGIN_PT = 40;
const LETTER_REGIONS = /-(BZ|CA|CL|CO|CR|GT|MX|NI|PA|PH|PR|SV|US|VE)\b/;

/** Returns US Letter in the regions that use it, and A4 elsewhere. */
export function getReportPage(locale: string): ReportPage {
  return LETTER_REGIONS.test(locale)
    ? { widthPt: 612, heightPt: 792, marginPt: MARGIN_PT }
    : { widthPt: 595, heightPt: 842, marginPt: MARGIN_PT };
}
