CREATE TABLE "alert_rules" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"category" text NOT NULL,
	"threshold" integer NOT NULL,
	"window_minutes" integer NOT NULL,
	"recipient_ids" text[] NOT NULL,
	"counts_from" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"rule_id" uuid NOT NULL,
	"category" text NOT NULL,
	"threshold" integer NOT NULL,
	"window_minutes" integer NOT NULL,
	"count" integer NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"silenced_until" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"token" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "audit_backlog" (
	"seq" bigint PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "audit_events" (
	"seq" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_events_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"written_by" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	"tenant_id" uuid NOT NULL,
	"user_id" text NOT NULL,
	"group_ids" uuid[] DEFAULT '{}' NOT NULL,
	"type" text NOT NULL,
	"model_id" text,
	"finding_counts" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"action" text,
	"channel" text DEFAULT 'app' NOT NULL,
	"detail" text,
	"counts_for_alerts" boolean DEFAULT false NOT NULL,
	"used_company_data" boolean DEFAULT false NOT NULL,
	"used_assistant" boolean DEFAULT false NOT NULL,
	"at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "attachments" (
	"message_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"file_id" uuid NOT NULL,
	"stored_name" "bytea" NOT NULL,
	"stored_text" "bytea" NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "attachments_message_id_position_pk" PRIMARY KEY("message_id","position")
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" text NOT NULL,
	"masked_title" "bytea",
	"restored_title" "bytea",
	"title_expires_at" timestamp (3) with time zone,
	"is_titled" boolean DEFAULT false NOT NULL,
	"model_id" text,
	"assistant_id" uuid,
	"use_company_data" boolean DEFAULT false NOT NULL,
	"counters" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "findings" (
	"message_id" uuid NOT NULL,
	"part" integer NOT NULL,
	"start" integer NOT NULL,
	"end" integer NOT NULL,
	"type" text NOT NULL,
	"categories" text[] NOT NULL,
	"action" text NOT NULL,
	"placeholder" text,
	"user_override" boolean NOT NULL,
	CONSTRAINT "findings_message_id_part_start_pk" PRIMARY KEY("message_id","part","start")
);
--> statement-breakpoint
CREATE TABLE "lessons" (
	"id" uuid PRIMARY KEY NOT NULL,
	"message_id" uuid NOT NULL,
	"conversation_id" uuid NOT NULL,
	"content" "bytea" NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"conversation_id" uuid NOT NULL,
	"position" bigint NOT NULL,
	"role" text NOT NULL,
	"stored_text" "bytea" NOT NULL,
	"status" text NOT NULL,
	"scanned" boolean DEFAULT true NOT NULL,
	"search_words" "bytea",
	"model_used" text,
	"source_ids" uuid[] DEFAULT '{}' NOT NULL,
	"notices" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"error" jsonb,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "submissions" (
	"message_id" uuid PRIMARY KEY NOT NULL,
	"conversation_id" uuid NOT NULL,
	"request_id" text
);
--> statement-breakpoint
CREATE TABLE "turns" (
	"conversation_id" uuid PRIMARY KEY NOT NULL,
	"reply_id" uuid NOT NULL,
	"user_id" text NOT NULL,
	"stop_requested" boolean DEFAULT false NOT NULL,
	"lease_ends_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "turns_reply_id_unique" UNIQUE("reply_id")
);
--> statement-breakpoint
CREATE TABLE "vault_entries" (
	"message_id" uuid NOT NULL,
	"placeholder" text NOT NULL,
	"conversation_id" uuid NOT NULL,
	"original_value_encrypted" "bytea" NOT NULL,
	"search_words" "bytea" NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "vault_entries_message_id_placeholder_pk" PRIMARY KEY("message_id","placeholder")
);
--> statement-breakpoint
CREATE TABLE "api_keys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" text NOT NULL,
	"name" "bytea" NOT NULL,
	"hash" "bytea" NOT NULL,
	"hint" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "api_keys_hash_unique" UNIQUE("hash")
);
--> statement-breakpoint
CREATE TABLE "groups" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"tenant_id" uuid NOT NULL,
	"name" text NOT NULL,
	CONSTRAINT "groups_name_unique" UNIQUE("name")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" text PRIMARY KEY NOT NULL,
	"tenant_id" uuid NOT NULL,
	"email" text NOT NULL,
	"role" text NOT NULL,
	"group_ids" uuid[] DEFAULT '{}' NOT NULL,
	"theme" text DEFAULT 'system' NOT NULL,
	"recent_model_ids" text[] DEFAULT '{}' NOT NULL,
	"disabled" boolean DEFAULT false NOT NULL,
	"last_sign_in_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "insight_settings" (
	"tenant_id" uuid PRIMARY KEY NOT NULL,
	"minutes_per_prompt" double precision DEFAULT 3 NOT NULL,
	"hourly_rate" double precision DEFAULT 50 NOT NULL,
	"monthly_cost" double precision DEFAULT 0 NOT NULL,
	"currency" text DEFAULT 'USD' NOT NULL,
	"time_zone" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "usage_by_person" (
	"user_id" text NOT NULL,
	"day" date NOT NULL,
	"cohort" text NOT NULL,
	"group_ids" uuid[] DEFAULT '{}' NOT NULL,
	"prompts" integer NOT NULL,
	"with_company_data" integer NOT NULL,
	"with_assistant" integer NOT NULL,
	"warnings" integer NOT NULL,
	"overrides" integer NOT NULL,
	CONSTRAINT "usage_by_person_user_id_day_pk" PRIMARY KEY("user_id","day")
);
--> statement-breakpoint
CREATE TABLE "usage_daily" (
	"day" date NOT NULL,
	"cohort" text NOT NULL,
	"group_ids" uuid[] DEFAULT '{}' NOT NULL,
	"active_users" integer NOT NULL,
	"prompts" integer NOT NULL,
	"with_company_data" integer NOT NULL,
	"with_assistant" integer NOT NULL,
	"warnings" integer NOT NULL,
	"overrides" integer NOT NULL,
	CONSTRAINT "usage_daily_day_cohort_pk" PRIMARY KEY("day","cohort")
);
--> statement-breakpoint
CREATE TABLE "usage_latest" (
	"user_id" text NOT NULL,
	"cohort" text NOT NULL,
	"group_ids" uuid[] DEFAULT '{}' NOT NULL,
	"day" date NOT NULL,
	CONSTRAINT "usage_latest_user_id_cohort_pk" PRIMARY KEY("user_id","cohort")
);
--> statement-breakpoint
CREATE TABLE "assistants" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" text NOT NULL,
	"name" "bytea" NOT NULL,
	"instructions" "bytea" NOT NULL,
	"model_id" text,
	"file_ids" uuid[] DEFAULT '{}' NOT NULL,
	"connection_ids" uuid[] DEFAULT '{}' NOT NULL,
	"visibility" text NOT NULL,
	"shared_group_ids" uuid[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "connections" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"tenant_id" uuid NOT NULL,
	"type" text NOT NULL,
	"name" text NOT NULL,
	"settings" "bytea" NOT NULL,
	"allowed_group_ids" uuid[] DEFAULT '{}' NOT NULL,
	"status" text DEFAULT 'connecting' NOT NULL,
	"error" text,
	"doc_count" integer DEFAULT 0 NOT NULL,
	"last_sync_at" timestamp (3) with time zone,
	"sync_due_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"sync_cursor" "bytea",
	"listed_at" timestamp (3) with time zone,
	"lease_id" uuid,
	"lease_ends_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY NOT NULL,
	"connection_id" uuid,
	"file_id" uuid,
	"version" text,
	"title" "bytea" NOT NULL,
	"text" "bytea",
	"acl_group_ids" uuid[] DEFAULT '{}' NOT NULL,
	"modified_at" timestamp (3) with time zone NOT NULL,
	"passage_count" integer DEFAULT 0 NOT NULL,
	"problem" text,
	CONSTRAINT "documents_file_id_unique" UNIQUE("file_id")
);
--> statement-breakpoint
CREATE TABLE "files" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" text NOT NULL,
	"name" "bytea" NOT NULL,
	"text" "bytea",
	"size_bytes" integer NOT NULL,
	"status" text NOT NULL,
	"error" text,
	"warning" text,
	"lease_ends_at" timestamp (3) with time zone,
	"failed_attempts" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"document_id" uuid NOT NULL,
	"embedding" halfvec(384) NOT NULL,
	"content" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "models" (
	"id" text PRIMARY KEY NOT NULL,
	"tenant_id" uuid NOT NULL,
	"provider" text NOT NULL,
	"display_name" text NOT NULL,
	"is_custom" boolean NOT NULL,
	"protocol" text NOT NULL,
	"base_url" text NOT NULL,
	"upstream_model" text NOT NULL,
	"api_key" "bytea",
	"enabled" boolean DEFAULT true NOT NULL,
	"allowed_group_ids" uuid[] DEFAULT '{}' NOT NULL,
	"strengths" text[] NOT NULL,
	"context_tokens" integer NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "policies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"tenant_id" uuid NOT NULL,
	"category" text NOT NULL,
	"action" text NOT NULL,
	"custom_terms" "bytea",
	"updated_by" text,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "policies_category_unique" UNIQUE("category")
);
--> statement-breakpoint
CREATE TABLE "tenants" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"only" boolean DEFAULT true NOT NULL,
	"name" text NOT NULL,
	"domain" text NOT NULL,
	"idp_connection" text NOT NULL,
	"is_demo" boolean NOT NULL,
	"key_check" "bytea" NOT NULL,
	"policy_version" integer DEFAULT 1 NOT NULL,
	"never_flag" "bytea",
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "tenants_only_unique" UNIQUE("only")
);
--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "findings" ADD CONSTRAINT "findings_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lessons" ADD CONSTRAINT "lessons_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vault_entries" ADD CONSTRAINT "vault_entries_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "api_keys" ADD CONSTRAINT "api_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "groups" ADD CONSTRAINT "groups_tenant_id_tenants_id_fk" FOREIGN KEY ("tenant_id") REFERENCES "public"."tenants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_tenant_id_tenants_id_fk" FOREIGN KEY ("tenant_id") REFERENCES "public"."tenants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "insight_settings" ADD CONSTRAINT "insight_settings_tenant_id_tenants_id_fk" FOREIGN KEY ("tenant_id") REFERENCES "public"."tenants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assistants" ADD CONSTRAINT "assistants_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connections" ADD CONSTRAINT "connections_tenant_id_tenants_id_fk" FOREIGN KEY ("tenant_id") REFERENCES "public"."tenants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_connection_id_connections_id_fk" FOREIGN KEY ("connection_id") REFERENCES "public"."connections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passages" ADD CONSTRAINT "passages_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "models" ADD CONSTRAINT "models_tenant_id_tenants_id_fk" FOREIGN KEY ("tenant_id") REFERENCES "public"."tenants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "policies" ADD CONSTRAINT "policies_tenant_id_tenants_id_fk" FOREIGN KEY ("tenant_id") REFERENCES "public"."tenants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "alerts_at_id_index" ON "alerts" USING btree ("at","id");--> statement-breakpoint
CREATE INDEX "devices_session_id_index" ON "devices" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "audit_events_at_seq_index" ON "audit_events" USING btree ("at","seq");--> statement-breakpoint
CREATE INDEX "audit_events_user_id_at_seq_index" ON "audit_events" USING btree ("user_id","at","seq");--> statement-breakpoint
CREATE INDEX "audit_events_written_by_index" ON "audit_events" USING btree ("written_by");--> statement-breakpoint
CREATE INDEX "audit_events_pii_index" ON "audit_events" USING btree ("at","seq") WHERE (finding_counts ->> 'PII')::int > 0;--> statement-breakpoint
CREATE INDEX "audit_events_phi_index" ON "audit_events" USING btree ("at","seq") WHERE (finding_counts ->> 'PHI')::int > 0;--> statement-breakpoint
CREATE INDEX "audit_events_pci_index" ON "audit_events" USING btree ("at","seq") WHERE (finding_counts ->> 'PCI')::int > 0;--> statement-breakpoint
CREATE INDEX "audit_events_secret_index" ON "audit_events" USING btree ("at","seq") WHERE (finding_counts ->> 'SECRET')::int > 0;--> statement-breakpoint
CREATE INDEX "audit_events_ip_index" ON "audit_events" USING btree ("at","seq") WHERE (finding_counts ->> 'IP')::int > 0;--> statement-breakpoint
CREATE INDEX "attachments_expires_at_index" ON "attachments" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "conversations_user_id_updated_at_index" ON "conversations" USING btree ("user_id","updated_at");--> statement-breakpoint
CREATE INDEX "conversations_title_expires_at_index" ON "conversations" USING btree ("title_expires_at");--> statement-breakpoint
CREATE INDEX "lessons_message_id_index" ON "lessons" USING btree ("message_id");--> statement-breakpoint
CREATE INDEX "lessons_conversation_id_index" ON "lessons" USING btree ("conversation_id");--> statement-breakpoint
CREATE INDEX "lessons_expires_at_index" ON "lessons" USING btree ("expires_at");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_conversation_id_position_index" ON "messages" USING btree ("conversation_id","position");--> statement-breakpoint
CREATE INDEX "messages_unsettled" ON "messages" USING btree ("created_at") WHERE status in ('pending', 'streaming');--> statement-breakpoint
CREATE UNIQUE INDEX "submissions_conversation_id_request_id_index" ON "submissions" USING btree ("conversation_id","request_id");--> statement-breakpoint
CREATE INDEX "vault_entries_conversation_id_index" ON "vault_entries" USING btree ("conversation_id");--> statement-breakpoint
CREATE INDEX "vault_entries_expires_at_index" ON "vault_entries" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "api_keys_user_id_index" ON "api_keys" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "assistants_owner_id_index" ON "assistants" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "assistants_file_ids_index" ON "assistants" USING gin ("file_ids");--> statement-breakpoint
CREATE INDEX "assistants_shared_group_ids_index" ON "assistants" USING gin ("shared_group_ids");--> statement-breakpoint
CREATE INDEX "documents_connection_id_index" ON "documents" USING btree ("connection_id");--> statement-breakpoint
CREATE INDEX "documents_acl_group_ids_index" ON "documents" USING gin ("acl_group_ids") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "documents_with_problems" ON "documents" USING btree ("connection_id") WHERE problem is not null;--> statement-breakpoint
CREATE INDEX "files_expires_at_index" ON "files" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "files_indexing" ON "files" USING btree ("id") WHERE status = 'indexing';--> statement-breakpoint
CREATE INDEX "passages_document_id_index" ON "passages" USING btree ("document_id");--> statement-breakpoint
CREATE INDEX "passages_nearest" ON "passages" USING hnsw ("embedding" halfvec_ip_ops);