import { EXPORT_COLUMNS } from '../columns';

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
export const MAIN_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';

const PACKAGE_NAMESPACE = 'http://schemas.openxmlformats.org/package/2006';
const RELATIONSHIP_NAMESPACE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

export const SHEET_PATH = 'xl/worksheets/sheet1.xml';
export const STYLES_PATH = 'xl/styles.xml';
export const SHARED_STRINGS_PATH = 'xl/sharedStrings.xml';

/** Valid for the first 26 columns. */
export function getColumnLetter(columnIndex: number): string {
  return 'ABCDEFGHIJKLMNOPQRSTUVWXYZ'.charAt(columnIndex);
}

export const LAST_COLUMN_LETTER = getColumnLetter(EXPORT_COLUMNS.length - 1);

/** Returns, by path, the parts that declare a workbook with one sheet of `rowCount` rows, header included. */
export function buildWorkbookParts(rowCount: number): Record<string, string> {
  return {
    '[Content_Types].xml': `${XML_DECLARATION}<Types xmlns="${PACKAGE_NAMESPACE}/content-types">
      <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
      <Default Extension="xml" ContentType="application/xml"/>
      <Override PartName="/xl/workbook.xml" ContentType="${CONTENT_TYPE_PREFIX}.sheet.main+xml"/>
      <Override PartName="/${SHEET_PATH}" ContentType="${CONTENT_TYPE_PREFIX}.worksheet+xml"/>
      <Override PartName="/${STYLES_PATH}" ContentType="${CONTENT_TYPE_PREFIX}.styles+xml"/>
      <Override PartName="/${SHARED_STRINGS_PATH}" ContentType="${CONTENT_TYPE_PREFIX}.sharedStrings+xml"/>
    </Types>`,
    '_rels/.rels': `${XML_DECLARATION}<Relationships xmlns="${PACKAGE_NAMESPACE}/relationships">
      <Relationship Id="rId1" Type="${RELATIONSHIP_NAMESPACE}/officeDocument" Target="xl/workbook.xml"/>
    </Relationships>`,
    'xl/workbook.xml': `${XML_DECLARATION}<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}">
      <bookViews><workbookView/></bookViews>
      <sheets><sheet name="Items" sheetId="1" r:id="rId1"/></sheets>
      <definedNames>
        <definedName name="_xlnm._FilterDatabase" localSheetId="0" hidden="1">Items!$A$1:$${LAST_COLUMN_LETTER}$${rowCount}</definedName>
        <definedName name="_xlnm.Print_Titles" localSheetId="0">Items!$C:$C,Items!$1:$1</definedName>
      </definedNames>
    </workbook>`,
    'xl/_rels/workbook.xml.rels': `${XML_DECLARATION}<Relationships xmlns="${PACKAGE_NAMESPACE}/relationships">
      <Relationship Id="rId1" Type="${RELATIONSHIP_NAMESPACE}/worksheet" Target="worksheets/sheet1.xml"/>
      <Relationship Id="rId2" Type="${RELATIONSHIP_NAMESPACE}/styles" Target="styles.xml"/>
      <Relationship Id="rId3" Type="${RELATIONSHIP_NAMESPACE}/sharedStrings" Target="sharedStrings.xml"/>
    </Relationships>`,
  };
}
