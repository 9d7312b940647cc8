// The server's limits, under names that are shorter than the generated ones.
export {
  pullChangesResponseRecordsChatMessageItemTextMax as MAX_CHAT_MESSAGE_LENGTH,
  pullChangesResponseRecordsChecklistEntryItemTextMax as MAX_CHECKLIST_ENTRY_LENGTH,
  pullChangesResponseRecordsHomeItemContingencyPercentMax as MAX_CONTINGENCY_PERCENT,
  pullChangesResponseRecordsHomeItemNameMax as MAX_HOME_NAME_LENGTH,
  pullChangesResponseRecordsItemItemNotesMax as MAX_ITEM_NOTES_LENGTH,
  pullChangesResponseRecordsItemItemSupplierMax as MAX_SUPPLIER_LENGTH,
  pullChangesResponseRecordsItemItemTitleMax as MAX_ITEM_TITLE_LENGTH,
  pullChangesResponseRecordsItemItemUnitMax as MAX_UNIT_LENGTH,
  pullChangesResponseRecordsPaymentItemNoteMax as MAX_PAYMENT_NOTE_LENGTH,
  pullChangesResponseRecordsPriceChangeItemReasonMax as MAX_PRICE_REASON_LENGTH,
  pullChangesResponseRecordsProjectItemNameMax as MAX_PROJECT_NAME_LENGTH,
  pullChangesResponseRecordsQuoteItemNoteMax as MAX_QUOTE_NOTE_LENGTH,
  pullChangesResponseRecordsQuoteItemPhoneMax as MAX_QUOTE_PHONE_LENGTH,
  signUpBodyPasswordMax as MAX_PASSWORD_LENGTH,
  signUpBodyPasswordMin as MIN_PASSWORD_LENGTH,
} from './generated/schemas';
