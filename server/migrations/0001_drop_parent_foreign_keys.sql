ALTER TABLE "chat_messages" DROP CONSTRAINT "chat_messages_thread_fk";
--> statement-breakpoint
ALTER TABLE "chat_threads" DROP CONSTRAINT "chat_threads_project_fk";
--> statement-breakpoint
ALTER TABLE "checklist_entries" DROP CONSTRAINT "checklist_entries_item_fk";
--> statement-breakpoint
ALTER TABLE "items" DROP CONSTRAINT "items_project_fk";
--> statement-breakpoint
ALTER TABLE "projects" DROP CONSTRAINT "projects_home_fk";
--> statement-breakpoint
DROP INDEX "chat_messages_owner_id_thread_id_index";--> statement-breakpoint
DROP INDEX "chat_threads_owner_id_project_id_index";--> statement-breakpoint
DROP INDEX "checklist_entries_owner_id_item_id_index";--> statement-breakpoint
DROP INDEX "items_owner_id_project_id_index";--> statement-breakpoint
DROP INDEX "projects_owner_id_home_id_index";