-- A custom migration, because the Drizzle schema cannot declare triggers.
CREATE TRIGGER logs_add_to_summaries AFTER INSERT ON logs BEGIN
  INSERT INTO log_summaries VALUES
    ('', new.is_simulator, new.drone_model, new.drone_type, new.operation_type,
      coalesce(new.drone_id, ''),
      new.flight_count, new.total_minutes, new.pic_minutes, new.remote_pic_minutes),
    (substr(new.date, 1, 7), new.is_simulator, new.drone_model, new.drone_type, new.operation_type,
      coalesce(new.drone_id, ''),
      new.flight_count, new.total_minutes, new.pic_minutes, new.remote_pic_minutes)
  ON CONFLICT DO UPDATE SET
    flight_count = flight_count + new.flight_count,
    total_minutes = total_minutes + new.total_minutes,
    pic_minutes = pic_minutes + new.pic_minutes,
    remote_pic_minutes = remote_pic_minutes + new.remote_pic_minutes;
END;
--> statement-breakpoint
CREATE TRIGGER logs_subtract_from_summaries AFTER DELETE ON logs BEGIN
  UPDATE log_summaries SET
    flight_count = flight_count - old.flight_count,
    total_minutes = total_minutes - old.total_minutes,
    pic_minutes = pic_minutes - old.pic_minutes,
    remote_pic_minutes = remote_pic_minutes - old.remote_pic_minutes
  WHERE period IN ('', substr(old.date, 1, 7))
    AND is_simulator = old.is_simulator AND drone_model = old.drone_model
    AND drone_type = old.drone_type AND operation_type = old.operation_type
    AND drone_id = coalesce(old.drone_id, '');
  DELETE FROM log_summaries
  WHERE period IN ('', substr(old.date, 1, 7))
    AND is_simulator = old.is_simulator AND drone_model = old.drone_model
    AND drone_type = old.drone_type AND operation_type = old.operation_type
    AND drone_id = coalesce(old.drone_id, '') AND flight_count = 0;
END;
--> statement-breakpoint
CREATE TRIGGER logs_reject_summarized_update BEFORE UPDATE OF
  date, is_simulator, drone_model, drone_type, operation_type, drone_id,
  flight_count, total_minutes, pic_minutes, remote_pic_minutes
ON logs BEGIN
  SELECT raise(ABORT, 'columns summarized in log_summaries must be written with INSERT OR REPLACE');
END;
