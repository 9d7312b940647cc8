// The server's limits, under names that are shorter than the generated ones.
export {
  pullChangesResponseRecordsChatMessageItemTextMax as MAX_CHAT_MESSAGE_LENGTH,
  pullChangesResponseRecordsChecklistEntryItemTextMax as MAX_CHECKLIST_ENTRY_LENGTH,
  pullChangesResponseRecordsHomeItemNameMax as MAX_HOME_NAME_LENGTH,
  pullChangesResponseRecordsItemItemNotesMax as MAX_ITEM_NOTES_LENGTH,
  pullChangesResponseRecordsItemItemTitleMax as MAX_ITEM_TITLE_LENGTH,
  pullChangesResponseRecordsProjectItemNameMax as MAX_PROJECT_NAME_LENGTH,
  signUpBodyPasswordMax as MAX_PASSWORD_LENGTH,
  signUpBodyPasswordMin as MIN_PASSWORD_LENGTH,
} from './generated/schemas';
