-- Keeps review_counts equal to a grouping of reviews, whatever writes them. It has
-- no foreign key, which a cascade from shops could violate; an empty group is deleted.
CREATE FUNCTION update_review_counts() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP IN ('INSERT', 'UPDATE') THEN
    INSERT INTO review_counts (shop_id, rating, hidden, has_reply, count)
    SELECT shop_id, rating, hidden, has_reply, count(*)
    FROM new_reviews
    GROUP BY shop_id, rating, hidden, has_reply
    ON CONFLICT (shop_id, rating, hidden, has_reply)
    DO UPDATE SET count = review_counts.count + excluded.count;
  END IF;

  IF TG_OP IN ('UPDATE', 'DELETE') THEN
    UPDATE review_counts AS counts
    SET count = counts.count - removed.count
    FROM (
      SELECT shop_id, rating, hidden, has_reply, count(*)
      FROM old_reviews
      GROUP BY shop_id, rating, hidden, has_reply
    ) AS removed
    WHERE (counts.shop_id, counts.rating, counts.hidden, counts.has_reply)
      = (removed.shop_id, removed.rating, removed.hidden, removed.has_reply);

    DELETE FROM review_counts
    WHERE count = 0 AND shop_id IN (SELECT shop_id FROM old_reviews);
  END IF;

  IF TG_OP = 'TRUNCATE' THEN
    DELETE FROM review_counts;
  END IF;
  RETURN NULL;
END
$$;--> statement-breakpoint
CREATE TRIGGER count_inserted_reviews AFTER INSERT ON reviews
REFERENCING NEW TABLE AS new_reviews
FOR EACH STATEMENT EXECUTE FUNCTION update_review_counts();--> statement-breakpoint
CREATE TRIGGER count_updated_reviews AFTER UPDATE ON reviews
REFERENCING OLD TABLE AS old_reviews NEW TABLE AS new_reviews
FOR EACH STATEMENT EXECUTE FUNCTION update_review_counts();--> statement-breakpoint
CREATE TRIGGER count_deleted_reviews AFTER DELETE ON reviews
REFERENCING OLD TABLE AS old_reviews
FOR EACH STATEMENT EXECUTE FUNCTION update_review_counts();--> statement-breakpoint
CREATE TRIGGER count_truncated_reviews AFTER TRUNCATE ON reviews
FOR EACH STATEMENT EXECUTE FUNCTION update_review_counts();
