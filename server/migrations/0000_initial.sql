CREATE TYPE "public"."appearance" AS ENUM('system', 'light', 'dark');--> statement-breakpoint
CREATE TYPE "public"."language" AS ENUM('tr', 'en');--> statement-breakpoint
CREATE TYPE "public"."language_level" AS ENUM('basic', 'intermediate', 'advanced', 'fluent', 'native');--> statement-breakpoint
CREATE TYPE "public"."link_kind" AS ENUM('website', 'github', 'linkedin', 'appstore');--> statement-breakpoint
CREATE TYPE "public"."period" AS ENUM('monthly', 'yearly', 'none');--> statement-breakpoint
CREATE TYPE "public"."provider" AS ENUM('platform', 'google');--> statement-breakpoint
CREATE TYPE "public"."template_id" AS ENUM('classic', 'modern', 'elegant', 'minimal', 'executive', 'creative', 'nordic', 'accent', 'luxe', 'prestige', 'editorial', 'horizon', 'developer');--> statement-breakpoint
CREATE TYPE "public"."tier" AS ENUM('free', 'pro');--> statement-breakpoint
CREATE TABLE "cvs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"title" text NOT NULL,
	"language" "language" NOT NULL,
	"template_id" "template_id" NOT NULL,
	"full_name" text NOT NULL,
	"headline" text,
	"email" text,
	"phone" text,
	"location" text,
	"photo_key" uuid,
	"summary" text,
	"version" integer NOT NULL,
	"last_mutation_id" uuid NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "education_items" (
	"cv_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"order" integer NOT NULL,
	"school" text NOT NULL,
	"degree" text,
	"field" text,
	"start_month" text,
	"is_start_year_only" boolean NOT NULL,
	"end_month" text,
	"is_end_year_only" boolean NOT NULL,
	CONSTRAINT "education_items_cv_id_id_pk" PRIMARY KEY("cv_id","id")
);
--> statement-breakpoint
CREATE TABLE "experience_items" (
	"cv_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"order" integer NOT NULL,
	"role" text NOT NULL,
	"organization" text NOT NULL,
	"city" text,
	"start_month" text NOT NULL,
	"is_start_year_only" boolean NOT NULL,
	"end_month" text,
	"is_end_year_only" boolean NOT NULL,
	"is_current" boolean NOT NULL,
	"bullets" text[] NOT NULL,
	CONSTRAINT "experience_items_cv_id_id_pk" PRIMARY KEY("cv_id","id")
);
--> statement-breakpoint
CREATE TABLE "language_items" (
	"cv_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"order" integer NOT NULL,
	"language" text NOT NULL,
	"level" "language_level" NOT NULL,
	CONSTRAINT "language_items_cv_id_id_pk" PRIMARY KEY("cv_id","id")
);
--> statement-breakpoint
CREATE TABLE "link_items" (
	"cv_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"order" integer NOT NULL,
	"kind" "link_kind" NOT NULL,
	"url" text NOT NULL,
	CONSTRAINT "link_items_cv_id_id_pk" PRIMARY KEY("cv_id","id")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"cv_id" uuid PRIMARY KEY NOT NULL,
	"photo_key" uuid NOT NULL,
	"bytes" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "project_items" (
	"cv_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"order" integer NOT NULL,
	"name" text NOT NULL,
	"description" text,
	"url" text,
	CONSTRAINT "project_items_cv_id_id_pk" PRIMARY KEY("cv_id","id")
);
--> statement-breakpoint
CREATE TABLE "reference_items" (
	"cv_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"order" integer NOT NULL,
	"name" text NOT NULL,
	"position" text,
	"contact" text,
	CONSTRAINT "reference_items_cv_id_id_pk" PRIMARY KEY("cv_id","id")
);
--> statement-breakpoint
CREATE TABLE "skill_items" (
	"cv_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"order" integer NOT NULL,
	"name" text NOT NULL,
	CONSTRAINT "skill_items_cv_id_id_pk" PRIMARY KEY("cv_id","id")
);
--> statement-breakpoint
CREATE TABLE "account_deletions" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"deleted_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "model_call_counters" (
	"date" date PRIMARY KEY NOT NULL,
	"call_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pending_revocations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"encrypted_provider_token" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"next_attempt_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sign_in_attempts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"provider" "provider" NOT NULL,
	"redirect_uri" text NOT NULL,
	"client_state" text NOT NULL,
	"nonce" text NOT NULL,
	"code_challenge" text NOT NULL,
	"state_hash" text,
	"code_hash" text,
	"id_token_hash" text,
	"code_expires_at" timestamp with time zone,
	"encrypted_provider_code" text,
	"encrypted_provider_token" text,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "entitlements" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"tier" "tier" NOT NULL,
	"period" "period" NOT NULL,
	"purchase_id" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "entitlements_purchase_id_unique" UNIQUE("purchase_id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"generation" integer DEFAULT 0 NOT NULL,
	"is_acknowledged" boolean DEFAULT false NOT NULL,
	"rotated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "usage_counters" (
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"assistant_used" integer DEFAULT 0 NOT NULL,
	"import_used" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "usage_counters_user_id_date_pk" PRIMARY KEY("user_id","date")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"provider" "provider" NOT NULL,
	"auth_subject" text NOT NULL,
	"encrypted_provider_token" text,
	"ui_language" "language" DEFAULT 'en' NOT NULL,
	"appearance" "appearance" DEFAULT 'system' NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"last_sign_in_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_identity_unique" UNIQUE("provider","auth_subject")
);
--> statement-breakpoint
ALTER TABLE "cvs" ADD CONSTRAINT "cvs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "education_items" ADD CONSTRAINT "education_items_cv_id_cvs_id_fk" FOREIGN KEY ("cv_id") REFERENCES "public"."cvs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "experience_items" ADD CONSTRAINT "experience_items_cv_id_cvs_id_fk" FOREIGN KEY ("cv_id") REFERENCES "public"."cvs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "language_items" ADD CONSTRAINT "language_items_cv_id_cvs_id_fk" FOREIGN KEY ("cv_id") REFERENCES "public"."cvs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "link_items" ADD CONSTRAINT "link_items_cv_id_cvs_id_fk" FOREIGN KEY ("cv_id") REFERENCES "public"."cvs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_cv_id_cvs_id_fk" FOREIGN KEY ("cv_id") REFERENCES "public"."cvs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "project_items" ADD CONSTRAINT "project_items_cv_id_cvs_id_fk" FOREIGN KEY ("cv_id") REFERENCES "public"."cvs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reference_items" ADD CONSTRAINT "reference_items_cv_id_cvs_id_fk" FOREIGN KEY ("cv_id") REFERENCES "public"."cvs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "skill_items" ADD CONSTRAINT "skill_items_cv_id_cvs_id_fk" FOREIGN KEY ("cv_id") REFERENCES "public"."cvs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "usage_counters" ADD CONSTRAINT "usage_counters_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "cvs_user_id_index" ON "cvs" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_attempts_state_hash_index" ON "sign_in_attempts" USING btree ("state_hash");--> statement-breakpoint
CREATE INDEX "sign_in_attempts_code_hash_index" ON "sign_in_attempts" USING btree ("code_hash");--> statement-breakpoint
CREATE INDEX "sign_in_attempts_id_token_hash_index" ON "sign_in_attempts" USING btree ("id_token_hash");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_rotated_at_index" ON "sessions" USING btree ("rotated_at");