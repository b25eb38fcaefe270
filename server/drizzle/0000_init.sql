CREATE TABLE "body_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"height_cm" double precision NOT NULL,
	"weight_kg" double precision NOT NULL,
	"body_fat_pct" double precision,
	"muscle_kg" double precision,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"post_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "course_cells" (
	"level" integer NOT NULL,
	"x" integer NOT NULL,
	"y" integer NOT NULL,
	"count" integer NOT NULL,
	"sum_lat" double precision NOT NULL,
	"sum_lng" double precision NOT NULL,
	"tally" jsonb NOT NULL,
	CONSTRAINT "course_cells_level_x_y_pk" PRIMARY KEY("level","x","y")
);
--> statement-breakpoint
CREATE TABLE "course_lines" (
	"course_id" uuid PRIMARY KEY NOT NULL,
	"polyline" json NOT NULL,
	"turns" json NOT NULL,
	"elevations" json,
	"taps" json
);
--> statement-breakpoint
CREATE TABLE "course_ratings" (
	"course_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"stars" integer NOT NULL,
	CONSTRAINT "course_ratings_course_id_user_id_pk" PRIMARY KEY("course_id","user_id"),
	CONSTRAINT "course_ratings_stars" CHECK (stars between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "course_reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"course_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"note" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "course_reports_courseId_userId_unique" UNIQUE("course_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "course_saves" (
	"course_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"secret_key" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "course_saves_course_id_user_id_pk" PRIMARY KEY("course_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "courses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"author_id" uuid NOT NULL,
	"title" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"visibility" text NOT NULL,
	"source" text NOT NULL,
	"surface" text NOT NULL,
	"surface_chosen" boolean DEFAULT false NOT NULL,
	"distance_m" integer NOT NULL,
	"elev_gain_m" integer,
	"start_lat" double precision NOT NULL,
	"start_lng" double precision NOT NULL,
	"finish_lat" double precision NOT NULL,
	"finish_lng" double precision NOT NULL,
	"thumbnail" json NOT NULL,
	"search_text" text NOT NULL,
	"search_grams" text[] NOT NULL,
	"secret_key" text,
	"hidden_at" timestamp (3) with time zone,
	"listed" boolean GENERATED ALWAYS AS (visibility = 'public' and hidden_at is null) STORED NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "created_ids" (
	"id" uuid PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"creator_id" uuid
);
--> statement-breakpoint
CREATE TABLE "crew_members" (
	"crew_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"status" text NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "crew_members_crew_id_user_id_pk" PRIMARY KEY("crew_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "crews" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"search_text" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"time_zone" text NOT NULL,
	"join_mode" text NOT NULL,
	"leader_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "flash_run_joins" (
	"flash_run_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "flash_run_joins_flash_run_id_user_id_pk" PRIMARY KEY("flash_run_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "flash_runs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"crew_id" uuid NOT NULL,
	"host_id" uuid,
	"course_id" uuid,
	"title" text NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"meet_lat" double precision NOT NULL,
	"meet_lng" double precision NOT NULL,
	"pace_s_per_km" integer,
	"cap" integer NOT NULL,
	"cancelled_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "identities" (
	"provider" text NOT NULL,
	"subject" text NOT NULL,
	"user_id" uuid NOT NULL,
	"refresh_token" text,
	CONSTRAINT "identities_provider_subject_pk" PRIMARY KEY("provider","subject")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigserial NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"flash_run_id" uuid,
	"details" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"key" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid,
	"stored" boolean DEFAULT false NOT NULL,
	"post_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"crew_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"photo_keys" uuid[] DEFAULT '{}' NOT NULL,
	"run_id" uuid,
	"course_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "publications" (
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"ref_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "publications_user_id_kind_ref_id_pk" PRIMARY KEY("user_id","kind","ref_id")
);
--> statement-breakpoint
CREATE TABLE "rentals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"booking_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"station_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"size_mm" integer,
	"locker" integer,
	"slot_start" timestamp (3) with time zone NOT NULL,
	"code" char(6) NOT NULL,
	"status" text NOT NULL,
	"price" numeric,
	"currency" text,
	"free" boolean NOT NULL,
	"free_pair_month" text,
	"bag_description" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"picked_up_at" timestamp (3) with time zone,
	"due_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone,
	"cancelled_by" text,
	"cancel_reason" text,
	CONSTRAINT "rentals_active_until_ended" CHECK (("rentals"."status" in ('requested', 'picked_up')) = ("rentals"."ended_at" is null)),
	CONSTRAINT "rentals_size_or_locker" CHECK (("rentals"."kind" = 'shoes') = ("rentals"."size_mm" is not null) and ("rentals"."kind" = 'luggage') = ("rentals"."locker" is not null))
);
--> statement-breakpoint
CREATE TABLE "request_counts" (
	"minute" integer NOT NULL,
	"key" text NOT NULL,
	"count" integer NOT NULL,
	CONSTRAINT "request_counts_minute_key_pk" PRIMARY KEY("minute","key")
);
--> statement-breakpoint
CREATE TABLE "hidden_circles" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "hidden_circles_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "run_details" (
	"run_id" uuid PRIMARY KEY NOT NULL,
	"track" "bytea" NOT NULL,
	"analysis" json NOT NULL,
	"thumbnail" json NOT NULL,
	"shared_lines" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "runs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"course_id" uuid,
	"course_key" text,
	"flash_run_id" uuid,
	"source" text NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone NOT NULL,
	"first_fix_at" timestamp (3) with time zone NOT NULL,
	"last_fix_at" timestamp (3) with time zone NOT NULL,
	"distance_m" integer NOT NULL,
	"duration_s" integer NOT NULL,
	"best_12_min_m" integer,
	"uncounted_reason" text,
	"xp_earned" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "runs_uncounted_earn_nothing" CHECK ("runs"."uncounted_reason" is null or ("runs"."xp_earned" = 0 and "runs"."best_12_min_m" is null))
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"scope" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "shoe_stock" (
	"station_id" uuid NOT NULL,
	"size_mm" integer NOT NULL,
	"pairs" integer NOT NULL,
	"available" integer NOT NULL,
	CONSTRAINT "shoe_stock_station_id_size_mm_pk" PRIMARY KEY("station_id","size_mm"),
	CONSTRAINT "shoe_stock_within_pairs" CHECK ("shoe_stock"."available" between 0 and "shoe_stock"."pairs")
);
--> statement-breakpoint
CREATE TABLE "single_uses" (
	"kind" text NOT NULL,
	"hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "single_uses_kind_hash_pk" PRIMARY KEY("kind","hash")
);
--> statement-breakpoint
CREATE TABLE "spots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"author_id" uuid NOT NULL,
	"course_id" uuid,
	"kind" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "station_log" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "station_log_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"station_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"action" text NOT NULL,
	"by" text NOT NULL,
	"actor_id" uuid,
	"subject_id" uuid,
	"details" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"address" text,
	"phone" text,
	"time_zone" text NOT NULL,
	"opening_hours" jsonb NOT NULL,
	"closed_days" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"locker_slots" integer NOT NULL,
	"prices" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"password_hash" text,
	"nickname" text,
	"birth_year" integer,
	"sex" text,
	"home_area" jsonb,
	"xp" integer DEFAULT 0 NOT NULL,
	"tier" text GENERATED ALWAYS AS (case when xp >= 15000 then 'platinum' when xp >= 5000 then 'gold' when xp >= 1000 then 'silver' when xp >= 0 then 'bronze' end) STORED NOT NULL,
	"is_staff_of_station_id" uuid,
	"suspended_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_xp_not_negative" CHECK ("users"."xp" >= 0)
);
--> statement-breakpoint
CREATE TABLE "watch_pairings" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "wrong_guesses" (
	"key" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "xp_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"amount" integer NOT NULL,
	"ref_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "xp_events_refId_reason_unique" UNIQUE("ref_id","reason")
);
--> statement-breakpoint
ALTER TABLE "body_entries" ADD CONSTRAINT "body_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "course_lines" ADD CONSTRAINT "course_lines_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "course_ratings" ADD CONSTRAINT "course_ratings_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "course_ratings" ADD CONSTRAINT "course_ratings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "course_reports" ADD CONSTRAINT "course_reports_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "course_reports" ADD CONSTRAINT "course_reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "course_saves" ADD CONSTRAINT "course_saves_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "course_saves" ADD CONSTRAINT "course_saves_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "courses" ADD CONSTRAINT "courses_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "created_ids" ADD CONSTRAINT "created_ids_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "crew_members" ADD CONSTRAINT "crew_members_crew_id_crews_id_fk" FOREIGN KEY ("crew_id") REFERENCES "public"."crews"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "crew_members" ADD CONSTRAINT "crew_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "crews" ADD CONSTRAINT "crews_leader_id_users_id_fk" FOREIGN KEY ("leader_id") REFERENCES "public"."users"("id") ON DELETE restrict ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flash_run_joins" ADD CONSTRAINT "flash_run_joins_flash_run_id_flash_runs_id_fk" FOREIGN KEY ("flash_run_id") REFERENCES "public"."flash_runs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flash_run_joins" ADD CONSTRAINT "flash_run_joins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flash_runs" ADD CONSTRAINT "flash_runs_crew_id_crews_id_fk" FOREIGN KEY ("crew_id") REFERENCES "public"."crews"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flash_runs" ADD CONSTRAINT "flash_runs_host_id_users_id_fk" FOREIGN KEY ("host_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flash_runs" ADD CONSTRAINT "flash_runs_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "identities" ADD CONSTRAINT "identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_flash_run_id_flash_runs_id_fk" FOREIGN KEY ("flash_run_id") REFERENCES "public"."flash_runs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_crew_id_crews_id_fk" FOREIGN KEY ("crew_id") REFERENCES "public"."crews"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_run_id_runs_id_fk" FOREIGN KEY ("run_id") REFERENCES "public"."runs"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "publications" ADD CONSTRAINT "publications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rentals" ADD CONSTRAINT "rentals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rentals" ADD CONSTRAINT "rentals_station_id_stations_id_fk" FOREIGN KEY ("station_id") REFERENCES "public"."stations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hidden_circles" ADD CONSTRAINT "hidden_circles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "run_details" ADD CONSTRAINT "run_details_run_id_runs_id_fk" FOREIGN KEY ("run_id") REFERENCES "public"."runs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "runs" ADD CONSTRAINT "runs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "runs" ADD CONSTRAINT "runs_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "runs" ADD CONSTRAINT "runs_flash_run_id_flash_runs_id_fk" FOREIGN KEY ("flash_run_id") REFERENCES "public"."flash_runs"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shoe_stock" ADD CONSTRAINT "shoe_stock_station_id_stations_id_fk" FOREIGN KEY ("station_id") REFERENCES "public"."stations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "spots" ADD CONSTRAINT "spots_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "spots" ADD CONSTRAINT "spots_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "station_log" ADD CONSTRAINT "station_log_station_id_stations_id_fk" FOREIGN KEY ("station_id") REFERENCES "public"."stations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "station_log" ADD CONSTRAINT "station_log_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "station_log" ADD CONSTRAINT "station_log_subject_id_users_id_fk" FOREIGN KEY ("subject_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_is_staff_of_station_id_stations_id_fk" FOREIGN KEY ("is_staff_of_station_id") REFERENCES "public"."stations"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "xp_events" ADD CONSTRAINT "xp_events_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "body_entries_user_id_date_created_at_id_index" ON "body_entries" USING btree ("user_id","date","created_at","id");--> statement-breakpoint
CREATE INDEX "comments_post_id_created_at_id_index" ON "comments" USING btree ("post_id","created_at","id");--> statement-breakpoint
CREATE INDEX "comments_author_id_index" ON "comments" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "course_ratings_user_id_index" ON "course_ratings" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "course_reports_user_id_index" ON "course_reports" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "course_reports_created_at_index" ON "course_reports" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "course_saves_user_id_created_at_index" ON "course_saves" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "courses_author_id_created_at_index" ON "courses" USING btree ("author_id","created_at");--> statement-breakpoint
CREATE INDEX "courses_start_index" ON "courses" USING gist (point(start_lng, start_lat)) WHERE listed;--> statement-breakpoint
CREATE INDEX "courses_search_index" ON "courses" USING gin ("search_grams") WHERE listed;--> statement-breakpoint
CREATE INDEX "created_ids_creator_id_index" ON "created_ids" USING btree ("creator_id");--> statement-breakpoint
CREATE INDEX "crew_members_crew_id_status_joined_at_user_id_index" ON "crew_members" USING btree ("crew_id","status","joined_at","user_id");--> statement-breakpoint
CREATE INDEX "crew_members_user_id_index" ON "crew_members" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "crews_leader_id_index" ON "crews" USING btree ("leader_id");--> statement-breakpoint
CREATE INDEX "crews_lat_lng_index" ON "crews" USING btree ("lat","lng");--> statement-breakpoint
CREATE INDEX "flash_run_joins_user_id_index" ON "flash_run_joins" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "flash_runs_crew_id_starts_at_index" ON "flash_runs" USING btree ("crew_id","starts_at");--> statement-breakpoint
CREATE INDEX "flash_runs_host_id_index" ON "flash_runs" USING btree ("host_id");--> statement-breakpoint
CREATE INDEX "flash_runs_course_id_index" ON "flash_runs" USING btree ("course_id");--> statement-breakpoint
CREATE INDEX "identities_user_id_index" ON "identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "notifications_user_id_position_index" ON "notifications" USING btree ("user_id","position");--> statement-breakpoint
CREATE INDEX "notifications_flash_run_id_index" ON "notifications" USING btree ("flash_run_id");--> statement-breakpoint
CREATE INDEX "photos_owner_id_index" ON "photos" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "posts_crew_id_created_at_id_index" ON "posts" USING btree ("crew_id","created_at","id");--> statement-breakpoint
CREATE INDEX "posts_author_id_index" ON "posts" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "posts_run_id_index" ON "posts" USING btree ("run_id") WHERE "posts"."run_id" is not null;--> statement-breakpoint
CREATE INDEX "posts_course_id_index" ON "posts" USING btree ("course_id") WHERE "posts"."course_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "rentals_active_code" ON "rentals" USING btree ("code") WHERE "rentals"."ended_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "rentals_one_active_pair" ON "rentals" USING btree ("user_id") WHERE "rentals"."ended_at" is null and "rentals"."kind" = 'shoes';--> statement-breakpoint
CREATE UNIQUE INDEX "rentals_active_locker" ON "rentals" USING btree ("station_id","locker") WHERE "rentals"."ended_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "rentals_monthly_free_pair" ON "rentals" USING btree ("user_id","free_pair_month") WHERE "rentals"."free_pair_month" is not null;--> statement-breakpoint
CREATE INDEX "rentals_waiting" ON "rentals" USING btree ("slot_start") WHERE "rentals"."status" = 'requested';--> statement-breakpoint
CREATE INDEX "rentals_code_station_id_index" ON "rentals" USING btree ("code","station_id");--> statement-breakpoint
CREATE INDEX "rentals_booking_id_index" ON "rentals" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "rentals_user_id_created_at_index" ON "rentals" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "rentals_user_id_ended_at_index" ON "rentals" USING btree ("user_id","ended_at");--> statement-breakpoint
CREATE INDEX "hidden_circles_user_id_lat_index" ON "hidden_circles" USING btree ("user_id","lat");--> statement-breakpoint
CREATE INDEX "runs_user_id_started_at_id_index" ON "runs" USING btree ("user_id","started_at","id");--> statement-breakpoint
CREATE INDEX "runs_counted" ON "runs" USING btree ("user_id","started_at","distance_m") WHERE "runs"."uncounted_reason" is null;--> statement-breakpoint
CREATE INDEX "runs_with_estimate" ON "runs" USING btree ("user_id","started_at","best_12_min_m") WHERE "runs"."best_12_min_m" is not null;--> statement-breakpoint
CREATE INDEX "runs_course_id_user_id_index" ON "runs" USING btree ("course_id","user_id") WHERE "runs"."course_id" is not null;--> statement-breakpoint
CREATE INDEX "runs_flash_run_id_index" ON "runs" USING btree ("flash_run_id") WHERE "runs"."flash_run_id" is not null;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "spots_author_id_created_at_index" ON "spots" USING btree ("author_id","created_at");--> statement-breakpoint
CREATE INDEX "spots_course_id_index" ON "spots" USING btree ("course_id");--> statement-breakpoint
CREATE INDEX "spots_place_index" ON "spots" USING gist (point(lng, lat));--> statement-breakpoint
CREATE INDEX "station_log_station_id_id_index" ON "station_log" USING btree ("station_id","id");--> statement-breakpoint
CREATE INDEX "station_log_actor_id_index" ON "station_log" USING btree ("actor_id");--> statement-breakpoint
CREATE INDEX "station_log_subject_id_index" ON "station_log" USING btree ("subject_id");--> statement-breakpoint
CREATE INDEX "stations_lat_index" ON "stations" USING btree ("lat");--> statement-breakpoint
CREATE INDEX "users_is_staff_of_station_id_index" ON "users" USING btree ("is_staff_of_station_id") WHERE "users"."is_staff_of_station_id" is not null;--> statement-breakpoint
CREATE INDEX "wrong_guesses_key_expires_at_index" ON "wrong_guesses" USING btree ("key","expires_at");--> statement-breakpoint
CREATE INDEX "xp_events_user_id_index" ON "xp_events" USING btree ("user_id");