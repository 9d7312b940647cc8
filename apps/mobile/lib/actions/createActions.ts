import type { ReminderReconciler } from '../reminders/reminderReconciler';
import { createAccountActions, type AccountActions } from './accountActions';
import type { ActionContext } from './actionContext';
import { createChatActions, type ChatActions } from './chatActions';
import { createChecklistActions, type ChecklistActions } from './checklistActions';
import { createExportActions, type ExportActions } from './exportActions';
import { createHomeActions, type HomeActions } from './homeActions';
import { createImportActions, type ImportActions } from './importActions';
import { createItemActions, type ItemActions } from './itemActions';
import { createPaymentActions, type PaymentActions } from './paymentActions';
import { createPhotoActions, type PhotoActions } from './photoActions';
import { createPremiumActions, type PremiumActions } from './premiumActions';
import { createPriceActions, type PriceActions } from './priceActions';
import { createQuoteActions, type QuoteActions } from './quoteActions';
import { createRecordActions, type RecordActions } from './recordActions';
import { createReminderActions, type ReminderActions } from './reminderActions';
import { createSupplierPaymentActions, type SupplierPaymentActions } from './supplierPaymentActions';
import { createSyncActions, type SyncActions } from './syncActions';
import { createTemplateActions, type TemplateActions } from './templateActions';

export type Actions = AccountActions &
  ChatActions &
  ChecklistActions &
  ExportActions &
  HomeActions &
  ImportActions &
  ItemActions &
  PaymentActions &
  PhotoActions &
  PremiumActions &
  PriceActions &
  QuoteActions &
  RecordActions &
  ReminderActions &
  SupplierPaymentActions &
  SyncActions &
  TemplateActions;

export function createActions(context: ActionContext, reminders: ReminderReconciler): Actions {
  return {
    ...createAccountActions(context),
    ...createChatActions(context),
    ...createChecklistActions(context),
    ...createExportActions(context),
    ...createHomeActions(context),
    ...createImportActions(context),
    ...createItemActions(context),
    ...createPaymentActions(context),
    ...createPhotoActions(context),
    ...createPremiumActions(context),
    ...createPriceActions(context),
    ...createQuoteActions(context),
    ...createRecordActions(context),
    ...createReminderActions(context, reminders),
    ...createSupplierPaymentActions(context),
    ...createSyncActions(context),
    ...createTemplateActions(context),
  };
}
