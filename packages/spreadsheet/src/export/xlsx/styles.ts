import { formatAmount, getCurrencyExponent, type MoneyFormat } from '@lintel/budget';
import escape from 'lodash/escape';

import { MAIN_NAMESPACE, XML_DECLARATION } from './workbookParts';

/** The ids below 164 are built in. A spreadsheet shows the two date formats in its own locale. */
const NUMBER_FORMAT_IDS = { general: 0, date: 14, dateTime: 22, text: 49, currency: 164 };

/** Indexes into `cellXfs`, in the order in which `buildStylesXml` writes them. */
export const STYLE_INDEXES = {
  textHeader: 1,
  numberHeader: 2,
  text: 3,
  quantity: 4,
  amount: 5,
  date: 6,
  dateTime: 7,
};

const TEXT_ALIGNMENT = '<alignment horizontal="left" vertical="top" wrapText="1" indent="1"/>';
const NUMBER_ALIGNMENT = '<alignment vertical="top"/>';
/** The indent keeps a header clear of its filter button. */
const NUMBER_HEADER_ALIGNMENT = '<alignment horizontal="right" vertical="top" indent="2"/>';

/** Puts the currency's label on the side where the locale writes it. The spreadsheet supplies the separators. */
function buildCurrencyFormatCode(format: MoneyFormat): string {
  const numberCode = `#,##${(0).toFixed(getCurrencyExponent(format.currency))}`;
  // A sample in non-Latin digits does not match, and gets the ISO code.
  const [, prefix = `${format.currency} `, suffix = ''] =
    /^(\D*)0(?:\D0+)?(\D*)$/.exec(formatAmount(0, format)) ?? [];
  return `${prefix && `"${prefix}"`}${numberCode}${suffix && `"${suffix}"`}`;
}

function buildHeaderStyle(alignment: string): string {
  return `<xf numFmtId="0" fontId="1" fillId="2" borderId="0" xfId="0" applyFont="1" applyFill="1" applyAlignment="1">${alignment}</xf>`;
}

function buildCellStyle(numberFormatId: number, alignment = NUMBER_ALIGNMENT): string {
  return `<xf numFmtId="${numberFormatId}" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyAlignment="1">${alignment}</xf>`;
}

export function buildStylesXml(format: MoneyFormat): string {
  return `${XML_DECLARATION}<styleSheet xmlns="${MAIN_NAMESPACE}">
    <numFmts count="1">
      <numFmt numFmtId="${NUMBER_FORMAT_IDS.currency}" formatCode="${escape(buildCurrencyFormatCode(format))}"/>
    </numFmts>
    <fonts count="2">
      <font><sz val="11"/><name val="Calibri"/><family val="2"/></font>
      <font><b/><sz val="11"/><color rgb="FFFFFFFF"/><name val="Calibri"/><family val="2"/></font>
    </fonts>
    <fills count="3">
      <fill><patternFill patternType="none"/></fill>
      <fill><patternFill patternType="gray125"/></fill>
      <fill><patternFill patternType="solid"><fgColor rgb="FF334155"/></patternFill></fill>
    </fills>
    <borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
    <cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
    <cellXfs count="8">
      <xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
      ${buildHeaderStyle(TEXT_ALIGNMENT)}
      ${buildHeaderStyle(NUMBER_HEADER_ALIGNMENT)}
      ${buildCellStyle(NUMBER_FORMAT_IDS.text, TEXT_ALIGNMENT)}
      ${buildCellStyle(NUMBER_FORMAT_IDS.general)}
      ${buildCellStyle(NUMBER_FORMAT_IDS.currency)}
      ${buildCellStyle(NUMBER_FORMAT_IDS.date)}
      ${buildCellStyle(NUMBER_FORMAT_IDS.dateTime)}
    </cellXfs>
    <cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
  </styleSheet>`;
}
