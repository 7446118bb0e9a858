-- Stamps a changed row with its studio's version, which the running write has raised and locked.
-- The argument is the record kind.
CREATE FUNCTION stamp_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  changed_row record;
  changed_studio_id uuid;
BEGIN
  IF TG_OP = 'DELETE' THEN changed_row := OLD; ELSE changed_row := NEW; END IF;
  IF TG_TABLE_NAME <> 'studios' THEN
    changed_studio_id := changed_row.studio_id;
  ELSE
    changed_studio_id := changed_row.id;
  END IF;

  INSERT INTO changes (studio_id, kind, id, version)
  SELECT studio_id, TG_ARGV[0], changed_row.id, version
  FROM studio_versions WHERE studio_id = changed_studio_id
  ON CONFLICT (studio_id, kind, id) DO UPDATE SET version = excluded.version;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER stamp_change AFTER INSERT OR UPDATE OR DELETE ON studios
  FOR EACH ROW EXECUTE FUNCTION stamp_change('studios');
CREATE TRIGGER stamp_change AFTER INSERT OR UPDATE OR DELETE ON users
  FOR EACH ROW EXECUTE FUNCTION stamp_change('users');
CREATE TRIGGER stamp_change AFTER INSERT OR UPDATE OR DELETE ON projects
  FOR EACH ROW EXECUTE FUNCTION stamp_change('projects');
CREATE TRIGGER stamp_change AFTER INSERT OR UPDATE OR DELETE ON tasks
  FOR EACH ROW EXECUTE FUNCTION stamp_change('tasks');
CREATE TRIGGER stamp_change AFTER INSERT OR UPDATE OR DELETE ON milestones
  FOR EACH ROW EXECUTE FUNCTION stamp_change('milestones');
CREATE TRIGGER stamp_change AFTER INSERT OR UPDATE OR DELETE ON rooms
  FOR EACH ROW EXECUTE FUNCTION stamp_change('rooms');
CREATE TRIGGER stamp_change AFTER INSERT OR UPDATE OR DELETE ON items
  FOR EACH ROW EXECUTE FUNCTION stamp_change('items');
CREATE TRIGGER stamp_change AFTER INSERT OR UPDATE OR DELETE ON stage_events
  FOR EACH ROW EXECUTE FUNCTION stamp_change('stageEvents');
CREATE TRIGGER stamp_change AFTER INSERT OR UPDATE OR DELETE ON decisions
  FOR EACH ROW EXECUTE FUNCTION stamp_change('decisions');
CREATE TRIGGER stamp_change AFTER INSERT OR UPDATE OR DELETE ON time_entries
  FOR EACH ROW EXECUTE FUNCTION stamp_change('timeEntries');
CREATE TRIGGER stamp_change AFTER INSERT OR UPDATE OR DELETE ON time_off_requests
  FOR EACH ROW EXECUTE FUNCTION stamp_change('timeOffRequests');
CREATE TRIGGER stamp_change AFTER INSERT OR UPDATE OR DELETE ON invoices
  FOR EACH ROW EXECUTE FUNCTION stamp_change('invoices');
CREATE TRIGGER stamp_change AFTER INSERT OR UPDATE OR DELETE ON payments
  FOR EACH ROW EXECUTE FUNCTION stamp_change('payments');
CREATE TRIGGER stamp_change AFTER INSERT OR UPDATE OR DELETE ON threads
  FOR EACH ROW EXECUTE FUNCTION stamp_change('threads');
CREATE TRIGGER stamp_change AFTER INSERT OR UPDATE OR DELETE ON messages
  FOR EACH ROW EXECUTE FUNCTION stamp_change('messages');
CREATE TRIGGER stamp_change AFTER INSERT OR UPDATE OR DELETE ON read_markers
  FOR EACH ROW EXECUTE FUNCTION stamp_change('readMarkers');
CREATE TRIGGER stamp_change AFTER INSERT OR UPDATE OR DELETE ON files
  FOR EACH ROW EXECUTE FUNCTION stamp_change('files');
CREATE TRIGGER stamp_change AFTER INSERT OR UPDATE OR DELETE ON calls
  FOR EACH ROW EXECUTE FUNCTION stamp_change('calls');
CREATE TRIGGER stamp_change AFTER INSERT OR UPDATE OR DELETE ON time_blocks
  FOR EACH ROW EXECUTE FUNCTION stamp_change('timeBlocks');
CREATE TRIGGER stamp_change AFTER INSERT OR UPDATE OR DELETE ON closures
  FOR EACH ROW EXECUTE FUNCTION stamp_change('closures');
CREATE TRIGGER stamp_change AFTER INSERT OR UPDATE OR DELETE ON assistant_turns
  FOR EACH ROW EXECUTE FUNCTION stamp_change('assistantTurns');
--> statement-breakpoint
-- A change of team changes who sees these records without changing them, so they are stamped again.
CREATE FUNCTION stamp_team_records() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  WITH
    project_invoices AS (SELECT id FROM invoices WHERE project_id = NEW.id),
    project_threads AS (SELECT id FROM threads WHERE project_id = NEW.id),
    project_messages AS (SELECT id FROM messages WHERE thread_id IN (TABLE project_threads)),
    team_records (kind, id) AS (
      SELECT 'invoices', id FROM project_invoices
      UNION ALL SELECT 'payments', id FROM payments WHERE invoice_id IN (TABLE project_invoices)
      UNION ALL SELECT 'threads', id FROM project_threads
      UNION ALL SELECT 'messages', id FROM project_messages
      UNION ALL SELECT 'readMarkers', id FROM read_markers WHERE thread_id IN (TABLE project_threads)
      UNION ALL SELECT 'files', id FROM files WHERE message_id IN (TABLE project_messages)
    )
  INSERT INTO changes (studio_id, kind, id, version)
  SELECT studio_id, kind, id, version
  FROM team_records, studio_versions WHERE studio_id = NEW.studio_id
  ON CONFLICT (studio_id, kind, id) DO UPDATE SET version = excluded.version;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER stamp_team_records AFTER UPDATE ON projects FOR EACH ROW
  WHEN (OLD.member_ids <> NEW.member_ids) EXECUTE FUNCTION stamp_team_records();
--> statement-breakpoint
CREATE FUNCTION raise_access_counter() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.access_counter := OLD.access_counter + 1;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER raise_access_counter BEFORE UPDATE ON users FOR EACH ROW
  WHEN (OLD.role <> NEW.role) EXECUTE FUNCTION raise_access_counter();
--> statement-breakpoint
-- Files refer back to these tables, so the keys are deferred, which Drizzle's schema cannot express.
ALTER TABLE items ADD CONSTRAINT items_image_file_id_files_id_fk FOREIGN KEY (image_file_id)
  REFERENCES files (id) ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE studios ADD CONSTRAINT studios_logo_file_id_files_id_fk FOREIGN KEY (logo_file_id)
  REFERENCES files (id) ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED;
--> statement-breakpoint
-- A trigger, so that files deleted by a cascade are removed from the disk too.
CREATE FUNCTION enqueue_file_removal() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM graphile_worker.add_job(
    'remove_unreferenced_file', json_build_object('storagePath', OLD.storage_path));
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER enqueue_file_removal AFTER DELETE ON files
  FOR EACH ROW EXECUTE FUNCTION enqueue_file_removal();
